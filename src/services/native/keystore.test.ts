import * as Keychain from 'react-native-keychain';

import {keystore} from './keystore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('getItem returns the stored password', async () => {
  Keychain.getGenericPassword.mockResolvedValue({
    username: 'key',
    password: 'value',
  });

  expect(await keystore.getItem('key')).toBe('value');
});

test('getItem returns null for a missing key', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await keystore.getItem('key')).toBeNull();
});

test('setItem rejects when the library reports a failure', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(keystore.setItem('key', 'value')).rejects.toThrow(
    'did not store',
  );
});

test("clear keeps another library's item", async () => {
  Keychain.getAllGenericPasswordServices.mockResolvedValue([
    'com.firebase.FIRInstallations.installations',
  ]);

  await keystore.clear();

  expect(Keychain.resetGenericPassword).not.toHaveBeenCalled();
});

test('clear removes every key', async () => {
  Keychain.getAllGenericPasswordServices.mockResolvedValue([
    'vetiver.first',
    'vetiver.second',
  ]);

  await keystore.clear();

  expect(Keychain.resetGenericPassword.mock.calls).toEqual([
    [{service: 'vetiver.first'}],
    [{service: 'vetiver.second'}],
  ]);
});
