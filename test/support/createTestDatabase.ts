import { createTemporaryDatabase } from '@luffline/dev/server/createTemporaryDatabase';
import { createLogger } from '@luffline/server/src/createLogger';
import { openDatabase } from '@luffline/server/src/database/openDatabase';
import { createPostgresRepositories } from '@luffline/server/src/database/repositories';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates a migrated, temporary PostgreSQL database on the server at `DATABASE_URL`. */
export async function createTestDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const { database, close: closeDatabase } = await openDatabase(url, createLogger('silent'));
  return {
    url,
    database,
    repositories: createPostgresRepositories(database),
    async drop() {
      await closeDatabase();
      await drop();
    },
  };
}
