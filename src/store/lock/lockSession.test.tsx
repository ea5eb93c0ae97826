import {screen, userEvent} from '@testing-library/react-native';

import {THERAPIST_ID} from '../../../dev/api/builders';
import {
  enterText,
  launchApp,
  pressButton,
  pressControl,
  quitApp,
  setAppState,
  settleApp,
} from '../../../dev/testing/app';
import {
  createLockedDevice,
  enterPin,
  PIN,
  queryLockScreen,
} from '../../../dev/testing/appLock';
import {readLockRecord} from './lockRecord';

let device;

beforeEach(async () => {
  device = await launchApp(await createLockedDevice());
});

const readStoredRecord = () =>
  readLockRecord(device.services.keystore, THERAPIST_ID);

const signIn = async () => {
  await enterText('Mobile number', '4155550132');
  await pressButton('Send code');
  await enterText('Sign-in code', device.api.records.signInCode);
};

const signOut = async () => {
  await pressControl('tab', 'Profile');
  await pressButton('Sign out');
  await userEvent.press(
    screen.getAllByRole('button', {name: 'Sign out'}).at(-1),
  );
  await settleApp();
};

const confirmForgotPin = async () => {
  await pressButton('Forgot PIN');
  await pressButton('Sign out');
};

test('signing out and in again leads to the Lock screen', async () => {
  await enterPin(PIN);
  await signOut();

  await signIn();

  expect(queryLockScreen()).toBeOnTheScreen();
});

test('another therapist on the same phone is not locked', async () => {
  await enterPin(PIN);
  await signOut();
  const {records} = device.api;
  records.therapist = {...records.therapist, id: 'another-therapist'};

  await signIn();

  expect(screen.getByRole('tab', {name: 'Bookings'})).toBeOnTheScreen();
});

test('a 401 replaces the Lock screen with sign-in', async () => {
  device.api.failureMode = 'unauthorized';

  await setAppState('active');

  expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
});

test('deleting the account erases the PIN', async () => {
  await enterPin(PIN);
  await pressControl('tab', 'Profile');
  await pressButton('Delete account');
  await enterText('Type DELETE to confirm', 'DELETE');

  await pressButton('Delete my account');

  expect(await readStoredRecord()).toBeNull();
});

describe('Forgot PIN', () => {
  test('signs the user out', async () => {
    await confirmForgotPin();

    expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
  });

  test('lets the user sign in without a PIN', async () => {
    await confirmForgotPin();

    await signIn();

    expect(screen.getByRole('tab', {name: 'Bookings'})).toBeOnTheScreen();
  });

  test('erases the PIN without waiting for the server', async () => {
    device.api.delayMs = 5000;

    await confirmForgotPin();

    expect(await readStoredRecord()).toBeNull();
  });

  test('can be cancelled', async () => {
    await pressButton('Forgot PIN');

    await pressButton('Cancel');

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('keeps the lock if the app is force-quit before the sign-out is stored', async () => {
    const pendingWrite = jest
      .spyOn(device.services.storage, 'setItem')
      .mockReturnValue(new Promise(() => {}));
    await confirmForgotPin();
    await quitApp();
    pendingWrite.mockRestore();
    device.api.failureMode = 'offline';

    await launchApp(device);

    expect(queryLockScreen()).toBeOnTheScreen();
  });
});
