import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {KeyValueStorage} from '../KeyValueStorage';

export const keystore: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Readable while the screen is locked, and never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keystore did not store the key "${key}".`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({service: key});
  },

  async clear() {
    const keys = await getAllGenericPasswordServices();
    await Promise.all(keys.map(key => keystore.removeItem(key)));
  },
};
