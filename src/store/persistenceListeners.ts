import {isAnyOf} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';

import {api} from '../api';
import {appDeactivated} from './lock/lockSlice';
import {UNTHROTTLED_SLICES} from './persistence';
import type {StartListening} from './rootReducer';

const isDeactivationOrCacheReset = isAnyOf(
  appDeactivated,
  api.util.resetApiState,
);

/** Writes at once whatever a force-quit must not lose or leave behind. */
export const addPersistenceListeners = (
  startListening: StartListening,
): void => {
  startListening({
    predicate: (action, state, previousState) =>
      isDeactivationOrCacheReset(action) ||
      (action.type !== REHYDRATE &&
        UNTHROTTLED_SLICES.some(name => state[name] !== previousState[name])),
    effect: (_action, {extra}) => extra.flushStorage(),
  });
};
