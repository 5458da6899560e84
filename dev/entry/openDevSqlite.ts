import { Platform } from 'react-native';

import type { SqliteClient } from '@/ports/storage';

export async function openDevSqlite(): Promise<SqliteClient> {
  if (Platform.OS === 'web') {
    const { openBrowserSqlite } = await import('./openBrowserSqlite');
    return openBrowserSqlite();
  }
  const { openDeviceSqlite } = await import('@/adapters/storage');
  return openDeviceSqlite();
}
