import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {
  bytesToHex,
  hexToBytes,
  randomBytes,
  utf8ToBytes,
} from '@noble/hashes/utils.js';

import type {KeyValueStorage} from '../../services/KeyValueStorage';

/** One therapist's App Lock data in the keystore. The lock is on exactly when it exists. */
export interface LockRecord {
  pinSalt: string;
  pinHash: string;
  failureCount: number;
  isBiometricsEnabled: boolean;
}

/** Raise it, and convert older records in `readLockRecord`, when the shape or the hash changes. */
const RECORD_FORMAT_VERSION = 1;
const SALT_BYTE_COUNT = 16;

const getRecordKey = (therapistId: string): string => `appLock.${therapistId}`;

export const createPinSalt = (): string =>
  bytesToHex(randomBytes(SALT_BYTE_COUNT));

/** Key stretching cannot protect 10,000 possible PINs; the keystore's encryption does. */
export const hashPin = (pin: string, pinSalt: string): string =>
  bytesToHex(hmac(sha256, hexToBytes(pinSalt), utf8ToBytes(pin)));

/** Resolves to null only when there is no record, and rejects when one cannot be read. */
export const readLockRecord = async (
  keystore: KeyValueStorage,
  therapistId: string,
): Promise<LockRecord | null> => {
  const json = await keystore.getItem(getRecordKey(therapistId));
  if (json === null) {
    return null;
  }
  const {version, ...record}: LockRecord & {version: number} = JSON.parse(json);
  if (version !== RECORD_FORMAT_VERSION) {
    throw new Error(`Unsupported lock record version: ${version}.`);
  }
  return record;
};

export const writeLockRecord = (
  keystore: KeyValueStorage,
  therapistId: string,
  record: LockRecord,
): Promise<void> =>
  keystore.setItem(
    getRecordKey(therapistId),
    JSON.stringify({version: RECORD_FORMAT_VERSION, ...record}),
  );

/** Does nothing when there is no record. */
export const updateLockRecord = async (
  keystore: KeyValueStorage,
  therapistId: string,
  changes: Partial<LockRecord>,
): Promise<void> => {
  const record = await readLockRecord(keystore, therapistId);
  if (record) {
    await writeLockRecord(keystore, therapistId, {...record, ...changes});
  }
};

export const removeLockRecord = (
  keystore: KeyValueStorage,
  therapistId: string,
): Promise<void> => keystore.removeItem(getRecordKey(therapistId));
