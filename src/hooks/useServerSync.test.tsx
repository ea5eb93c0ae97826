import {act, screen} from '@testing-library/react-native';

import {launchSignedInApp, settleApp} from '../../dev/testing/app';

const setNetworkState = async ({api, services}, isConnected) => {
  api.failureMode = isConnected ? 'none' : 'offline';
  await act(() => services.connectivity.emitChange(isConnected));
  await settleApp();
};

let device;

beforeEach(async () => {
  device = await launchSignedInApp();
  await setNetworkState(device, false);
});

test('a lost network shows the offline banner', () => {
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test('a restored network removes the offline banner', async () => {
  await setNetworkState(device, true);

  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
});
