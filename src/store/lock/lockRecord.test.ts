import {FakeStorage} from '../../../dev/services/FakeStorage';
import {
  createPinSalt,
  hashPin,
  readLockRecord,
  updateLockRecord,
  writeLockRecord,
} from './lockRecord';

const RECORD = {
  pinSalt: '000102030405060708090a0b0c0d0e0f',
  pinHash: 'e5989fe59cacefc554fcfcb074cb460313525cdec9c51d854d11419fe9dc76a8',
  failureCount: 2,
  isBiometricsEnabled: true,
};

let keystore;

beforeEach(() => {
  keystore = new FakeStorage();
});

test('a PIN stored in format 1 still matches after an app update', async () => {
  await keystore.setItem(
    'appLock.asha',
    JSON.stringify({version: 1, ...RECORD}),
  );

  const {pinSalt, pinHash} = await readLockRecord(keystore, 'asha');

  expect(hashPin('2580', pinSalt)).toBe(pinHash);
});

test('one PIN has a different hash with each salt', () => {
  expect(hashPin('2580', createPinSalt())).not.toBe(
    hashPin('2580', createPinSalt()),
  );
});

test('each therapist has their own record', async () => {
  await writeLockRecord(keystore, 'asha', RECORD);

  expect(await readLockRecord(keystore, 'lena')).toBeNull();
});

test.each([
  ['a corrupt record', '{"version":1,'],
  ['an unknown format version', JSON.stringify({version: 2, ...RECORD})],
])('%s is an error, not a missing PIN', async (_description, json) => {
  await keystore.setItem('appLock.asha', json);

  await expect(readLockRecord(keystore, 'asha')).rejects.toThrow();
});

test('an update does not recreate a removed record', async () => {
  await updateLockRecord(keystore, 'asha', {failureCount: 0});

  expect(keystore.items.size).toBe(0);
});
