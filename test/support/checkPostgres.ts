import { createTemporaryDatabase } from '../../dev/server/createTemporaryDatabase';

/** Jest's global setup for the PostgreSQL tests: one line of error, rather than one for each test. */
export default async function checkPostgres() {
  try {
    await (await createTemporaryDatabase()).drop();
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
