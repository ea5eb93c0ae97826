import {isAnyOf} from '@reduxjs/toolkit';
import {millisecondsInSecond} from 'date-fns/constants';
import {REHYDRATE} from 'redux-persist';

import {api} from '../../api';
import type {StartListening} from '../rootReducer';
import {
  selectTherapistId,
  sessionEnded,
  sessionStarted,
} from '../session/sessionSlice';
import {removeLockRecord} from './lockRecord';
import {
  appActivated,
  LOCKOUT_DURATION_SECONDS,
  lockoutStarted,
  lockoutUpdated,
} from './lockSlice';
import {loadLock, resetFailureCount} from './lockThunks';
import {readClocks} from './lockTimeout';

/** Reads the monotonic clock, so changing the phone's time does not affect a lockout. */
const getLockoutSeconds = (startedAt: number): number =>
  LOCKOUT_DURATION_SECONDS -
  Math.floor((readClocks().monotonicMs - startedAt) / millisecondsInSecond);

export const addLockListeners = (startListening: StartListening): void => {
  startListening({
    predicate: action =>
      action.type === REHYDRATE || sessionStarted.match(action),
    effect: (_action, {dispatch}) => dispatch(loadLock()),
  });

  startListening({
    matcher: isAnyOf(lockoutStarted, sessionEnded),
    effect: async (action, {cancelActiveListeners, dispatch, take}) => {
      cancelActiveListeners();
      if (sessionEnded.match(action)) {
        return;
      }
      const startedAt = readClocks().monotonicMs;
      let lockoutSeconds = LOCKOUT_DURATION_SECONDS;
      while (lockoutSeconds > 0) {
        dispatch(lockoutUpdated(lockoutSeconds));
        // Also wakes on return to the app, because a clock set back delays pending timers on iOS.
        await take(appActivated.match, millisecondsInSecond);
        lockoutSeconds = getLockoutSeconds(startedAt);
      }
      try {
        await dispatch(resetFailureCount());
      } finally {
        dispatch(lockoutUpdated(0));
      }
    },
  });

  startListening({
    matcher: api.endpoints.deleteAccount.matchFulfilled,
    effect: async (_action, {extra: {services}, getOriginalState}) => {
      const therapistId = selectTherapistId(getOriginalState());
      if (therapistId) {
        await removeLockRecord(services.keystore, therapistId);
      }
    },
  });
};
