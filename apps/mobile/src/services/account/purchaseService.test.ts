import { DAY_MS } from '@luffline/core';

import {
  launchSignedInPhone,
  runDueRequests,
  syncPhones,
  type TestAccount,
} from '@test/account/syncPhones';
import { setUpTestServer } from '@test/server/setUpTestServer';
import type { TestPhone } from '@test/support/launchTestPhone';
import { isPro, signIn } from '@test/support/setPro';

const server = setUpTestServer();

let account: TestAccount;
let phone: TestPhone;

beforeEach(async () => {
  account = await server.createAccount();
  phone = await launchSignedInPhone(server, account);
});

async function purchaseOffer() {
  const outcome = await phone.services.account.purchases.purchaseOffer('pro_yearly');
  await runDueRequests(phone);
  return outcome;
}

/** Changes the purchase's state in the store's responses to the server. */
function setStorePurchase(status: 'active' | 'expired', remainingMs: number) {
  const { accountId } = account;
  const expiresAt = phone.clock.getTimeMs() + remainingMs;
  server.setPurchase({ purchaseId: `fake-${accountId}`, accountId, status, expiresAt });
}

test.each([
  ['active', 'pro', true],
  ['grace', 'pro', true],
  ['expired', 'noSubscription', false],
  ['cancelled', 'cancelled', false],
  ['pending', 'pending', false],
] as const)(
  'a purchase that is %s has the outcome %s',
  async (storeOutcome, outcome, isUnlocked) => {
    phone.standIns.billing.setOutcome(storeOutcome);

    expect(await purchaseOffer()).toBe(outcome);
    expect(isPro(phone)).toBe(isUnlocked);
  },
);

test('takes no payment while the server is unavailable', async () => {
  server.setFault({ kind: 'unavailable' });

  await expect(purchaseOffer()).rejects.toMatchObject({ code: 'api.errors.unavailable' });
  expect(await phone.standIns.billing.status()).toBeNull();
});

test('a purchase whose receipt the server missed is unconfirmed', async () => {
  server.setFault({ kind: 'unavailable', path: '/me/receipts' });

  expect(await purchaseOffer()).toBe('unconfirmed');
});

test('sends a receipt that the server missed after a restart', async () => {
  server.setFault({ kind: 'unavailable', path: '/me/receipts' });
  await purchaseOffer();
  server.setFault(null);

  const restartedPhone = await phone.restart();
  await runDueRequests(restartedPhone);

  expect(isPro(restartedPhone)).toBe(true);
});

test('sends the receipt of a purchase that process death interrupted', async () => {
  await phone.standIns.billing.setSubscription(account.accountId, 'active');

  const restartedPhone = await phone.restart();
  await runDueRequests(restartedPhone);

  expect(isPro(restartedPhone)).toBe(true);
});

test('sends the receipt of a purchase that was made outside the app', async () => {
  await phone.standIns.billing.setSubscription(null, 'active');

  await phone.services.account.purchases.refreshEntitlement();

  expect(isPro(phone)).toBe(true);
});

test("rejects restoring another account's subscription", async () => {
  await purchaseOffer();
  await signIn(phone, await server.createAccount());

  await expect(phone.services.account.purchases.restorePurchase()).rejects.toMatchObject({
    code: 'api.errors.receiptInUse',
  });
  expect(isPro(phone)).toBe(false);
});

test('learns of a renewal when the cached entitlement expires', async () => {
  await purchaseOffer();
  setStorePurchase('active', 60 * DAY_MS);

  server.advanceTime(31 * DAY_MS);
  await runDueRequests(phone, 31 * DAY_MS);

  expect(isPro(phone)).toBe(true);
});

test("keeps Pro on a phone whose clock has passed an expiry that the server's has not", async () => {
  await purchaseOffer();

  await runDueRequests(phone, 31 * DAY_MS);

  expect(isPro(phone)).toBe(true);
});

test('learns of a refund from the 403 of a sync', async () => {
  await purchaseOffer();
  setStorePurchase('expired', 0);
  await phone.standIns.billing.setSubscription(account.accountId, 'expired');
  server.advanceTime(DAY_MS);

  await syncPhones(phone);
  await runDueRequests(phone);

  expect(isPro(phone)).toBe(false);
});
