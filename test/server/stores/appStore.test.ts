import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { DAY_MS, MINUTE_MS } from '@luffline/core';
import { createAppStoreVerifier } from '@luffline/server/src/billing/appStoreVerifier';
import { Router } from 'express';

import { generateSigningKeys } from '../issueCertificate';
import { START_MS } from '../setUpTestServer';
import { createAppStoreSigner } from './createAppStoreSigner';
import { setUpFakeStore } from './setUpFakeStore';

const BUNDLE_ID = 'test.luffline';
const EXPIRES_AT = START_MS + 30 * DAY_MS;
const GRACE_EXPIRES_AT = START_MS + 46 * DAY_MS;

const { rootCertificate, signPayload } = createAppStoreSigner();
let transaction;
let storeStatus: Status;

const storeRoutes = Router().get(
  '/:environment/inApps/v1/subscriptions/:id',
  (request, response) => {
    const { environment, id } = request.params;
    if (environment !== transaction.environment || id !== transaction.originalTransactionId) {
      return response.status(404).json({ errorCode: 4040010 });
    }
    const lastTransaction = {
      originalTransactionId: id,
      status: storeStatus,
      signedTransactionInfo: signPayload(transaction),
      signedRenewalInfo: signPayload({ environment, gracePeriodExpiresDate: GRACE_EXPIRES_AT }),
    };
    response.json({ environment, data: [{ lastTransactions: [lastTransaction] }] });
  },
);

function createEnvironment(storeUrl: string, name: Environment) {
  class LoopbackApiClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, query, method, body, headers) {
      return fetch(`${storeUrl}/${name}${path}?${query}`, { method, body, headers });
    }
  }
  const { privateKey } = generateSigningKeys();
  return {
    name,
    apiClient: new LoopbackApiClient(privateKey, 'key-id', 'issuer-id', BUNDLE_ID, name),
    dataVerifier: new SignedDataVerifier([rootCertificate], false, name, BUNDLE_ID, 1),
  };
}

const { server, getAccountId, setStoreFailure, postReceipt, getEntitlement } = setUpFakeStore(
  'appStore',
  storeRoutes,
  (storeUrl) => {
    const productionEnvironment = createEnvironment(storeUrl, Environment.PRODUCTION);
    const sandboxEnvironment = createEnvironment(storeUrl, Environment.SANDBOX);
    return createAppStoreVerifier([productionEnvironment, sandboxEnvironment]);
  },
);

beforeEach(() => {
  storeStatus = Status.ACTIVE;
  transaction = {
    originalTransactionId: '1000',
    bundleId: BUNDLE_ID,
    environment: 'Production',
    appAccountToken: getAccountId(),
    expiresDate: EXPIRES_AT,
  };
});

test.each([
  ['ACTIVE', { tier: 'pro', status: 'active', expiresAt: EXPIRES_AT }],
  ['BILLING_GRACE_PERIOD', { tier: 'pro', status: 'grace', expiresAt: GRACE_EXPIRES_AT }],
  ['BILLING_RETRY', { tier: 'free' }],
  ['EXPIRED', { tier: 'free' }],
  ['REVOKED', { tier: 'free' }],
])('maps store status %s to %j', async (statusName, expectedEntitlement) => {
  storeStatus = Status[statusName];

  expect((await postReceipt(signPayload(transaction))).body).toMatchObject(expectedEntitlement);
});

test.each([
  ['text that is not a JWS', () => 'receipt'],
  ['a transaction under another root', () => createAppStoreSigner().signPayload(transaction)],
  ["another app's transaction", () => signPayload({ ...transaction, bundleId: 'test.other' })],
  ['an Xcode transaction', () => signPayload({ ...transaction, environment: 'Xcode' })],
  ['an unknown transaction', () => signPayload({ ...transaction, originalTransactionId: '9' })],
])('rejects %s', async (_description, createReceipt) => {
  expect((await postReceipt(createReceipt())).status).toBe(422);
});

describe('a sandbox transaction', () => {
  beforeEach(() => {
    transaction.environment = 'Sandbox';
  });

  test('grants Pro for one day', async () => {
    const { body } = await postReceipt(signPayload(transaction));

    expect(body).toMatchObject({ tier: 'pro', expiresAt: START_MS + DAY_MS });
  });

  test('ends Pro after the day although the store reports it as active', async () => {
    await postReceipt(signPayload(transaction));
    server.advanceTime(DAY_MS);

    expect((await getEntitlement()).tier).toBe('free');
  });

  test('does not extend the day when it is presented again', async () => {
    await postReceipt(signPayload(transaction));
    server.advanceTime(DAY_MS - 1);

    expect((await postReceipt(signPayload(transaction))).body.expiresAt).toBe(START_MS + DAY_MS);
  });

  test('is rejected after five grants to the account, even as a new purchase', async () => {
    const statuses = [];
    for (const originalTransactionId of ['1', '2', '3', '4', '5', '6']) {
      transaction.originalTransactionId = originalTransactionId;
      statuses.push((await postReceipt(signPayload(transaction))).status);
      server.advanceTime(DAY_MS);
    }

    expect(statuses).toEqual([200, 200, 200, 200, 200, 422]);
  });

  test('grants nothing when it has expired', async () => {
    storeStatus = Status.EXPIRED;

    expect((await postReceipt(signPayload(transaction))).body.tier).toBe('free');
  });

  test('is rejected for an account that did not buy it', async () => {
    const otherAccount = await server.createAccount();

    expect((await postReceipt(signPayload(transaction), otherAccount)).status).toBe(409);
  });
});

test("rejects a transaction with another account's appAccountToken", async () => {
  const otherAccount = await server.createAccount();

  expect((await postReceipt(signPayload(transaction), otherAccount)).status).toBe(409);
});

test.each([401, 429, 500])('reports store status %i as an outage', async (status) => {
  setStoreFailure(status);

  expect((await postReceipt(signPayload(transaction))).status).toBe(503);
});

describe('at expiry', () => {
  beforeEach(async () => {
    await postReceipt(signPayload(transaction));
    server.advanceTime(30 * DAY_MS);
    transaction.expiresDate = START_MS + 60 * DAY_MS;
  });

  test('fetches the renewal', async () => {
    expect((await getEntitlement()).expiresAt).toBe(START_MS + 60 * DAY_MS);
  });

  test.each([
    [DAY_MS - 1, 'grace'],
    [DAY_MS, 'expired'],
  ])('reports %i ms of store outage as %s', async (outageMs, expectedStatus) => {
    setStoreFailure(500);
    server.advanceTime(outageMs);

    expect((await getEntitlement()).status).toBe(expectedStatus);
  });

  test('queries the store again five minutes after an outage', async () => {
    setStoreFailure(500);
    await getEntitlement();

    setStoreFailure(null);
    server.advanceTime(5 * MINUTE_MS);

    expect((await getEntitlement()).status).toBe('active');
  });
});
