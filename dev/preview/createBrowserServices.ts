import type {AxiosAdapter} from 'axios';

import type {AppServices} from '../../src/services/AppServices';
import {createFakeServices} from '../services/createFakeServices';
import {connectivity} from './services/connectivity';
import {localization} from './services/localization';
import {createLocalStorage} from './services/localStorage';
import {showSystemBanner} from './systemBanner';

/** The fake services, with a browser equivalent for each one that a person would notice. */
export const createBrowserServices = (
  apiUrl: string,
  httpAdapter: AxiosAdapter,
): AppServices => ({
  ...createFakeServices(httpAdapter),
  apiUrl,
  storage: createLocalStorage(`storage:${apiUrl}:`),
  keystore: createLocalStorage(`keystore:${apiUrl}:`),
  browser: {
    async openPage(url) {
      window.open(url);
    },
  },
  connectivity,
  dialer: {
    dialNumber: async phoneNumber =>
      showSystemBanner('Phone', `Calling ${phoneNumber}`),
  },
  localization,
});
