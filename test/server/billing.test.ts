import { DAY_MS, HOUR_MS } from '@luffline/core';
import { createFakeReceipt } from '@luffline/dev/server/fakeReceipt';

import { setUpTestServer, START_MS } from './setUpTestServer';

const EXPIRES_AT = START_MS + 30 * DAY_MS;

const server = setUpTestServer();
let buyer;

beforeEach(async () => {
  buyer = await server.createAccount();
});

function buildPurchase(fields = {}) {
  const { accountId } = buyer;
  return {
    purchaseId: 'purchase-1',
    accountId,
    status: 'active',
    expiresAt: EXPIRES_AT,
    ...fields,
  };
}

function postReceipt({ token }, receipt = createFakeReceipt(buildPurchase())) {
  return server.sendRequest('POST /me/receipts', { token, body: { store: 'appStore', receipt } });
}

async function getEntitlement({ token }) {
  return (await server.sendRequest('GET /me/entitlement', { token })).body;
}

test('reports an account that never subscribed as free', async () => {
  expect(await getEntitlement(buyer)).toEqual({
    userId: buyer.accountId,
    tier: 'free',
    status: 'expired',
    expiresAt: null,
  });
});

test.each([
  ['active', 'pro'],
  ['grace', 'pro'],
  ['expired', 'free'],
])('gives a purchase with status %s the %s tier', async (status, tier) => {
  const { body } = await postReceipt(buyer, createFakeReceipt(buildPurchase({ status })));

  expect(body).toMatchObject({ status, tier });
});

test('answers a receipt that the store rejects with a coded 422', async () => {
  const { status, body } = await postReceipt(buyer, 'not a receipt');

  expect([status, body.code]).toEqual([422, 'api.errors.invalidReceipt']);
});

test('leaves the account free when the store rejects the receipt', async () => {
  await postReceipt(buyer, 'not a receipt');

  expect((await getEntitlement(buyer)).tier).toBe('free');
});

test('keeps Pro when an older, expired purchase is restored', async () => {
  await postReceipt(buyer);
  const oldPurchase = buildPurchase({ purchaseId: 'purchase-0', status: 'expired' });

  const { body } = await postReceipt(buyer, createFakeReceipt(oldPurchase));

  expect(body).toMatchObject({ tier: 'pro', expiresAt: EXPIRES_AT });
});

describe('binding', () => {
  test('rejects a receipt from any account but its buyer', async () => {
    const { status, body } = await postReceipt(await server.createAccount());

    expect([status, body.code]).toEqual([409, 'api.errors.receiptInUse']);
  });

  test('binds a purchase without a buyer to the first account that presents it', async () => {
    const receipt = createFakeReceipt(buildPurchase({ accountId: null }));

    const first = await postReceipt(buyer, receipt);
    const second = await postReceipt(await server.createAccount(), receipt);

    expect([first.status, second.status]).toEqual([200, 409]);
  });

  test('lets a new account restore the purchase of a deleted account', async () => {
    await postReceipt(buyer);
    await server.sendRequest('DELETE /me', { token: buyer.token });

    expect((await postReceipt(await server.createAccount())).body.tier).toBe('pro');
  });

  test('moves a purchase that another account has bought again', async () => {
    await postReceipt(buyer);
    const newBuyer = await server.createAccount();

    await postReceipt(
      newBuyer,
      createFakeReceipt(buildPurchase({ accountId: newBuyer.accountId })),
    );

    expect((await getEntitlement(newBuyer)).tier).toBe('pro');
    expect((await getEntitlement(buyer)).tier).toBe('free');
  });
});

describe('revalidation', () => {
  beforeEach(() => postReceipt(buyer));

  test('applies a renewal at expiry', async () => {
    server.setPurchase(buildPurchase({ expiresAt: START_MS + 60 * DAY_MS }));
    server.advanceTime(30 * DAY_MS);

    expect(await getEntitlement(buyer)).toMatchObject({
      status: 'active',
      expiresAt: START_MS + 60 * DAY_MS,
    });
  });

  test('ends Pro at expiry without a renewal', async () => {
    server.advanceTime(30 * DAY_MS);

    expect(await getEntitlement(buyer)).toMatchObject({ tier: 'free', expiresAt: EXPIRES_AT });
  });

  test('ends Pro within a day of a refund', async () => {
    server.setPurchase(buildPurchase({ status: 'expired' }));
    server.advanceTime(DAY_MS);

    expect((await getEntitlement(buyer)).tier).toBe('free');
  });

  test('returns Pro within an hour of a recovered payment', async () => {
    server.advanceTime(31 * DAY_MS);
    await getEntitlement(buyer);

    server.setPurchase(buildPurchase({ expiresAt: START_MS + 60 * DAY_MS }));
    server.advanceTime(HOUR_MS);

    expect((await getEntitlement(buyer)).tier).toBe('pro');
  });

  test('stops sync when Pro ends', async () => {
    server.advanceTime(30 * DAY_MS);

    expect((await server.sendRequest('GET /sync/pull', { token: buyer.token })).status).toBe(403);
  });
});
