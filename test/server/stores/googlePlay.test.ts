import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { DAY_MS, MINUTE_MS } from '@luffline/core';
import { createGooglePlayVerifier } from '@luffline/server/src/billing/googlePlayVerifier';
import { Router } from 'express';

import { START_MS } from '../setUpTestServer';
import { setUpFakeStore } from './setUpFakeStore';

const PURCHASES_PATH = '/androidpublisher/v3/applications/test.luffline/purchases';
const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
const EXPIRES_AT = START_MS + 30 * DAY_MS;

const purchasesByToken = new Map();
let acceptsAcknowledgements: boolean;

const storeRoutes = Router()
  .get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
    const purchase = purchasesByToken.get(request.params.token);
    response.status(purchase ? 200 : 400).json(purchase ?? { error: { code: 400 } });
  })
  .post(`${PURCHASES_PATH}/subscriptions/pro/tokens/:token\\:acknowledge`, (request, response) => {
    if (!acceptsAcknowledgements) return response.sendStatus(503);
    purchasesByToken.get(request.params.token).acknowledgementState = ACKNOWLEDGED;
    response.sendStatus(204);
  });

function createLoopbackVerifier(rootUrl: string) {
  // A ready access token keeps the library from searching for credentials or requesting one.
  const authClient = new auth.OAuth2({ credentials: { access_token: 'access-token' } });
  const options = { version: 'v3', rootUrl, auth: authClient, fetchImplementation: fetch } as const;
  return createGooglePlayVerifier(androidpublisher(options), 'test.luffline');
}

const { server, getAccountId, setStoreFailure, postReceipt, getEntitlement } = setUpFakeStore(
  'googlePlay',
  storeRoutes,
  createLoopbackVerifier,
);

function addPurchase(token: string, fields = {}) {
  const purchase = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: getAccountId() },
    lineItems: [{ productId: 'pro', expiryTime: new Date(EXPIRES_AT).toISOString() }],
    ...fields,
  };
  purchasesByToken.set(token, purchase);
  return purchase;
}

beforeEach(() => {
  purchasesByToken.clear();
  acceptsAcknowledgements = true;
});

test.each([
  ['ACTIVE', { tier: 'pro', status: 'active', expiresAt: EXPIRES_AT }],
  ['CANCELED', { tier: 'pro', status: 'active' }],
  ['IN_GRACE_PERIOD', { tier: 'pro', status: 'grace' }],
  ['ON_HOLD', { tier: 'free' }],
  ['PAUSED', { tier: 'free' }],
  ['PENDING', { tier: 'free' }],
  ['EXPIRED', { tier: 'free' }],
])('maps subscription state %s to %j', async (state, expectedEntitlement) => {
  addPurchase('token-1', { subscriptionState: `SUBSCRIPTION_STATE_${state}` });

  expect((await postReceipt('token-1')).body).toMatchObject(expectedEntitlement);
});

test('rejects an unknown purchase token', async () => {
  expect((await postReceipt('token-1')).status).toBe(422);
});

test("rejects another account's purchase token", async () => {
  addPurchase('token-1');

  expect((await postReceipt('token-1', await server.createAccount())).status).toBe(409);
});

test("rejects another account's resubscription in the Play Store", async () => {
  addPurchase('token-1', {
    externalAccountIdentifiers: undefined,
    outOfAppPurchaseContext: {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: getAccountId() },
    },
  });

  expect((await postReceipt('token-1', await server.createAccount())).status).toBe(409);
});

test.each([401, 503])('reports store status %i as an outage', async (status) => {
  setStoreFailure(status);

  expect((await postReceipt('token-1')).status).toBe(503);
});

test('acknowledges a new purchase', async () => {
  const purchase = addPurchase('token-1');

  await postReceipt('token-1');

  expect(purchase.acknowledgementState).toBe(ACKNOWLEDGED);
});

test('repeats an acknowledgement that failed', async () => {
  const purchase = addPurchase('token-1');
  acceptsAcknowledgements = false;
  await postReceipt('token-1');

  acceptsAcknowledgements = true;
  server.advanceTime(5 * MINUTE_MS);
  await getEntitlement();

  expect(purchase.acknowledgementState).toBe(ACKNOWLEDGED);
});

test('ends Pro when the store no longer has the purchase', async () => {
  addPurchase('token-1');
  await postReceipt('token-1');

  purchasesByToken.clear();
  server.advanceTime(DAY_MS);

  expect((await getEntitlement()).tier).toBe('free');
});

test('grants nothing for a token that a plan change replaced', async () => {
  addPurchase('old-token');
  addPurchase('new-token', {
    linkedPurchaseToken: 'old-token',
    subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
  });
  await postReceipt('new-token');

  expect((await postReceipt('old-token')).body.tier).toBe('free');
});

test('reports a store that is not configured as unavailable', async () => {
  const { token } = await server.createAccount();
  const body = { store: 'appStore', receipt: 'receipt' };

  expect((await server.sendRequest('POST /me/receipts', { token, body })).status).toBe(503);
});
