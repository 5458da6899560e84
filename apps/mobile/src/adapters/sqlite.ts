import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteClient } from '@/ports/sqlite';

export function openDeviceSqlite(): Promise<SqliteClient> {
  return openDatabaseAsync('luffline.db');
}
