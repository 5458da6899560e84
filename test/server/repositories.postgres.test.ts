import { MINUTE_MS } from '@luffline/core';
import { deleteExpiredCounters } from '@luffline/server/src/rateLimit/rateLimitRepository';
import { rateLimits } from '@luffline/server/src/rateLimit/schema';
import { like } from 'drizzle-orm';

import { createTestDatabase, type TestDatabase } from '@test/support/createTestDatabase';

import { describeRepositoryContracts } from './contracts';

let testDatabase: TestDatabase;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});

afterAll(() => testDatabase.drop());

describeRepositoryContracts(() => testDatabase.repositories);

test('deletes only the rate-limit counters that expired over an hour ago', async () => {
  const { database } = testDatabase;
  await database.insert(rateLimits).values([
    { key: 'cleanup:old', expire: 0 },
    { key: 'cleanup:recent', expire: 2 * MINUTE_MS },
  ]);

  await deleteExpiredCounters(database, 61 * MINUTE_MS);

  const rows = await database.select().from(rateLimits).where(like(rateLimits.key, 'cleanup:%'));
  expect(rows).toMatchObject([{ key: 'cleanup:recent' }]);
});
