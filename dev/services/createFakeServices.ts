import type {AxiosAdapter} from 'axios';

import type {AppServices} from '../../src/services/AppServices';
import {FakeBrowser} from './FakeBrowser';
import {FakeConnectivity} from './FakeConnectivity';
import {FakeDialer} from './FakeDialer';
import {FakeHaptics} from './FakeHaptics';
import {FakeLocalization} from './FakeLocalization';
import {FakeStorage} from './FakeStorage';

export const createFakeServices = (httpAdapter: AxiosAdapter) =>
  ({
    apiUrl: '',
    httpAdapter,
    storage: new FakeStorage(),
    keystore: new FakeStorage(),
    browser: new FakeBrowser(),
    connectivity: new FakeConnectivity(),
    dialer: new FakeDialer(),
    haptics: new FakeHaptics(),
    localization: new FakeLocalization(),
  }) satisfies AppServices;
