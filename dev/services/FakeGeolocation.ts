import type {Geolocation} from '../../src/services/Geolocation';

export class FakeGeolocation implements Geolocation {}
