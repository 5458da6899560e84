import { readFileSync } from 'node:fs';

import { createTemporaryDatabase } from '@luffline/dev/server/createTemporaryDatabase';
import { createLogger } from '@luffline/server/src/createLogger';
import { openDatabase } from '@luffline/server/src/database/openDatabase';
import { createPostgresRepositories } from '@luffline/server/src/database/repositories';
import { Client } from 'pg';

import recording100 from '@test/fixtures/databases/server-1.0.0-requests.json';
import recording110 from '@test/fixtures/databases/server-1.1.0-requests.json';
import { startTestServer, type TestServer } from '@test/support/startTestServer';

/** Gives each test of the calling block a server on a migrated copy of the dump of `version`. */
function setUpMigratedServer(version: string, nowMs: number) {
  const dumpPath = require.resolve(`@test/fixtures/databases/server-${version}.sql`);
  const server = {} as TestServer;
  let temporaryDatabase;
  let connection;

  beforeEach(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    const client = new Client(temporaryDatabase.url);
    await client.connect();
    await client.query(readFileSync(dumpPath, 'utf8')).finally(() => client.end());

    connection = await openDatabase(temporaryDatabase.url, createLogger('silent'));
    const repositories = createPostgresRepositories(connection.database);
    Object.assign(server, await startTestServer({ repositories, getTimeMs: () => nowMs }));
  });

  afterEach(async () => {
    await server.close();
    await connection.close();
    await temporaryDatabase.drop();
  });
  return server;
}

// A recording holds what its release answered on its dump, without tokens and prose.
describe.each([
  ['1.0.0', recording100],
  ['1.1.0', recording110],
])('on a database from version %s', (version, { nowMs, token, exchanges }) => {
  const server = setUpMigratedServer(version, nowMs);

  test('answers the requests of a phone of that version as its server did', async () => {
    for (const { route, body, response: expectedResponse } of exchanges) {
      const response = await server.sendRequest(route, { token, body });

      expect({ route, ...response }).toMatchObject({ route, ...expectedResponse });
    }
  });
});

describe('migrating from version 1.0.0', () => {
  const server = setUpMigratedServer('1.0.0', recording100.nowMs);

  test('gives the existing rows a checkpoint', async () => {
    const { body } = await server.sendRequest('GET /sync/pull', { token: recording100.token });

    expect(body.checkpoint).toHaveLength(36);
  });
});

describe('migrating from version 1.1.0', () => {
  const server = setUpMigratedServer('1.1.0', recording110.nowMs);

  test('keeps a grant of Pro', async () => {
    const token = recording110.grantedToken;

    const { body } = await server.sendRequest('GET /me/entitlement', { token });

    expect(body).toMatchObject({ tier: 'pro', expiresAt: Date.UTC(2026, 6, 13, 12) });
  });

  test('keeps a reported answer', async () => {
    expect(await server.repositories.answerReports.listReportsSince(0)).toMatchObject([
      { question: 'Which was my worst tack?', reason: 'wrong' },
    ]);
  });
});
