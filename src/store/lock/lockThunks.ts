import type {AppThunk, RootState} from '../rootReducer';
import {selectTherapistId} from '../session/sessionSlice';
import {signOut} from '../session/sessionThunks';
import {
  createPinSalt,
  hashPin,
  readLockRecord,
  removeLockRecord,
  updateLockRecord,
  writeLockRecord,
} from './lockRecord';
import {
  biometricsPreferenceSaved,
  lockDisabled,
  lockEnabled,
  lockLoaded,
  lockLoadFailed,
  lockoutStarted,
  selectIsBiometricsEnabled,
  selectIsLockEnabled,
} from './lockSlice';

type PinVerification =
  {isCorrect: true} | {isCorrect: false; remainingAttemptCount: number};

const MAX_FAILURE_COUNT = 5;

const requireTherapistId = (state: RootState): string => {
  const therapistId = selectTherapistId(state);
  if (!therapistId) {
    throw new Error('App Lock requires a session, but therapistId is null.');
  }
  return therapistId;
};

export const loadLock =
  (): AppThunk =>
  async (dispatch, getState, {services: {crashReporter, keystore}}) => {
    const therapistId = selectTherapistId(getState());
    const [result] = await Promise.allSettled([
      therapistId ? readLockRecord(keystore, therapistId) : null,
    ]);
    // A 401 can end the session during the read.
    if (selectTherapistId(getState()) !== therapistId) {
      return;
    }
    if (result.status === 'rejected') {
      dispatch(lockLoadFailed());
      crashReporter.recordError(result.reason);
    } else if (result.value === null) {
      dispatch(lockDisabled());
    } else {
      const {isBiometricsEnabled, failureCount} = result.value;
      dispatch(lockLoaded({isBiometricsEnabled}));
      // No trustworthy clock spans a relaunch, so an interrupted lockout starts again.
      if (failureCount >= MAX_FAILURE_COUNT) {
        dispatch(lockoutStarted());
      }
    }
  };

export const verifyPin =
  (pin: string): AppThunk<Promise<PinVerification>> =>
  async (dispatch, getState, {services: {keystore}}) => {
    const therapistId = requireTherapistId(getState());
    const record = await readLockRecord(keystore, therapistId);
    if (!record) {
      throw new Error('verifyPin requires a lock record in the keystore.');
    }
    // Counted before the comparison, so a force-quit or a failed write gives no free attempt.
    const failureCount = record.failureCount + 1;
    await writeLockRecord(keystore, therapistId, {...record, failureCount});

    if (hashPin(pin, record.pinSalt) === record.pinHash) {
      await writeLockRecord(keystore, therapistId, {
        ...record,
        failureCount: 0,
      });
      return {isCorrect: true};
    }
    const remainingAttemptCount = Math.max(0, MAX_FAILURE_COUNT - failureCount);
    if (remainingAttemptCount === 0) {
      dispatch(lockoutStarted());
    }
    return {isCorrect: false, remainingAttemptCount};
  };

export const resetFailureCount =
  (): AppThunk =>
  (_dispatch, getState, {services: {keystore}}) =>
    updateLockRecord(keystore, requireTherapistId(getState()), {
      failureCount: 0,
    });

/** Sets the first PIN, which turns the lock on, or replaces the current one. */
export const savePin =
  (pin: string): AppThunk =>
  async (dispatch, getState, {services: {keystore}}) => {
    const pinSalt = createPinSalt();
    await writeLockRecord(keystore, requireTherapistId(getState()), {
      pinSalt,
      pinHash: hashPin(pin, pinSalt),
      failureCount: 0,
      isBiometricsEnabled: selectIsBiometricsEnabled(getState()),
    });
    if (!selectIsLockEnabled(getState())) {
      dispatch(lockEnabled());
    }
  };

export const removePin =
  (): AppThunk =>
  async (dispatch, getState, {services: {keystore}}) => {
    await removeLockRecord(keystore, requireTherapistId(getState()));
    dispatch(lockDisabled());
  };

export const saveBiometricsPreference =
  (isBiometricsEnabled: boolean): AppThunk =>
  async (dispatch, getState, {services: {keystore}}) => {
    await updateLockRecord(keystore, requireTherapistId(getState()), {
      isBiometricsEnabled,
    });
    dispatch(biometricsPreferenceSaved(isBiometricsEnabled));
  };

/** The PIN goes last, so a force-quit in between never leaves a session without its lock. */
export const signOutAndRemovePin =
  (): AppThunk =>
  async (dispatch, getState, {services: {keystore}, flushStorage}) => {
    const therapistId = requireTherapistId(getState());
    await dispatch(signOut());
    await flushStorage();
    await removeLockRecord(keystore, therapistId);
  };
