import NativeGeolocation from '@react-native-community/geolocation';

import type {Coordinates, Geolocation} from '../Geolocation';

const POSITION_TIMEOUT_MS = 8000;
const MAX_POSITION_AGE_MS = 60_000;

const requestPosition = (options: {
  enableHighAccuracy: boolean;
}): Promise<Coordinates | null> =>
  new Promise(resolve =>
    NativeGeolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      {
        ...options,
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    ),
  );

export const geolocation: Geolocation = {
  async findCoordinates() {
    NativeGeolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    });
    // On Android, high accuracy is GPS only: it fails indoors and with the approximate permission.
    return (
      (await requestPosition({enableHighAccuracy: true})) ??
      requestPosition({enableHighAccuracy: false})
    );
  },
};
