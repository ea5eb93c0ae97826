import type {Geolocation} from '../../../src/services/Geolocation';

const POSITION_TIMEOUT_MS = 8000;

export const geolocation: Geolocation = {
  findCoordinates: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        () => resolve(null),
        {timeout: POSITION_TIMEOUT_MS},
      ),
    ),
};
