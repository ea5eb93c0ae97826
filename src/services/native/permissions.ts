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
      // Android's photo picker needs no permission.
      return isIos ? [IOS.PHOTO_LIBRARY] : [];
    case 'location':
      return isIos
        ? [IOS.LOCATION_WHEN_IN_USE]
        : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
  }
};

const combineStatuses = (statuses: LibraryStatus[]): PermissionStatus => {
  const refusals = statuses.filter(
    status => status !== 'granted' && status !== 'limited',
  );
  return refusals.length < statuses.length
    ? 'granted'
    : (refusals[0] ?? 'granted');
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
