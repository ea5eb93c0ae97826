// Hermes has no `crypto.getRandomValues`, which SOS ids and PIN salts need.
import 'react-native-get-random-values';

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';

import type {AppServices} from '../AppServices';
import {createWebSocketPushGateway} from '../WebSocketPushGateway';
import {biometrics} from './biometrics';
import {browser} from './browser';
import {camera} from './camera';
import {connectivity} from './connectivity';
import {crashReporter} from './crashReporter';
import {dialer} from './dialer';
import {geolocation} from './geolocation';
import {haptics} from './haptics';
import {keystore} from './keystore';
import {localization} from './localization';
import {notifications} from './notifications';
import {permissions} from './permissions';
import {photoPicker} from './photoPicker';
import {screenPrivacy} from './screenPrivacy';
import {sharing} from './sharing';
import {splashScreen} from './splashScreen';
import {timePicker} from './timePicker';

export const createNativeServices = (
  apiUrl: string | undefined,
): AppServices => {
  if (!apiUrl) {
    throw new Error(
      'apiUrl is empty. Set API_URL in .env and rebuild the app.',
    );
  }
  return {
    apiUrl,
    httpAdapter: axios.getAdapter('xhr'),
    storage: createAsyncStorage('vetiver'),
    keystore,
    browser,
    connectivity,
    dialer,
    haptics,
    localization,
    biometrics,
    camera,
    crashReporter,
    geolocation,
    notifications,
    permissions,
    photoPicker,
    pushGateway: createWebSocketPushGateway(apiUrl),
    screenPrivacy,
    timePicker,
    splashScreen,
    sharing,
  };
};
