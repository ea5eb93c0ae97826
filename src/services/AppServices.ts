import type {AxiosAdapter} from 'axios';

import type {Biometrics} from './Biometrics';
import type {Browser} from './Browser';
import type {Camera} from './Camera';
import type {Connectivity} from './Connectivity';
import type {CrashReporter} from './CrashReporter';
import type {Dialer} from './Dialer';
import type {Geolocation} from './Geolocation';
import type {Haptics} from './Haptics';
import type {KeyValueStorage} from './KeyValueStorage';
import type {Localization} from './Localization';
import type {Notifications} from './Notifications';
import type {Permissions} from './Permissions';
import type {PhotoPicker} from './PhotoPicker';
import type {PushGateway} from './PushGateway';
import type {ScreenPrivacy} from './ScreenPrivacy';
import type {Sharing} from './Sharing';
import type {SplashScreen} from './SplashScreen';
import type {TimePicker} from './TimePicker';

/** Everything that the app needs from the device. An entry point builds it. */
export interface AppServices {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  /** Unencrypted storage, erased when the app is uninstalled. */
  storage: KeyValueStorage;
  /** Encrypted storage. On iOS, it outlives an uninstallation. */
  keystore: KeyValueStorage;
  browser: Browser;
  connectivity: Connectivity;
  dialer: Dialer;
  haptics: Haptics;
  localization: Localization;
  biometrics: Biometrics;
  camera: Camera;
  crashReporter: CrashReporter;
  geolocation: Geolocation;
  notifications: Notifications;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  pushGateway: PushGateway;
  screenPrivacy: ScreenPrivacy;
  timePicker: TimePicker;
  splashScreen: SplashScreen;
  sharing: Sharing;
}
