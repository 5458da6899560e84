import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

async function executeStatement(serverUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: serverUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server at `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) {
    throw new Error('Set DATABASE_URL to a PostgreSQL server on which databases can be created.');
  }

  const name = `luffline_temporary_${randomBytes(8).toString('hex')}`;
  try {
    await executeStatement(serverUrl, `create database ${name}`);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot create a database on the server at DATABASE_URL: ${message || code}`);
  }

  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => executeStatement(serverUrl, `drop database ${name}`),
  };
}
