import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '../keyValueStorage';

/** Readable while the screen is locked, and never restored to another phone. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Keys may hold only letters, digits, `.`, `-` and `_`. */
export function createExpoSecureStorage(): KeyValueStorage {
  return {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  };
}
