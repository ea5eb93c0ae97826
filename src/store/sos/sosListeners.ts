import {isAnyOf} from '@reduxjs/toolkit';

import {api} from '../../api';
import type {AppServices} from '../../services/AppServices';
import type {Coordinates} from '../../services/Geolocation';
import {appForegrounded} from '../liveUpdates/foregroundListeners';
import {selectIsLocked} from '../lock/lockSlice';
import type {RootState, StartListening} from '../rootReducer';
import {getPendingRequestType} from './sosAlerts';
import {
  selectIsSosAwaitingUnlock,
  sosSheetClosed,
  sosSheetOpened,
} from './sosSheetSlice';
import {
  selectCurrentAlert,
  selectIsKnownAlert,
  selectNeedsLocation,
  selectOldestAlert,
  sosLocationFound,
} from './sosSlice';
import {resumeAlert, sendPendingRequest} from './sosThunks';

const RETRY_INTERVAL_MS = 10_000;
const STORAGE_TIMEOUT_MS = 1000;

const isForegroundOrReconnection = isAnyOf(
  appForegrounded,
  api.internalActions.onOnline,
);

const selectCurrentAlertId = (state: RootState): string | undefined =>
  selectCurrentAlert(state)?.id;

/** Identifies the request that is due. Undefined when the server is up to date. */
const selectPendingRequestKey = (state: RootState): string | undefined => {
  const alert = selectOldestAlert(state);
  const requestType = alert && getPendingRequestType(alert);
  return requestType && `${requestType} ${alert.id}`;
};

const findPermittedCoordinates = async ({
  permissions,
  geolocation,
}: AppServices): Promise<Coordinates | null> =>
  (await permissions.checkPermission('location')) === 'granted'
    ? geolocation.findCoordinates()
    : null;

/** The predicates compare states, so rehydration after a force-quit starts the same effects. */
export const addSosListeners = (startListening: StartListening): void => {
  // Repeats the pending request until it is answered.
  startListening({
    predicate: (action, state, previousState) =>
      selectPendingRequestKey(state) !==
        selectPendingRequestKey(previousState) ||
      isForegroundOrReconnection(action),
    effect: async (
      _action,
      {cancelActiveListeners, delay, dispatch, extra, getState, pause},
    ) => {
      cancelActiveListeners();
      while (selectPendingRequestKey(getState())) {
        // The alert is stored before it is sent, unless the storage stalls.
        await pause(
          Promise.race([extra.flushStorage(), delay(STORAGE_TIMEOUT_MS)]),
        );
        dispatch(sendPendingRequest());
        await delay(RETRY_INTERVAL_MS);
      }
    },
  });

  // Finds the location alongside the sending, which never waits for it.
  startListening({
    predicate: (_action, state, previousState) =>
      selectNeedsLocation(state) !== selectNeedsLocation(previousState),
    effect: async (
      _action,
      {cancelActiveListeners, delay, dispatch, extra, getState, pause},
    ) => {
      cancelActiveListeners();
      while (selectNeedsLocation(getState())) {
        const coordinates = await pause(
          findPermittedCoordinates(extra.services),
        );
        if (coordinates) {
          dispatch(sosLocationFound(coordinates));
        } else {
          await delay(RETRY_INTERVAL_MS);
        }
      }
    },
  });

  // Resumes an alert that was raised on another phone or in an earlier session.
  startListening({
    matcher: api.endpoints.getProfile.matchFulfilled,
    effect: async ({payload: {activeSosId}}, {dispatch, getState}) => {
      if (activeSosId && !selectIsKnownAlert(getState(), activeSosId)) {
        await dispatch(resumeAlert(activeSosId));
      }
    },
  });

  // Opens the sheet when an alert resumes, and closes it when the alert ends.
  startListening({
    predicate: (_action, state, previousState) =>
      selectCurrentAlertId(state) !== selectCurrentAlertId(previousState),
    effect: (_action, {dispatch, getState}) => {
      dispatch(
        selectCurrentAlert(getState()) ? sosSheetOpened() : sosSheetClosed(),
      );
    },
  });

  startListening({
    predicate: (_action, state) =>
      selectIsSosAwaitingUnlock(state) && !selectIsLocked(state),
    effect: (_action, {dispatch}) => {
      dispatch(sosSheetOpened());
    },
  });
};
