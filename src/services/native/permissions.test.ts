import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const {ANDROID, IOS} = PERMISSIONS;

const setPlatform = (os, version) =>
  Object.defineProperties(Platform, {
    OS: {value: os, configurable: true},
    Version: {value: version, configurable: true},
  });

test.each([
  ['ios', '18.0', 'camera', [IOS.CAMERA]],
  ['ios', '18.0', 'photoLibrary', [IOS.PHOTO_LIBRARY]],
  ['ios', '18.0', 'location', [IOS.LOCATION_WHEN_IN_USE]],
  ['android', 35, 'camera', [ANDROID.CAMERA]],
  ['android', 29, 'photoLibrary', [ANDROID.WRITE_EXTERNAL_STORAGE]],
  ['android', 30, 'photoLibrary', []],
  [
    'android',
    35,
    'location',
    [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  ],
])('on %s %s, %s requests %j', async (os, version, name, expected) => {
  setPlatform(os, version);

  await permissions.requestPermission(name);

  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

test('a capability that needs no permission is granted', async () => {
  setPlatform('android', 35);

  expect(await permissions.requestPermission('photoLibrary')).toBe('granted');
});

test('access to selected photos counts as granted', async () => {
  requestMultiple.mockResolvedValueOnce({[IOS.PHOTO_LIBRARY]: 'limited'});

  expect(await permissions.requestPermission('photoLibrary')).toBe('granted');
});

test.each([
  ['denied', 'granted', 'granted'],
  ['blocked', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])(
  'precise location %s and approximate location %s is %s',
  async (fineStatus, coarseStatus, expected) => {
    requestMultiple.mockResolvedValueOnce({
      [ANDROID.ACCESS_FINE_LOCATION]: fineStatus,
      [ANDROID.ACCESS_COARSE_LOCATION]: coarseStatus,
    });

    expect(await permissions.requestPermission('location')).toBe(expected);
  },
);

test('missing hardware is unavailable', async () => {
  checkMultiple.mockResolvedValueOnce({[IOS.CAMERA]: 'unavailable'});

  expect(await permissions.checkPermission('camera')).toBe('unavailable');
});

test('a check shows no prompt', async () => {
  await permissions.checkPermission('camera');

  expect(requestMultiple).not.toHaveBeenCalled();
});

test('a notification check returns its status', async () => {
  checkNotifications.mockResolvedValueOnce({status: 'denied'});

  expect(await permissions.checkPermission('notifications')).toBe('denied');
});

test('a notification request returns its status', async () => {
  requestNotifications.mockResolvedValueOnce({status: 'blocked'});

  expect(await permissions.requestPermission('notifications')).toBe('blocked');
});

test("Settings opens at the app's page", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
