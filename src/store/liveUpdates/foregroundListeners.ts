import {createAction, type UnknownAction} from '@reduxjs/toolkit';

import {api} from '../../api';
import type {StartListening} from '../rootReducer';
import {pushMessagesReceived} from './liveUpdateListeners';

/** How long a return to the foreground waits for the socket before it refetches without it. */
export const MAX_REFETCH_DELAY_MS = 1000;

export const appForegrounded = createAction('liveUpdates/appForegrounded');

const isSubscription = (action: UnknownAction): boolean =>
  pushMessagesReceived.match(action) &&
  action.payload.some(({type}) => type === 'subscribed');

export const addForegroundListeners = (
  startListening: StartListening,
): void => {
  // The socket reconnects on foreground, and its subscription refetches most queries. A refetch
  // that starts after it skips those running requests, whereas an earlier one would be repeated.
  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, {cancelActiveListeners, condition, dispatch}) => {
      cancelActiveListeners();
      await condition(isSubscription, MAX_REFETCH_DELAY_MS);
      dispatch(api.internalActions.onFocus());
    },
  });
};
