import path from 'node:path';

import { DrizzleQueryError } from 'drizzle-orm/errors';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool, type ClientConfig } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 20_000;
const QUERY_TIMEOUT_MS = 30_000;
/** An arbitrary key for the advisory lock that serializes migrations between instances. */
const MIGRATION_LOCK_KEY = 1;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: Pool };

export interface DatabaseConnection {
  database: Database;
  close(): Promise<void>;
}

async function applyMigrations(client: Client): Promise<void> {
  try {
    await client.connect();
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}

/**
 * Replaces `transaction` with one that checks out its own client. Given a pool, Drizzle 0.45 never
 * releases a client whose `begin` failed, and reuses one whose `rollback` timed out.
 */
function createDatabase(pool: Pool): Database {
  const database = drizzle(pool, DRIZZLE_CONFIG);
  database.transaction = async (runStatements, config) => {
    const client = await pool.connect();
    try {
      const result = await drizzle(client, DRIZZLE_CONFIG).transaction(runStatements, config);
      client.release();
      return result;
    } catch (error) {
      const shouldDestroyClient = error instanceof DrizzleQueryError;
      client.release(shouldDestroyClient);
      throw error;
    }
  };
  return database;
}

/** Connects to PostgreSQL and applies pending migrations. A `queryTimeoutMs` of 0 sets no limit. */
export async function openDatabase(
  url: string,
  logger: Logger,
  { queryTimeoutMs = QUERY_TIMEOUT_MS } = {},
): Promise<DatabaseConnection> {
  const clientConfig: ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  };
  // Without listeners, a dropped connection ends the process. The pool covers only idle clients.
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  await applyMigrations(new Client(clientConfig).on('error', logError));

  const pool = new Pool({
    ...clientConfig,
    // A connection pooler would reject this setting as a startup parameter.
    onConnect: (client) => client.query(`set statement_timeout = ${queryTimeoutMs}`),
    // The client enforces `query_timeout`, which covers a host that does not respond.
    query_timeout: queryTimeoutMs,
  });
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return { database: createDatabase(pool), close: () => pool.end() };
}
