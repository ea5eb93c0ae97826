import {useEffect} from 'react';
import {AppState} from 'react-native';

import {useAppDispatch} from '../../store/hooks';
import {appActivated, appDeactivated} from '../../store/lock/lockSlice';
import {readClocks} from '../../store/lock/lockTimeout';

/** Tells the store when the app leaves the foreground and when it returns. */
export const useAppStateSync = (): void => {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const reportAppState = (): void => {
      const clocks = readClocks();
      const isActive = AppState.currentState === 'active';
      dispatch(isActive ? appActivated(clocks) : appDeactivated(clocks));
    };
    reportAppState();
    const subscription = AppState.addEventListener('change', reportAppState);
    return () => subscription.remove();
  }, [dispatch]);
};
