import {screen, userEvent} from '@testing-library/react-native';
import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';

import {buildBooking} from '../../../dev/api/builders';
import {
  ACCESS_TOKEN,
  createDevice,
  launchApp,
  launchSignedInApp,
  pressButton,
  pressControl,
  setAppState,
  settleApp,
  shiftClock,
} from '../../../dev/testing/app';
import {ACCESS_TOKEN_KEY} from '../../api/httpClient';

const signOut = async () => {
  await pressControl('tab', 'Profile');
  await pressButton('Sign out');
  await userEvent.press(
    screen.getAllByRole('button', {name: 'Sign out'}).at(-1),
  );
  await settleApp();
};

test('a reinstall clears the keystore', async () => {
  const device = createDevice();
  await device.services.keystore.setItem(ACCESS_TOKEN_KEY, ACCESS_TOKEN);

  await launchApp(device);

  expect(device.services.keystore.items.size).toBe(0);
});

test('a 401 signs the user out', async () => {
  const {api} = await launchSignedInApp();
  api.failureMode = 'unauthorized';

  await setAppState('active');

  expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
});

test('a token older than a day is refreshed on foreground', async () => {
  const {services} = await launchSignedInApp();
  await shiftClock(millisecondsInDay);

  await setAppState('active');

  expect([ACCESS_TOKEN, null]).not.toContain(
    await services.keystore.getItem(ACCESS_TOKEN_KEY),
  );
});

test('a token younger than a day is not refreshed', async () => {
  const {api} = await launchSignedInApp();
  await shiftClock(23 * millisecondsInHour);

  await setAppState('active');

  expect(api.getRequests('POST /auth/refresh')).toEqual([]);
});

test('sign-out revokes the token on the server', async () => {
  const {api} = await launchSignedInApp();

  await signOut();

  expect(api.getRequests('POST /auth/sign-out')[0].headers.Authorization).toBe(
    `Bearer ${ACCESS_TOKEN}`,
  );
});

describe('sign-out without a connection', () => {
  let services;

  beforeEach(async () => {
    const device = await launchSignedInApp({bookings: [buildBooking()]});
    device.api.failureMode = 'offline';
    services = device.services;
    await signOut();
  });

  test('removes the token', async () => {
    expect(await services.keystore.getItem(ACCESS_TOKEN_KEY)).toBeNull();
  });

  test('removes the cached data', () => {
    expect([...services.storage.items.values()].join()).not.toMatch(
      /Maya|Asha|Lotus/,
    );
  });
});
