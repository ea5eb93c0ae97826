import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {KeyValueStorage} from '../KeyValueStorage';

// On iOS, the library also lists the items of other SDKs, such as Firebase's installation id.
const SERVICE_PREFIX = 'vetiver.';

export const keystore: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({
      service: SERVICE_PREFIX + key,
    });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: SERVICE_PREFIX + key,
      // Readable while the screen is locked, and never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keystore did not store the key "${key}".`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({service: SERVICE_PREFIX + key});
  },

  async clear() {
    const services = await getAllGenericPasswordServices();
    await Promise.all(
      services
        .filter(service => service.startsWith(SERVICE_PREFIX))
        .map(service => resetGenericPassword({service})),
    );
  },
};
