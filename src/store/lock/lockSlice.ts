import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {sessionEnded, sessionStarted} from '../session/sessionSlice';
import {type ClockReading, hasLockTimeoutElapsed} from './lockTimeout';

interface LockState {
  status: 'loading' | 'loadFailed' | 'disabled' | 'locked' | 'unlocked';
  /** True once the app has locked over open screens, which then stay mounted. */
  hasTimedOut: boolean;
  isBiometricsEnabled: boolean;
  /** The time left until a PIN is accepted again, after too many wrong ones. */
  lockoutSeconds: number;
  /** Null while the app is active. */
  inactiveSince: ClockReading | null;
}

export const LOCKOUT_DURATION_SECONDS = 30;

const initialState: LockState = {
  status: 'loading',
  hasTimedOut: false,
  isBiometricsEnabled: false,
  lockoutSeconds: 0,
  inactiveSince: null,
};

const resetState = (
  {inactiveSince}: LockState,
  status: LockState['status'],
): LockState => ({...initialState, inactiveSince, status});

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockLoaded: (
      state,
      action: PayloadAction<{isBiometricsEnabled: boolean}>,
    ) => {
      state.status = 'locked';
      state.isBiometricsEnabled = action.payload.isBiometricsEnabled;
    },
    lockLoadFailed: state => resetState(state, 'loadFailed'),
    lockDisabled: state => resetState(state, 'disabled'),
    lockEnabled: state => resetState(state, 'unlocked'),
    appUnlocked: state => {
      // The session can end while a biometric prompt is open.
      if (state.status === 'locked') {
        state.status = 'unlocked';
      }
    },
    biometricsPreferenceSaved: (state, action: PayloadAction<boolean>) => {
      state.isBiometricsEnabled = action.payload;
    },
    lockoutStarted: state => {
      state.lockoutSeconds = LOCKOUT_DURATION_SECONDS;
    },
    lockoutUpdated: (state, action: PayloadAction<number>) => {
      state.lockoutSeconds = action.payload;
    },
    appDeactivated: (state, action: PayloadAction<ClockReading>) => {
      state.inactiveSince ??= action.payload;
    },
    // One update locks the app and removes its cover, so no frame shows the screens in between.
    appActivated: (state, action: PayloadAction<ClockReading>) => {
      if (
        state.status === 'unlocked' &&
        state.inactiveSince &&
        hasLockTimeoutElapsed(state.inactiveSince, action.payload)
      ) {
        state.status = 'locked';
        state.hasTimedOut = true;
      }
      state.inactiveSince = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, state => resetState(state, 'loading'))
      .addCase(sessionEnded, state => resetState(state, 'disabled')),
  selectors: {
    selectLockStatus: state => state.status,
    /** Also true until the keystore has been read successfully. */
    selectIsLocked: ({status}) =>
      status !== 'disabled' && status !== 'unlocked',
    selectIsLockEnabled: state => state.status !== 'disabled',
    selectHasTimedOut: state => state.hasTimedOut,
    selectIsBiometricsEnabled: state => state.isBiometricsEnabled,
    selectLockoutSeconds: state => state.lockoutSeconds,
    selectIsAppActive: state => state.inactiveSince === null,
  },
});

export const {
  lockLoaded,
  lockLoadFailed,
  lockDisabled,
  lockEnabled,
  appUnlocked,
  biometricsPreferenceSaved,
  lockoutStarted,
  lockoutUpdated,
  appDeactivated,
  appActivated,
} = lockSlice.actions;
export const {
  selectLockStatus,
  selectIsLocked,
  selectIsLockEnabled,
  selectHasTimedOut,
  selectIsBiometricsEnabled,
  selectLockoutSeconds,
  selectIsAppActive,
} = lockSlice.selectors;
