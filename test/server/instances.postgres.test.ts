import { createTemporaryDatabase } from '@luffline/dev/server/createTemporaryDatabase';
import { createLogger } from '@luffline/server/src/createLogger';
import { openDatabase, type DatabaseConnection } from '@luffline/server/src/database/openDatabase';
import { createPostgresRepositories } from '@luffline/server/src/database/repositories';

import { startTestServer, type TestServer } from '@test/support/startTestServer';

import { buildChange, buildChunk } from './buildChanges';
import { buildCoachRequest } from './coach/buildCoachRequest';

let temporaryDatabase;
let connections: DatabaseConnection[];
let servers: TestServer[];

function connectDatabase() {
  return openDatabase(temporaryDatabase.url, createLogger('silent'));
}

function startInstance({ database }: DatabaseConnection) {
  return startTestServer({ repositories: createPostgresRepositories(database) });
}

// Both instances start concurrently on an empty database, so their migrations race.
beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  connections = await Promise.all([connectDatabase(), connectDatabase()]);
  servers = await Promise.all(connections.map(startInstance));
});

afterEach(async () => {
  for (const resource of [...servers, ...connections]) await resource.close();
  await temporaryDatabase.drop();
});

async function selectAllRows() {
  const { database } = connections[0];
  const tables = await database.execute(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const queries = tables.rows.map(({ tablename }) =>
    database.execute(`select * from ${tablename}`),
  );
  return (await Promise.all(queries)).flatMap(({ rows }) => rows);
}

test('a device that pulls during 100 concurrent pushes receives each change once', async () => {
  const { token } = await servers[0].createAccount({ tier: 'pro' });
  const boatIds = Array.from({ length: 100 }, (_, index) => `boat-${index}`);
  const statuses: number[] = [];
  const pushes = boatIds.map(async (entityId, index) => {
    const body = { deviceId: `device-${index}`, changes: [buildChange('boat', { entityId })] };
    statuses.push(
      (await servers[index % 2].sendRequest('POST /sync/push', { token, body })).status,
    );
  });

  const pulledIds: string[] = [];
  let since = 0;
  let isLastPull = false;
  while (!isLastPull) {
    isLastPull = statuses.length === pushes.length;
    const { body } = await servers[1].sendRequest(`GET /sync/pull?since=${since}`, { token });
    pulledIds.push(...body.changes.map(({ entityId }) => entityId));
    since = body.revision;
  }

  expect(new Set(statuses)).toEqual(new Set([204]));
  expect(pulledIds.sort()).toEqual(boatIds.sort());
});

test('instances share rate limits', async () => {
  const statuses = [];
  for (const server of [...servers, ...servers, ...servers]) {
    const body = { email: 'sailor@luffline.test' };
    statuses.push((await server.sendRequest('POST /auth/code', { body })).status);
  }

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

test('instances answer exactly 30 of 40 concurrent coach questions', async () => {
  const { token } = await servers[0].createAccount({ tier: 'pro' });

  const responses = await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      servers[index % 2].sendRequest('POST /coach', { token, body: buildCoachRequest() }),
    ),
  );

  const statuses = responses.map(({ status }) => status).sort();
  expect(statuses).toEqual([...Array(30).fill(200), ...Array(10).fill(429)]);
});

test('stores no token, password or code in plain text', async () => {
  const { token, email, password } = await servers[0].createAccount();
  await servers[0].sendRequest('POST /auth/register', { body: { email, password } });

  const storedValues = (await selectAllRows()).flatMap(Object.values);

  expect(storedValues).toContain(email);
  for (const secret of [token, password, servers[0].getLatestCode(email)]) {
    expect(storedValues).not.toContain(secret);
  }
});

test('deleting an account leaves only its id and the rate limit counters of IP addresses', async () => {
  const { token, email, accountId } = await servers[0].createAccount({ tier: 'pro' });
  const changes = [buildChange('boat'), buildChange('session')];
  const body = { deviceId: 'device-a', changes, chunks: [buildChunk()] };
  await servers[0].sendRequest('POST /sync/push', { token, body });
  await servers[0].sendRequest('POST /auth/code', { body: { email } });
  await servers[0].sendRequest('POST /coach', { token, body: buildCoachRequest() });

  await servers[1].sendRequest('DELETE /me', { token });

  const keys = (await selectAllRows()).map((row) => row.key?.split(':')[0] ?? row);
  expect(keys.sort()).toEqual([{ id: accountId }, 'login', 'mail']);
});

test('reports an instance without a database connection as unavailable', async () => {
  const connection = await connectDatabase();
  servers.push(await startInstance(connection));

  await connection.close();

  expect((await servers[2].sendRequest('GET /health')).status).toBe(503);
});
