import type {AxiosAdapter} from 'axios';

import type {AppServices} from '../../src/services/AppServices';
import {FakeBiometrics} from './FakeBiometrics';
import {FakeBrowser} from './FakeBrowser';
import {FakeCamera} from './FakeCamera';
import {FakeConnectivity} from './FakeConnectivity';
import {FakeCrashReporter} from './FakeCrashReporter';
import {FakeDialer} from './FakeDialer';
import {FakeGeolocation} from './FakeGeolocation';
import {FakeHaptics} from './FakeHaptics';
import {FakeLocalization} from './FakeLocalization';
import {FakeNotifications} from './FakeNotifications';
import {FakePermissions} from './FakePermissions';
import {FakePhotoPicker} from './FakePhotoPicker';
import {FakePushGateway} from './FakePushGateway';
import {FakeScreenPrivacy} from './FakeScreenPrivacy';
import {FakeSharing} from './FakeSharing';
import {FakeSplashScreen} from './FakeSplashScreen';
import {FakeStorage} from './FakeStorage';
import {FakeTimePicker} from './FakeTimePicker';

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
    biometrics: new FakeBiometrics(),
    camera: new FakeCamera(),
    crashReporter: new FakeCrashReporter(),
    geolocation: new FakeGeolocation(),
    notifications: new FakeNotifications(),
    permissions: new FakePermissions(),
    photoPicker: new FakePhotoPicker(),
    pushGateway: new FakePushGateway(),
    screenPrivacy: new FakeScreenPrivacy(),
    timePicker: new FakeTimePicker(),
    splashScreen: new FakeSplashScreen(),
    sharing: new FakeSharing(),
  }) satisfies AppServices;
