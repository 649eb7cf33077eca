import {getRandomBytesAsync} from 'expo-crypto';
import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '@infra/device/device';

const KEYCHAIN_SERVICE = 'com.keelmark.app.storage';
const CANARY_KEY = 'storage.canary';
const CANARY_VALUE = 'keelmark';

// MMKV takes the key as a string of at most 32 UTF-8 bytes, so each character must be ASCII.
const KEY_LENGTH = 32;
const KEY_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

async function createEncryptionKey(): Promise<string> {
  const bytes = await getRandomBytesAsync(KEY_LENGTH);
  const key = Array.from(bytes, byte => KEY_ALPHABET.charAt(byte % KEY_ALPHABET.length)).join('');
  const result = await setGenericPassword('encryptionKey', key, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain did not save the key: service=${KEYCHAIN_SERVICE}`);
  }
  return key;
}

/** Rejects on a keychain error, leaving both the key and the stored data untouched. */
export async function openStorage(directory: string): Promise<KeyValueStorage> {
  const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
  const encryptionKey = credentials ? credentials.password : await createEncryptionKey();
  // An empty key would disable encryption, and any wrong key would fail the canary check.
  if (encryptionKey.length !== KEY_LENGTH) {
    throw new Error(`Invalid key length: expected ${KEY_LENGTH}, got ${encryptionKey.length}`);
  }

  const store = createMMKV({
    id: 'keelmark',
    path: directory,
    encryptionKey,
    encryptionType: 'AES-256',
  });
  // MMKV opens a store with the wrong key without an error.
  if (store.getString(CANARY_KEY) !== CANARY_VALUE) {
    store.clearAll();
    store.set(CANARY_KEY, CANARY_VALUE);
  }

  return {
    getString: key => store.getString(key),
    setString: (key, value) => store.set(key, value),
    removeKey: key => store.remove(key),
    listKeys: () => store.getAllKeys().filter(key => key !== CANARY_KEY),
  };
}
