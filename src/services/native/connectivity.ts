import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from '../Connectivity';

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
