import { setUpTestServer } from './setUpTestServer';

const ACCOUNT_ROUTES = [
  'POST /auth/logout',
  'DELETE /me',
  'GET /me/entitlement',
  'POST /me/receipts',
  'POST /coach/reports',
  'DELETE /sessions/session-1',
];
const PRO_ROUTES = ['POST /sync/push', 'GET /sync/pull', 'GET /marine', 'POST /coach'];

const server = setUpTestServer();

describe.each([...ACCOUNT_ROUTES, ...PRO_ROUTES])('%s', (route) => {
  test.each([
    ['a missing', undefined],
    ['an unknown', 'unknown'],
  ])('rejects %s token', async (_description, token) => {
    const { status, body } = await server.sendRequest(route, { token });

    expect([status, body.code]).toEqual([401, 'api.errors.unauthenticated']);
  });
});

test.each(PRO_ROUTES)('%s rejects a free account', async (route) => {
  const { token } = await server.createAccount();

  const { status, body } = await server.sendRequest(route, { token });

  expect([status, body.code]).toEqual([403, 'api.errors.proRequired']);
});

test('a free account can delete a session', async () => {
  const { token } = await server.createAccount();

  expect((await server.sendRequest('DELETE /sessions/session-1', { token })).status).toBe(204);
});
