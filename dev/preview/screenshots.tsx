/** The page that dev/screenshots drives. It shows nothing until a scenario calls `launchApp`. */
import axios from 'axios';

import {App} from '../../App';
import type {SignIn} from '../../src/api';
import {createFakeServices} from '../services/createFakeServices';
import {storeSession} from '../services/storeSession';
import {emulateFontScale} from './emulateFontScale';
import {mountApp} from './mountApp';
import {localization} from './services/localization';

export interface LaunchOptions {
  /** Null launches the app signed out. */
  session: SignIn | null;
  keystoreEntries?: [key: string, value: string][];
  fontScale: number;
}

declare global {
  interface Window {
    services: typeof services;
    launchApp: (options: LaunchOptions) => Promise<void>;
  }
}

const services = {
  ...createFakeServices(axios.getAdapter('xhr')),
  // The scenario answers these requests from its in-memory API.
  apiUrl: '/in-memory-api',
  localization,
};

window.services = services;

window.launchApp = async ({session, keystoreEntries = [], fontScale}) => {
  if (fontScale !== 1) {
    emulateFontScale(fontScale);
  }
  if (session) {
    await storeSession(services, session);
  }
  for (const [key, value] of keystoreEntries) {
    await services.keystore.setItem(key, value);
  }
  mountApp(<App services={services} />);
};
