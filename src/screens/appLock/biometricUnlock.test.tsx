import {screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
  setAppState,
} from '../../../dev/testing/app';
import {
  backgroundApp,
  createLockedDevice,
  enterPin,
  openLockSettings,
  PIN,
  queryLockScreen,
} from '../../../dev/testing/appLock';

let device;
let biometrics;

describe('with biometrics off', () => {
  beforeEach(async () => {
    device = await launchApp(await createLockedDevice());
    ({biometrics} = device.services);
    await enterPin(PIN);
  });

  test('the Lock screen shows no prompt', () => {
    expect(biometrics.promptCount).toBe(0);
  });

  test.each([
    ['faceId', 'Unlock with Face ID'],
    ['touchId', 'Unlock with Touch ID'],
    ['generic', 'Unlock with fingerprint or face'],
  ])('the %s sensor is offered as "%s"', async (sensor, name) => {
    biometrics.sensor = sensor;

    await openLockSettings();

    expect(screen.getByRole('switch', {name})).toBeOnTheScreen();
  });

  test('nothing is offered without a sensor', async () => {
    biometrics.sensor = null;

    await openLockSettings();

    expect(screen.queryByText(/Unlock with/)).not.toBeOnTheScreen();
  });

  test('turning them on applies to the next launch', async () => {
    await openLockSettings();

    await pressControl('switch', 'Unlock with Face ID');
    await relaunchApp(device);

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('they stay off when the confirmation is cancelled', async () => {
    biometrics.promptResult = false;
    await openLockSettings();

    await pressControl('switch', 'Unlock with Face ID');

    expect(screen.getByRole('switch', {name: /Face ID/})).not.toBeChecked();
  });
});

describe('with biometrics on', () => {
  beforeEach(async () => {
    device = await createLockedDevice({}, {isBiometricsEnabled: true});
    ({biometrics} = device.services);
  });

  test('a recognized user needs no PIN', async () => {
    await launchApp(device);

    expect(screen.getByRole('tab', {name: 'Bookings'})).toBeOnTheScreen();
  });

  test('the prompt opens by itself only once', async () => {
    biometrics.promptResult = false;
    await launchApp(device);

    await setAppState('inactive');
    await setAppState('active');

    expect(biometrics.promptCount).toBe(1);
  });

  test('the prompt does not open in the background', async () => {
    AppState.currentState = 'background';

    await launchApp(device);

    expect(biometrics.promptCount).toBe(0);
  });

  test('the prompt does not open over the SOS sheet', async () => {
    await launchApp(device);
    await pressButton('SOS');
    biometrics.promptCount = 0;

    await backgroundApp(5);

    expect(biometrics.promptCount).toBe(0);
  });

  test('the prompt opens again after the next lock', async () => {
    await launchApp(device);

    await backgroundApp(5);

    expect(biometrics.promptCount).toBe(2);
  });

  test('the keypad opens the prompt again', async () => {
    biometrics.promptResult = false;
    await launchApp(device);
    biometrics.promptResult = true;

    await pressButton('Unlock with Face ID');

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('turning them off applies to the next launch', async () => {
    await launchApp(device);
    await openLockSettings();

    await pressControl('switch', 'Unlock with Face ID');
    await relaunchApp(device);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  describe.each([
    ['an unavailable sensor', {sensor: null}],
    ['a cancelled or rejected prompt', {promptResult: false}],
  ])('%s', (_description, failure) => {
    beforeEach(async () => {
      Object.assign(biometrics, failure);
      await launchApp(device);
    });

    test('leaves the app locked', () => {
      expect(queryLockScreen()).toBeOnTheScreen();
    });

    test('leaves the PIN working', async () => {
      await enterPin(PIN);

      expect(queryLockScreen()).not.toBeOnTheScreen();
    });

    test('keeps the preference', async () => {
      await enterPin(PIN);
      Object.assign(biometrics, {sensor: 'faceId', promptResult: true});

      await relaunchApp(device);

      expect(queryLockScreen()).not.toBeOnTheScreen();
    });
  });
});
