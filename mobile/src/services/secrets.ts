import * as SecureStore from 'expo-secure-store';
import { secretName, type StorageKey } from './storage-key';

// Readable by the background check while the phone is locked, and never restored to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A secret that can no longer be decrypted counts as missing, which leads to signing in again. */
export function readSecret(key: StorageKey): Promise<string | null> {
  return SecureStore.getItemAsync(secretName(key), options).catch(() => null);
}

export function writeSecret(key: StorageKey, secret: string | null): Promise<void> {
  return secret === null
    ? SecureStore.deleteItemAsync(secretName(key), options)
    : SecureStore.setItemAsync(secretName(key), secret, options);
}
