import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import type { SqliteClient, SqliteStatement } from '@/ports/storage';

import bundledMigrations from './migrations/migrations';

export type Database = BaseSQLiteDatabase<'sync', { changes: number }>;

type DriverClient = Parameters<typeof drizzle>[0];

/** A large transaction leaves the log this long. It exceeds the space that a recording reserves. */
const MAX_IDLE_LOG_BYTE_COUNT = 16 * 1024 * 1024;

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

export function readPragma(
  database: Database,
  name: 'auto_vacuum' | 'freelist_count' | 'page_count' | 'page_size',
): number {
  return database.values<[number]>(sql.raw(`SELECT * FROM pragma_${name}`))[0][0];
}

/** Configures the connection and applies pending migrations. */
export async function openDatabase(
  client: SqliteClient,
  migrations = bundledMigrations,
): Promise<Database> {
  const database = drizzle(cacheStatements(client) as DriverClient, { casing: 'snake_case' });
  // Only an empty file accepts this mode, which lets it shrink later.
  if (readPragma(database, 'page_count') === 0) client.execSync('PRAGMA auto_vacuum = INCREMENTAL');
  // FULL syncs the log at each commit, so a stored fix survives a power loss.
  client.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  client.execSync(`PRAGMA journal_size_limit = ${MAX_IDLE_LOG_BYTE_COUNT}`);
  // A migration alters a column by dropping its table, which would cascade to every child row. The
  // migration's own `foreign_keys` pragma has no effect, because it runs inside a transaction.
  client.execSync('PRAGMA foreign_keys = OFF');
  await migrate(database, migrations);
  client.execSync('PRAGMA foreign_keys = ON');
  return database;
}
