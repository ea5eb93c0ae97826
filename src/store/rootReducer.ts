import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import {api} from '../api';
import type {ApiDependencies} from '../api/baseQuery';
import type {AppServices} from '../services/AppServices';
import {lockSlice} from './lock/lockSlice';
import {preferencesSlice} from './preferences/preferencesSlice';
import {sessionSlice} from './session/sessionSlice';
import {sosSheetSlice} from './sos/sosSheetSlice';
import {sosSlice} from './sos/sosSlice';

export const rootReducer = combineSlices(
  api,
  sessionSlice,
  preferencesSlice,
  lockSlice,
  sosSlice,
  sosSheetSlice,
);

/** The extra argument of every thunk and listener. */
export interface Dependencies extends ApiDependencies {
  services: AppServices;
  /** Resolves when the persisted slices have been written to storage. */
  flushStorage: () => Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Dependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  Dependencies
>;
