import {screen, userEvent} from '@testing-library/react-native';
import {millisecondsInMinute} from 'date-fns/constants';

import {
  createPinSalt,
  hashPin,
  type LockRecord,
  writeLockRecord,
} from '../../src/store/lock/lockRecord';
import {THERAPIST_ID} from '../api/builders';
import type {ApiRecords} from '../api/records';
import {
  createSignedInDevice,
  pressButton,
  pressControl,
  setAppState,
  settleApp,
  shiftClock,
} from './app';

export const PIN = '2580';
export const WRONG_PIN = '1111';

const buildLockRecord = (overrides: Partial<LockRecord> = {}): LockRecord => {
  const pinSalt = createPinSalt();
  return {
    pinSalt,
    pinHash: hashPin(PIN, pinSalt),
    failureCount: 0,
    isBiometricsEnabled: false,
    ...overrides,
  };
};

/** A signed-in device that launches to the Lock screen and accepts `PIN`. */
export const createLockedDevice = async (
  records: Partial<ApiRecords> = {},
  lockRecord: Partial<LockRecord> = {},
) => {
  const device = await createSignedInDevice(records);
  await writeLockRecord(
    device.services.keystore,
    THERAPIST_ID,
    buildLockRecord(lockRecord),
  );
  return device;
};

export const enterPin = async (pin: string) => {
  for (const digit of pin) {
    await userEvent.press(screen.getByLabelText(digit));
  }
  await settleApp();
};

export const enterWrongPins = async (attemptCount: number) => {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await enterPin(WRONG_PIN);
  }
};

export const queryLockScreen = () =>
  screen.queryByRole('heading', {name: 'Enter your PIN'});

export const openLockSettings = async () => {
  await pressControl('tab', 'Profile');
  await pressButton(/^App Lock/);
};

/** Leaves the app and returns to it after `durationMinutes`. */
export const backgroundApp = async (durationMinutes: number) => {
  await setAppState('background');
  await shiftClock(durationMinutes * millisecondsInMinute);
  await setAppState('active');
};
