import type {Coordinates, Geolocation} from '../../src/services/Geolocation';

export class FakeGeolocation implements Geolocation {
  coordinates: Coordinates | null = {lat: 37.8094, lng: -122.2551};
  delayMs = 0;

  async findCoordinates(): Promise<Coordinates | null> {
    if (this.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.delayMs));
    }
    return this.coordinates;
  }
}
