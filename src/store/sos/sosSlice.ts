import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

import {api, type ClosedSosStatus} from '../../api';
import {accessTokenRejected} from '../../api/baseQuery';
import type {Coordinates} from '../../services/Geolocation';
import {sessionEnded, sessionStarted} from '../session/sessionSlice';
import {isLocationShared, type LocalAlert} from './sosAlerts';
import {sosSheetClosed} from './sosSheetSlice';

interface SosState {
  /** A queue, oldest first: the alerts whose closure is unsent, then at most one current alert. */
  alerts: LocalAlert[];
  /** Keeps a late response from resuming an alert that has just been closed. */
  lastClosedId: string | null;
}

const initialState: SosState = {alerts: [], lastClosedId: null};

const findCurrentAlert = (state: SosState): LocalAlert | undefined =>
  state.alerts.find(alert => !alert.closingStatus);

const updateCurrentAlert = (
  state: SosState,
  changes: Partial<LocalAlert>,
): void => {
  const alert = findCurrentAlert(state);
  if (alert) {
    Object.assign(alert, changes);
  }
};

const removeAlert = (state: SosState, id: string): void => {
  state.alerts = state.alerts.filter(alert => alert.id !== id);
};

const isKnownAlert = (state: SosState, id: string): boolean =>
  id === state.lastClosedId || state.alerts.some(alert => alert.id === id);

const isAlertResponse = isAnyOf(
  api.endpoints.raiseSosAlert.matchFulfilled,
  api.endpoints.getSosAlert.matchFulfilled,
  api.endpoints.updateSosAlert.matchFulfilled,
);

export const sosSlice = createSlice({
  name: 'sos',
  initialState,
  reducers: {
    sosRaised: (state, action: PayloadAction<LocalAlert>) => {
      if (!findCurrentAlert(state)) {
        state.alerts.push(action.payload);
      }
    },
    /** The server has an active alert, so it would refuse every other one in the queue. */
    sosResumed: (state, action: PayloadAction<LocalAlert>) => {
      if (!isKnownAlert(state, action.payload.id)) {
        state.alerts = [action.payload];
      }
    },
    sosLocationFound: (state, action: PayloadAction<Coordinates>) => {
      updateCurrentAlert(state, {coordinates: action.payload});
    },
    sosClosureRequested: (state, action: PayloadAction<ClosedSosStatus>) => {
      updateCurrentAlert(state, {closingStatus: action.payload});
    },
    sosRefused: (
      state,
      action: PayloadAction<{id: string; reason: string}>,
    ) => {
      const {id, reason} = action.payload;
      if (findCurrentAlert(state)?.id === id) {
        updateCurrentAlert(state, {refusalReason: reason});
      } else {
        removeAlert(state, id);
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(accessTokenRejected, state => {
        updateCurrentAlert(state, {refusalReason: 'not_authenticated'});
      })
      // A refused alert stays on screen, also over sign-in, until the therapist closes its sheet.
      .addCase(sessionEnded, state => {
        state.alerts = state.alerts.filter(alert => alert.refusalReason);
      })
      .addCase(sosSheetClosed, state => {
        state.alerts = state.alerts.filter(alert => !alert.refusalReason);
      })
      .addCase(sessionStarted, () => initialState)
      .addMatcher(isAlertResponse, (state, {payload: record}) => {
        const alert = state.alerts.find(({id}) => id === record.id);
        if (record.status !== 'active') {
          removeAlert(state, record.id);
          state.lastClosedId = record.id;
        } else if (alert) {
          alert.record = record;
        }
      });
  },
  selectors: {
    /** The alert that the therapist has not closed. */
    selectCurrentAlert: findCurrentAlert,
    selectOldestAlert: (state): LocalAlert | undefined => state.alerts[0],
    selectIsKnownAlert: isKnownAlert,
    /** Whether an alert or its closure has yet to reach the server. */
    selectHasUnsentAlert: state =>
      state.alerts.some(alert => !alert.record || alert.closingStatus),
    selectNeedsLocation: state => {
      const alert = findCurrentAlert(state);
      return (
        alert !== undefined &&
        !alert.refusalReason &&
        !alert.coordinates &&
        !isLocationShared(alert)
      );
    },
  },
});

export const {
  sosRaised,
  sosResumed,
  sosLocationFound,
  sosClosureRequested,
  sosRefused,
} = sosSlice.actions;
export const {
  selectCurrentAlert,
  selectOldestAlert,
  selectIsKnownAlert,
  selectHasUnsentAlert,
  selectNeedsLocation,
} = sosSlice.selectors;
