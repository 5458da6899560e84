import { createFakeReceipt } from '@luffline/dev/server/fakeReceipt';

import { buildChange, buildChunk, buildTombstone } from './buildChanges';
import { setUpTestServer } from './setUpTestServer';

const OWNER_DATA = {
  changes: [buildChange('boat'), buildChange('session'), buildChange('windRecord')],
  chunks: [buildChunk()],
};

const server = setUpTestServer();
let owner;
let otherAccount;

function pushData({ token }, data) {
  return server.sendRequest('POST /sync/push', { token, body: { deviceId: 'device-a', ...data } });
}

async function pullData({ token }) {
  const { changes, chunks } = (await server.sendRequest('GET /sync/pull', { token })).body;
  return { changes, chunks };
}

beforeEach(async () => {
  owner = await server.createAccount({ tier: 'pro' });
  otherAccount = await server.createAccount({ tier: 'pro' });
  await pushData(owner, OWNER_DATA);
});

test("a pull returns nothing of another account's data", async () => {
  expect(await pullData(otherAccount)).toEqual({ changes: [], chunks: [] });
});

test('two accounts keep separate data under the same ids', async () => {
  const otherData = {
    changes: ['boat', 'session'].map((type) =>
      buildChange(type, { name: 'Tern', updatedAt: 9000 }),
    ),
    chunks: [buildChunk({ sogKn: 9 })],
  };

  await pushData(otherAccount, otherData);

  expect(await pullData(owner)).toEqual(OWNER_DATA);
  expect(await pullData(otherAccount)).toEqual(otherData);
});

test("pushed tombstones delete nothing of another account's data", async () => {
  const changes = ['boat', 'session', 'windRecord'].map((type) => buildTombstone(type));

  expect((await pushData(otherAccount, { changes })).status).toBe(204);
  expect(await pullData(owner)).toEqual(OWNER_DATA);
});

test("a push cannot add a record to another account's session", async () => {
  expect((await pushData(otherAccount, { changes: [buildChange('race')] })).status).toBe(409);
});

test.each(['DELETE /sessions/session-1', 'DELETE /me', 'POST /auth/logout'])(
  "%s leaves another account's token and data intact",
  async (route) => {
    expect((await server.sendRequest(route, { token: otherAccount.token })).status).toBe(204);
    expect(await pullData(owner)).toEqual(OWNER_DATA);
  },
);

test("an entitlement does not include another account's subscription", async () => {
  const { token, accountId } = await server.createAccount();

  const { body } = await server.sendRequest('GET /me/entitlement', { token });

  expect(body).toMatchObject({ userId: accountId, tier: 'free' });
});

test("a receipt cannot take or end another account's subscription", async () => {
  const purchaseId = `seeded-${owner.accountId}`;
  const receipt = createFakeReceipt({
    purchaseId,
    accountId: null,
    status: 'expired',
    expiresAt: 0,
  });
  const request = { token: otherAccount.token, body: { store: 'appStore', receipt } };

  expect((await server.sendRequest('POST /me/receipts', request)).status).toBe(409);
  expect(await pullData(owner)).toEqual(OWNER_DATA);
});

test.each([
  ['POST /auth/login', 'POST /auth/register'],
  ['POST /auth/password', 'POST /auth/code'],
])('%s rejects a code that %s mailed to another address', async (route, mailRoute) => {
  const password = 'another-password';
  await server.sendRequest(mailRoute, { body: { email: otherAccount.email, password } });
  const code = server.getLatestCode(otherAccount.email);

  const response = await server.sendRequest(route, {
    body: { email: owner.email, password, code },
  });

  expect(response.status).toBe(401);
});
