import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

const USER_STORAGE_ID = 'user';
const ENCRYPTION_KEY_NAME = 'userStorageKey';
const KEY_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
/** Base64 turns 24 bytes into 32 characters, the longest key that MMKV accepts for AES-256. */
const ENCRYPTION_KEY_BYTES = 24;

export function openCacheStorage(): MMKV {
  return createMMKV({ id: 'cache' });
}

/** Throws, and leaves the file intact, when the key store cannot be read at the moment. */
export function openUserStorage(): MMKV {
  let encryptionKey = SecureStore.getItem(ENCRYPTION_KEY_NAME, KEY_STORE_OPTIONS);
  if (encryptionKey === null) {
    // A file whose key is gone, such as one restored on another phone, cannot be decrypted.
    deleteMMKV(USER_STORAGE_ID);
    encryptionKey = generateEncryptionKey();
    SecureStore.setItem(ENCRYPTION_KEY_NAME, encryptionKey, KEY_STORE_OPTIONS);
  }
  return createMMKV({
    id: USER_STORAGE_ID,
    encryptionKey,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
}

function generateEncryptionKey(): string {
  return btoa(String.fromCharCode(...getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTES))));
}
