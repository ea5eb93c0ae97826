import {millisecondsInDay} from 'date-fns/constants';

import {api, type SignIn} from '../../api';
import {ACCESS_TOKEN_KEY, readAuthorizationHeader} from '../../api/httpClient';
import type {AppThunk} from '../rootReducer';
import {sessionEnded, sessionStarted, tokenRefreshed} from './sessionSlice';

const INSTALLATION_MARKER_KEY = 'isInstalled';

/** Erases what an earlier installation left in the keystore, which iOS keeps after an uninstall. */
export const clearKeystoreAfterReinstall =
  (): AppThunk =>
  async (_dispatch, _getState, {services: {storage, keystore}}) => {
    if (!(await storage.getItem(INSTALLATION_MARKER_KEY))) {
      await keystore.clear();
      await storage.setItem(INSTALLATION_MARKER_KEY, 'true');
    }
  };

export const startSession =
  ({accessToken, therapistId, hasProfile}: SignIn): AppThunk =>
  async (dispatch, _getState, {services}) => {
    await services.keystore.setItem(ACCESS_TOKEN_KEY, accessToken);
    dispatch(
      sessionStarted({therapistId, hasProfile, tokenStoredAt: Date.now()}),
    );
  };

/** Removes the session, the cached data and the token from the device. */
export const clearSession =
  (): AppThunk =>
  async (dispatch, _getState, {services}) => {
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    await services.keystore.removeItem(ACCESS_TOKEN_KEY);
  };

/** Signs out without waiting for the network, and revokes the token if the server is reachable. */
export const signOut =
  (): AppThunk =>
  async (dispatch, _getState, {services, httpClient}) => {
    const headers = {
      Authorization: await readAuthorizationHeader(services.keystore),
    };
    await dispatch(clearSession());
    Promise.allSettled([
      httpClient.post('/auth/sign-out', undefined, {headers}),
    ]);
  };

export const refreshTokenIfDue =
  (): AppThunk =>
  async (dispatch, getState, {services}) => {
    const {therapistId, tokenStoredAt} = getState().session;
    // The age is negative after the device's clock was set back.
    if (
      !therapistId ||
      Math.abs(Date.now() - tokenStoredAt) < millisecondsInDay
    ) {
      return;
    }
    const {data} = await dispatch(
      api.endpoints.refreshAccessToken.initiate(undefined, {track: false}),
    );
    const isSameSession = getState().session.tokenStoredAt === tokenStoredAt;
    if (data && isSameSession) {
      await services.keystore.setItem(ACCESS_TOKEN_KEY, data.accessToken);
      dispatch(tokenRefreshed(Date.now()));
    }
  };
