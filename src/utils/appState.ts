import {AppState} from 'react-native';

/** Calls `listener` whenever the app becomes active. Returns a function that removes it. */
export const addForegroundListener = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
};
