import { readFileSync } from 'node:fs';

import { createTemporaryDatabase } from '@luffline/dev/server/createTemporaryDatabase';
import { createLogger } from '@luffline/server/src/createLogger';
import { openDatabase } from '@luffline/server/src/database/openDatabase';
import { createPostgresRepositories } from '@luffline/server/src/database/repositories';
import { Client } from 'pg';

import recording from '@test/fixtures/databases/server-1.0.0-requests.json';
import { startTestServer, type TestServer } from '@test/support/startTestServer';

// The recording holds what 1.0.0 answered on this database, without tokens and prose.
describe('a server database from version 1.0.0', () => {
  const { nowMs, token, exchanges } = recording;
  const dump = readFileSync(require.resolve('@test/fixtures/databases/server-1.0.0.sql'), 'utf8');
  let temporaryDatabase;
  let connection;
  let server: TestServer;

  beforeEach(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    const client = new Client(temporaryDatabase.url);
    await client.connect();
    await client.query(dump).finally(() => client.end());

    connection = await openDatabase(temporaryDatabase.url, createLogger('silent'));
    const repositories = createPostgresRepositories(connection.database);
    server = await startTestServer({ repositories, getTimeMs: () => nowMs });
  });

  afterEach(async () => {
    await server.close();
    await connection.close();
    await temporaryDatabase.drop();
  });

  test('answers the requests of a 1.0.0 phone as 1.0.0 did', async () => {
    for (const { route, body, response: expectedResponse } of exchanges) {
      const response = await server.sendRequest(route, { token, body });

      expect({ route, ...response }).toMatchObject({ route, ...expectedResponse });
    }
  });

  test('gives the existing rows a checkpoint', async () => {
    const { body } = await server.sendRequest('GET /sync/pull', { token });

    expect(body.checkpoint).toHaveLength(36);
  });
});
