import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import type { KeyValueStorage, SqliteClient } from '@/ports/storage';

export function openDeviceSqlite(): Promise<SqliteClient> {
  return openDatabaseAsync('luffline.db');
}

/** The system can launch the app on a locked phone, where the default accessibility throws. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export function createTokenStorageAdapter(): KeyValueStorage {
  return {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
