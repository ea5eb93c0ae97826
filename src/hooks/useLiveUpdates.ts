import {useEffect} from 'react';

import {ACCESS_TOKEN_KEY} from '../api/httpClient';
import {useServices} from '../context/ServicesProvider';
import type {PushMessage} from '../services/PushGateway';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {pushMessagesReceived} from '../store/liveUpdates/liveUpdateListeners';
import {selectHasProfile} from '../store/session/sessionSlice';
import {addForegroundListener} from '../utils/appState';
import {createBatcher} from '../utils/batching';

// Short enough for a scan to show within a second, even during a burst of other events.
const BATCH_INTERVAL_MS = 500;

/** Keeps the push gateway registered during a session, and passes its messages to the store. */
export const useLiveUpdates = (): void => {
  const dispatch = useAppDispatch();
  const {connectivity, keystore, pushGateway} = useServices();
  const hasProfile = useAppSelector(selectHasProfile);
  const tokenStoredAt = useAppSelector(state => state.session.tokenStoredAt);

  useEffect(
    () =>
      pushGateway.onMessage(
        createBatcher<PushMessage>(BATCH_INTERVAL_MS, messages =>
          dispatch(pushMessagesReceived(messages)),
        ),
      ),
    [dispatch, pushGateway],
  );

  // Runs again when `tokenStoredAt` changes, to register the refreshed token.
  useEffect(() => {
    if (!hasProfile) {
      return undefined;
    }
    let isCancelled = false;
    const registerToken = async (): Promise<void> => {
      const accessToken = await keystore.getItem(ACCESS_TOKEN_KEY);
      if (accessToken && !isCancelled) {
        pushGateway.register(accessToken);
      }
    };

    registerToken();
    // After a suspension or a network change, a dead socket can still appear open.
    const removeForegroundListener = addForegroundListener(registerToken);
    const removeConnectivityListener = connectivity.addListener(isConnected => {
      if (isConnected) {
        registerToken();
      }
    });
    return () => {
      isCancelled = true;
      removeForegroundListener();
      removeConnectivityListener();
      pushGateway.unregister();
    };
  }, [connectivity, hasProfile, keystore, pushGateway, tokenStoredAt]);
};
