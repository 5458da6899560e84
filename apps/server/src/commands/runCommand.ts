import { DrizzleQueryError } from 'drizzle-orm/errors';

import { createLogger } from '../createLogger';
import { openDatabase } from '../database/openDatabase';
import { createPostgresRepositories, type Repositories } from '../database/repositories';

/** Prints `error` as one line on standard error, and makes the process exit with code 1. */
export function reportFailure(subject: string, error: unknown): void {
  // Drizzle's own message lists every parameter of the query, which can be a whole weather field.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const { message, code } = cause as NodeJS.ErrnoException;
  console.error(`${subject}: ${message || code}`);
  process.exitCode = 1;
}

/** Runs `runOperation` on the database at `DATABASE_URL`. */
export async function runWithRepositories(
  runOperation: (repositories: Repositories) => Promise<void>,
): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('DATABASE_URL is required');
  // Pruning a large weather store is one long statement.
  const { database, close: closeDatabase } = await openDatabase(databaseUrl, createLogger('warn'), {
    queryTimeoutMs: 0,
  });
  try {
    await runOperation(createPostgresRepositories(database));
  } finally {
    await closeDatabase();
  }
}
