import path from 'node:path';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 20_000;
/** An arbitrary key for the advisory lock that serializes migrations between instances. */
const MIGRATION_LOCK_KEY = 1;

export type Database = NodePgDatabase & { $client: Pool };

export interface DatabaseConnection {
  database: Database;
  close(): Promise<void>;
}

async function applyMigrations(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}

/** Connects to PostgreSQL and applies any pending migrations. */
export async function openDatabase(url: string, logger: Logger): Promise<DatabaseConnection> {
  const pool = new Pool({ connectionString: url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without listeners, a dropped connection ends the process. The pool covers only idle clients.
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));

  await applyMigrations(pool);
  return { database: drizzle(pool, { casing: 'snake_case' }), close: () => pool.end() };
}
