import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import type { SqliteClient, SqliteStatement } from '@/ports/sqlite';

import migrations from './migrations/migrations';

export type Database = BaseSQLiteDatabase<'sync', { changes: number }>;

type DriverClient = Parameters<typeof drizzle>[0];

/** Drizzle's driver prepares a statement for every query and never finalizes it, so reuse them. */
function cacheStatements(client: SqliteClient): Pick<SqliteClient, 'prepareSync'> {
  const statements = new Map<string, SqliteStatement>();
  return {
    prepareSync(source) {
      const statement = statements.get(source) ?? client.prepareSync(source);
      statements.set(source, statement);
      return statement;
    },
  };
}

/** Configures the connection and applies pending migrations. */
export async function openDatabase(client: SqliteClient): Promise<Database> {
  // FULL syncs the log at each commit, so a stored fix survives a flat battery.
  client.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON');
  const database = drizzle(cacheStatements(client) as DriverClient, { casing: 'snake_case' });
  await migrate(database, migrations);
  return database;
}
