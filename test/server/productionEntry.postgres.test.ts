import { createTemporaryDatabase } from '@luffline/dev/server/createTemporaryDatabase';
import { sendHttpRequest } from '@luffline/dev/server/sendHttpRequest';
import { spawnServer } from '@luffline/dev/server/spawnServer';

test('migrates an empty database, serves requests and exits cleanly on SIGTERM', async () => {
  const { url, drop } = await createTemporaryDatabase();
  const server = await spawnServer(url);

  const { status } = await sendHttpRequest(server.url, 'GET /me/entitlement', { token: 'unknown' });
  const exitCode = await server.stop();
  await drop();

  expect([status, exitCode]).toEqual([401, 0]);
});

test('exits with code 1 and names the variable when the configuration is invalid', async () => {
  await expect(spawnServer('')).rejects.toThrow(/code 1: .*DATABASE_URL is required/);
});
