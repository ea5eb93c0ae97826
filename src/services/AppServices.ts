import type {AxiosAdapter} from 'axios';

import type {Browser} from './Browser';
import type {Connectivity} from './Connectivity';
import type {Dialer} from './Dialer';
import type {Haptics} from './Haptics';
import type {KeyValueStorage} from './KeyValueStorage';
import type {Localization} from './Localization';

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
}
