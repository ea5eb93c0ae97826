import type {AxiosAdapter} from 'axios';

import type {AppServices} from '../../src/services/AppServices';
import {createWebSocketPushGateway} from '../../src/services/WebSocketPushGateway';
import {createFakeServices} from '../services/createFakeServices';
import {biometrics} from './services/biometrics';
import {camera} from './services/camera';
import {connectivity} from './services/connectivity';
import {geolocation} from './services/geolocation';
import {localization} from './services/localization';
import {createLocalStorage} from './services/localStorage';
import {notifications} from './services/notifications';
import {photoPicker} from './services/photoPicker';
import {sharing} from './services/sharing';
import {timePicker} from './services/timePicker';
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
    async openExternalUrl(url) {
      showSystemBanner('Open in another app', url);
      return true;
    },
  },
  connectivity,
  dialer: {
    dialNumber: async phoneNumber =>
      showSystemBanner('Phone', `Calling ${phoneNumber}`),
  },
  localization,
  biometrics,
  camera,
  geolocation,
  notifications,
  photoPicker,
  pushGateway: createWebSocketPushGateway(apiUrl),
  timePicker,
  sharing,
});
