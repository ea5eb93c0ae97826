export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Geolocation {
  /**
   * Resolves to null when the device has no position. It shows no prompt, so the caller checks the
   * `location` permission first.
   */
  findCoordinates(): Promise<Coordinates | null>;
}
