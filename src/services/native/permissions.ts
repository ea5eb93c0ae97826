import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as LibraryStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../Permissions';

const ANDROID_10_API_LEVEL = 29;

/** The platform's permissions for a capability. Any one of them is enough. */
const getPlatformPermissions = (
  name: Exclude<PermissionName, 'notifications'>,
): Permission[] => {
  const {ANDROID, IOS} = PERMISSIONS;
  const isIos = Platform.OS === 'ios';
  switch (name) {
    case 'camera':
      return [isIos ? IOS.CAMERA : ANDROID.CAMERA];
    case 'photoLibrary':
      if (isIos) {
        return [IOS.PHOTO_LIBRARY];
      }
      // react-native-image-crop-picker needs a permission only up to Android 10.
      return Number(Platform.Version) <= ANDROID_10_API_LEVEL
        ? [ANDROID.WRITE_EXTERNAL_STORAGE]
        : [];
    case 'location':
      return isIos
        ? [IOS.LOCATION_WHEN_IN_USE]
        : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  }
};

/** The most permissive of `statuses`. A capability that needs no permission is granted. */
const combineStatuses = (statuses: LibraryStatus[]): PermissionStatus => {
  if (
    statuses.length === 0 ||
    statuses.includes('granted') ||
    statuses.includes('limited')
  ) {
    return 'granted';
  }
  if (statuses.includes('denied')) {
    return 'denied';
  }
  return statuses.includes('blocked') ? 'blocked' : 'unavailable';
};

export const permissions: Permissions = {
  async checkPermission(name) {
    return combineStatuses(
      name === 'notifications'
        ? [(await checkNotifications()).status]
        : Object.values(await checkMultiple(getPlatformPermissions(name))),
    );
  },

  async requestPermission(name) {
    return combineStatuses(
      name === 'notifications'
        ? [(await requestNotifications(['alert', 'sound'])).status]
        : Object.values(await requestMultiple(getPlatformPermissions(name))),
    );
  },

  openSettings: () => openSettings('application'),
};
