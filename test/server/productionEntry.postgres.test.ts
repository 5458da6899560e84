import { createTemporaryDatabase } from '@luffline/dev/server/createTemporaryDatabase';
import { sendHttpRequest } from '@luffline/dev/server/sendHttpRequest';
import { spawnServer, type ServerProcess } from '@luffline/dev/server/spawnServer';

describe('on an empty database', () => {
  let temporaryDatabase;
  let server: ServerProcess;

  beforeEach(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    server = await spawnServer(temporaryDatabase.url);
  });

  afterEach(async () => {
    await server.stop();
    await temporaryDatabase.drop();
  });

  test('answers a request that queries a migrated table', async () => {
    const response = await sendHttpRequest(server.url, 'GET /me/entitlement', { token: 'unknown' });

    expect(response.status).toBe(401);
  });

  test('exits with code 0 on SIGTERM', async () => {
    expect(await server.stop()).toBe(0);
  });
});

test('exits with code 1 and names the variable when the configuration is invalid', async () => {
  await expect(spawnServer('')).rejects.toThrow(/code 1: .*DATABASE_URL is required/);
});
