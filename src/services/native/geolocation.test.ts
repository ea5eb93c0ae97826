import NativeGeolocation from '@react-native-community/geolocation';

import {geolocation} from './geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const COORDINATES = {lat: 37.81, lng: -122.25};

const reportPosition = onSuccess =>
  onSuccess({coords: {latitude: 37.81, longitude: -122.25}});
const reportError = code => (_onSuccess, onError) => onError({code});

beforeEach(() => {
  NativeGeolocation.getCurrentPosition.mockImplementation(reportPosition);
});

test('a position becomes coordinates', async () => {
  expect(await geolocation.findCoordinates()).toEqual(COORDINATES);
});

test('the library shows no permission prompt', async () => {
  await geolocation.findCoordinates();

  expect(NativeGeolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({skipPermissionRequests: true}),
  );
});

test('a GPS timeout falls back to the network position', async () => {
  NativeGeolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onError, {enableHighAccuracy}) =>
      enableHighAccuracy ? onError({code: 3}) : reportPosition(onSuccess),
  );

  expect(await geolocation.findCoordinates()).toEqual(COORDINATES);
});

test.each([
  ['a denied permission', 1],
  ['a device without a location provider', 2],
  ['a timeout', 3],
])('%s gives no coordinates', async (_name, code) => {
  NativeGeolocation.getCurrentPosition.mockImplementation(reportError(code));

  expect(await geolocation.findCoordinates()).toBeNull();
});
