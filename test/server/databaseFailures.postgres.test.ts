import { createTemporaryDatabase } from '@luffline/dev/server/createTemporaryDatabase';
import { createLogger } from '@luffline/server/src/createLogger';
import { openDatabase, type DatabaseConnection } from '@luffline/server/src/database/openDatabase';
import { createPostgresRepositories } from '@luffline/server/src/database/repositories';
import { Client } from 'pg';

import { startTestServer } from '@test/support/startTestServer';

const POOL_SIZE = 10;

let temporaryDatabase;
let adminClient: Client;
let connection: DatabaseConnection;

beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  adminClient = new Client(temporaryDatabase.url);
  await adminClient.connect();
});

afterEach(async () => {
  await adminClient.end();
  await connection.close();
  await temporaryDatabase.drop();
});

async function connectDatabase(options = {}) {
  connection = await openDatabase(temporaryDatabase.url, createLogger('silent'), options);
  return connection.database;
}

function terminateConnections() {
  return adminClient.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );
}

function runTransaction(statement = 'select 1') {
  return connection.database.transaction((transaction) => transaction.execute(statement));
}

function runConcurrently(runOperation: () => Promise<unknown>) {
  return Promise.allSettled(Array.from({ length: POOL_SIZE }, () => runOperation()));
}

/** Makes the pool's one client ignore every response, as if the host had become unreachable. */
async function pauseConnection() {
  const client = await connection.database.$client.connect();
  const socket = client.connection.stream.pause();
  client.release();
  return socket;
}

test('keeps the whole pool after 50 rounds of terminated connections', async () => {
  const { $client: pool } = await connectDatabase();
  let failureCount = 0;

  for (let round = 0; round < 50; round += 1) {
    await runConcurrently(runTransaction);
    const results = runConcurrently(async () => {
      for (let index = 0; index < 5; index += 1) await runTransaction();
    });
    await terminateConnections();
    failureCount += (await results).filter(({ status }) => status === 'rejected').length;
    expect(pool.totalCount - pool.idleCount).toBe(0);
  }
  // The first pass discards the idle clients whose termination is still in transit.
  await runConcurrently(runTransaction);
  await runConcurrently(runTransaction);

  expect(failureCount).toBeGreaterThan(50);
  expect(pool.idleCount).toBe(10);
});

test('cancels a statement that exceeds the query timeout', async () => {
  await connectDatabase({ queryTimeoutMs: 200 });

  await expect(runTransaction('select pg_sleep(600)')).rejects.toMatchObject({
    cause: { message: expect.stringContaining('timeout') },
  });
});

test('discards a connection that stops responding', async () => {
  const { $client: pool } = await connectDatabase({ queryTimeoutMs: 200 });
  await pauseConnection();

  await expect(runTransaction()).rejects.toThrow('begin');

  expect(pool.totalCount).toBe(0);
});

test('answers /health with 503 while the database does not respond', async () => {
  const repositories = createPostgresRepositories(await connectDatabase({ queryTimeoutMs: 0 }));
  const server = await startTestServer({ repositories });
  const socket = await pauseConnection();

  const { status } = await server.sendRequest('GET /health');

  socket.resume();
  await server.close();
  expect(status).toBe(503);
});
