import { DAY_MS } from '@luffline/core';

import { PASSWORD, setUpAuthServer } from './setUpAuthServer';

const { server, postAuth, getTokenStatus, createRegisteredAccount } = setUpAuthServer();

test('signs out only the calling device', async () => {
  const { token } = await createRegisteredAccount();
  const otherLogin = await postAuth('login', { password: PASSWORD });

  await server.sendRequest('POST /auth/logout', { token });

  expect(await getTokenStatus(token)).toBe(401);
  expect(await getTokenStatus(otherLogin.body.token)).toBe(200);
});

test('expires a token after a year', async () => {
  const { token } = await createRegisteredAccount();
  server.advanceTime(365 * DAY_MS);

  expect(await getTokenStatus(token)).toBe(401);
});

test("answers a deleted account's token with accountDeleted", async () => {
  const { token } = await createRegisteredAccount();
  await server.sendRequest('DELETE /me', { token });

  const { status, body } = await server.sendRequest('GET /me/entitlement', { token });

  expect([status, body.code]).toEqual([401, 'api.errors.accountDeleted']);
});

test("rejects a token that has an account's id and another secret", async () => {
  const { accountId } = await createRegisteredAccount();

  const { status, body } = await server.sendRequest('GET /me/entitlement', {
    token: `${accountId}.secret`,
  });

  expect([status, body.code]).toEqual([401, 'api.errors.unauthenticated']);
});
