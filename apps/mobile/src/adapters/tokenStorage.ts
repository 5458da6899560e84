import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '@/ports/storage';

/** The system can launch the app on a locked phone, where the default accessibility throws. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export function createTokenStorageAdapter(): KeyValueStorage {
  return {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
