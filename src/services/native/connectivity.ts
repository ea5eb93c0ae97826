import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from '../Connectivity';

// By default, NetInfo polls a Google server on iOS. The app reads only `isConnected`.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity: Connectivity = {
  addListener(listener) {
    // NetInfo also reports the initial state and changes of signal strength.
    let wasConnected = true;
    return NetInfo.addEventListener(({isConnected}) => {
      if (isConnected !== null && isConnected !== wasConnected) {
        wasConnected = isConnected;
        listener(isConnected);
      }
    });
  },
};
