import { createTestDatabase, type TestDatabase } from '@test/support/createTestDatabase';

import { describeRepositoryContracts } from './contracts';

let testDatabase: TestDatabase;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});

afterAll(() => testDatabase.drop());

describeRepositoryContracts(() => testDatabase.repositories);
