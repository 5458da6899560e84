import { startTestServer, type TestServer } from '@test/support/startTestServer';

// The .tsx extension runs these tests under jest-expo, as the acceptance tests are.

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});

afterEach(() => server.close());

test('serves a Pro route to a seeded Pro account', async () => {
  const { token } = await server.createAccount({ tier: 'pro' });

  expect((await server.sendRequest('GET /sync/pull', { token })).status).toBe(200);
});

test('creates a confirmed account through POST /dev/accounts', async () => {
  const accountId = '00000000-0000-4000-8000-00000000000a';
  const body = { accountId, email: 'a@luffline.test', password: 'sail-fast' };

  await server.sendRequest('POST /dev/accounts', { body });

  expect((await server.sendRequest('POST /auth/login', { body })).body.accountId).toBe(accountId);
});

test.each([
  ['unavailable', 503],
  ['rateLimited', 429],
  ['slow', 200],
])('answers a %s fault with status %i', async (kind, expectedStatus) => {
  await server.sendRequest('PUT /dev/fault', { body: { kind, delayMs: 1 } });

  expect((await server.sendRequest('GET /health')).status).toBe(expectedStatus);
});

test('clears a fault after its count of requests', async () => {
  server.setFault({ kind: 'unavailable', count: 1 });
  await server.sendRequest('GET /health');

  expect((await server.sendRequest('GET /health')).status).toBe(200);
});

test('applies a fault only to its path', async () => {
  server.setFault({ kind: 'unavailable', path: '/sync' });

  expect((await server.sendRequest('GET /health')).status).toBe(200);
});

test('handles a request whose response is lost', async () => {
  server.setFault({ kind: 'lostResponse' });

  const response = server.sendRequest('POST /auth/code', { body: { email: 'a@luffline.test' } });

  await expect(response).rejects.toMatchObject({ code: 'ECONNRESET' });
  expect(server.sentMail).toHaveLength(1);
});
