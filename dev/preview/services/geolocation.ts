import type {Geolocation} from '../../../src/services/Geolocation';

export const geolocation: Geolocation = {};
