import {screen} from '@testing-library/react-native';
import {millisecondsInHour} from 'date-fns/constants';

import {buildBooking} from '../../../dev/api/builders';
import {
  advanceTime,
  launchApp,
  pressButton,
  relaunchApp,
  shiftClock,
} from '../../../dev/testing/app';
import {
  createLockedDevice,
  enterPin,
  enterWrongPins,
  PIN,
  queryLockScreen,
  WRONG_PIN,
} from '../../../dev/testing/appLock';

const LOCKOUT_MS = 30_000;

let device;

beforeEach(async () => {
  device = await launchApp(
    await createLockedDevice({bookings: [buildBooking()]}),
  );
});

test('no client data is rendered before the first unlock', () => {
  expect(screen.queryAllByText(/Maya/, {includeHiddenElements: true})).toEqual(
    [],
  );
});

test('the correct PIN opens the schedule', async () => {
  await enterPin(PIN);

  expect(screen.getByText('Maya R.')).toBeOnTheScreen();
});

test('a mistyped digit can be deleted', async () => {
  await enterPin('9');

  await pressButton('Delete last digit');
  await enterPin(PIN);

  expect(queryLockScreen()).not.toBeOnTheScreen();
});

test('a wrong PIN shows how many tries are left', async () => {
  await enterPin(WRONG_PIN);

  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});

test('the failure count survives a relaunch', async () => {
  await enterWrongPins(4);
  await relaunchApp(device);

  await enterPin(WRONG_PIN);

  expect(screen.getByText('Too many tries. Wait 0:30')).toBeOnTheScreen();
});

test('the correct PIN resets the failure count', async () => {
  await enterWrongPins(4);
  await enterPin(PIN);
  await relaunchApp(device);

  await enterPin(WRONG_PIN);

  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});

test('an attempt that cannot be counted does not unlock', async () => {
  jest
    .spyOn(device.services.keystore, 'setItem')
    .mockRejectedValueOnce(new Error('Keystore unavailable.'));

  await enterPin(PIN);

  expect(queryLockScreen()).toBeOnTheScreen();
});

describe('the lockout after five wrong PINs', () => {
  beforeEach(() => enterWrongPins(5));

  test('counts down', async () => {
    await advanceTime(10_000);

    expect(screen.getByText('Too many tries. Wait 0:20')).toBeOnTheScreen();
  });

  test('refuses the correct PIN', async () => {
    await enterPin(PIN);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('ends after 30 seconds', async () => {
    await advanceTime(LOCKOUT_MS);

    await enterPin(PIN);

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('is followed by five new tries', async () => {
    await advanceTime(LOCKOUT_MS);

    await enterPin(WRONG_PIN);

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });

  test('survives a relaunch', async () => {
    await relaunchApp(device);

    expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
  });

  test('is not skipped by setting the clock forward', async () => {
    await shiftClock(millisecondsInHour);

    expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
  });

  test('is not extended by setting the clock back', async () => {
    await shiftClock(-millisecondsInHour);

    await advanceTime(LOCKOUT_MS);

    expect(screen.queryByText(/Too many tries/)).not.toBeOnTheScreen();
  });
});
