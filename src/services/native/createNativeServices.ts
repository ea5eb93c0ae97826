import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';

import type {AppServices} from '../AppServices';
import {browser} from './browser';
import {connectivity} from './connectivity';
import {dialer} from './dialer';
import {haptics} from './haptics';
import {keystore} from './keystore';
import {localization} from './localization';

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
  };
};
