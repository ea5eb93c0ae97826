import type {Geolocation} from '../Geolocation';

export const geolocation: Geolocation = {};
