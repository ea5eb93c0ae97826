import {screen} from '@testing-library/react-native';

import {
  launchApp,
  launchSignedInApp,
  pressButton,
  pressControl,
  relaunchApp,
} from '../../../dev/testing/app';
import {
  createLockedDevice,
  enterPin,
  enterWrongPins,
  openLockSettings,
  PIN,
  queryLockScreen,
  WRONG_PIN,
} from '../../../dev/testing/appLock';

const NEW_PIN = '7391';

let device;

test('a new account has App Lock off', async () => {
  await launchSignedInApp();

  await pressControl('tab', 'Profile');

  expect(screen.getByRole('button', {name: /App Lock/})).toHaveTextContent(
    /Off/,
  );
});

describe('setting a PIN', () => {
  beforeEach(async () => {
    device = await launchSignedInApp();
    await openLockSettings();
    await pressControl('switch', 'Require a PIN');
    await enterPin(PIN);
  });

  test('turns the lock on', async () => {
    await enterPin(PIN);

    expect(screen.getByRole('switch', {name: 'Require a PIN'})).toBeChecked();
  });

  test('locks the next launch', async () => {
    await enterPin(PIN);

    await relaunchApp(device);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('explains a mismatch', async () => {
    await enterPin(WRONG_PIN);

    expect(screen.getByText("PINs didn't match. Try again.")).toBeOnTheScreen();
  });

  test('starts again after a mismatch', async () => {
    await enterPin(WRONG_PIN);

    expect(screen.getByText('Choose a 4-digit PIN')).toBeOnTheScreen();
  });

  test('leaves the lock off when it is abandoned', async () => {
    await pressButton('Back');

    expect(
      screen.getByRole('switch', {name: 'Require a PIN'}),
    ).not.toBeChecked();
  });

  test('reports a failed save', async () => {
    jest
      .spyOn(device.services.keystore, 'setItem')
      .mockRejectedValueOnce(new Error('Keystore unavailable.'));

    await enterPin(PIN);

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  });
});

describe('with a PIN set', () => {
  beforeEach(async () => {
    device = await launchApp(await createLockedDevice());
    await enterPin(PIN);
    await openLockSettings();
  });

  const changePin = async () => {
    await pressButton('Change PIN');
    await enterPin(PIN);
    await enterPin(NEW_PIN);
    await enterPin(NEW_PIN);
  };

  test('a changed PIN unlocks the app', async () => {
    await changePin();
    await relaunchApp(device);

    await enterPin(NEW_PIN);

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('the previous PIN stops working after a change', async () => {
    await changePin();
    await relaunchApp(device);

    await enterPin(PIN);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('a change requires the current PIN', async () => {
    await pressButton('Change PIN');

    await enterPin(WRONG_PIN);

    expect(screen.getByText('Enter your current PIN')).toBeOnTheScreen();
  });

  test("wrong PINs add to the Lock screen's failure count", async () => {
    await pressButton('Change PIN');
    await enterWrongPins(4);
    await relaunchApp(device);

    await enterPin(WRONG_PIN);

    expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
  });

  test('the current PIN turns the lock off', async () => {
    await pressControl('switch', 'Require a PIN');

    await enterPin(PIN);
    await relaunchApp(device);

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('a wrong PIN does not turn the lock off', async () => {
    await pressControl('switch', 'Require a PIN');

    await enterPin(WRONG_PIN);
    await relaunchApp(device);

    expect(queryLockScreen()).toBeOnTheScreen();
  });
});
