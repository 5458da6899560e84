import { CodedError, DAY_MS } from '@luffline/core';
import type { EntitlementStatus } from '@luffline/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Ports } from '@/ports';
import type { Billing, Offer, StoreSubscription } from '@/ports/billing';

import { createFakeReceipt, parseFakeReceipt } from '../server/fakeReceipt';

/** A status is the state of the subscription that a purchase gives. `unavailable` fails every call. */
export type FakeBillingOutcome =
  EntitlementStatus | 'cancelled' | 'pending' | 'rejected' | 'unavailable';

export interface FakeBilling extends Billing {
  outcomeStore: StoreApi<FakeBillingOutcome>;
  setOutcome(outcome: FakeBillingOutcome): void;
  /**
   * Changes the store's record without a purchase, as an approval, renewal or refund does. A null
   * `accountId` stands for a purchase outside the app.
   */
  setSubscription(accountId: string | null, status: EntitlementStatus): Promise<StoreSubscription>;
}

const OFFERS: Offer[] = [
  { id: 'pro_yearly', period: 'year', price: '£39.99' },
  { id: 'pro_monthly', period: 'month', price: '£5.99' },
];
const PERIOD_DURATIONS_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };
/** A store retains its subscription across restarts of the app. */
const RECEIPT_STORAGE_KEY = 'dev.billingReceipt';

export function createFakeBilling({
  clock,
  preferenceStorage,
}: Pick<Ports, 'clock' | 'preferenceStorage'>): FakeBilling {
  const outcomeStore = createStore<FakeBillingOutcome>(() => 'active');

  function assertAvailable(): void {
    if (outcomeStore.getState() === 'unavailable') {
      throw new CodedError('pro.errors.storeUnavailable', 'the fake outcome is unavailable');
    }
  }

  async function setSubscription(
    accountId: string | null,
    status: EntitlementStatus,
    period: Offer['period'] = 'month',
  ): Promise<StoreSubscription> {
    const expiresAt = clock.getTimeMs() + (status === 'expired' ? 0 : PERIOD_DURATIONS_MS[period]);
    const receipt = createFakeReceipt({
      purchaseId: `fake-${accountId}`,
      accountId,
      status,
      expiresAt,
    });
    await preferenceStorage.setItem(RECEIPT_STORAGE_KEY, receipt);
    return { store: 'appStore', receipt, accountId: accountId ?? undefined };
  }

  async function findSubscription(): Promise<StoreSubscription | null> {
    assertAvailable();
    const receipt = (await preferenceStorage.getItem(RECEIPT_STORAGE_KEY)) ?? '';
    const purchase = parseFakeReceipt(receipt);
    if (!purchase || purchase.expiresAt <= clock.getTimeMs()) return null;
    return { store: 'appStore', receipt, accountId: purchase.accountId ?? undefined };
  }

  return {
    outcomeStore,
    setOutcome: outcomeStore.setState,
    setSubscription,
    restore: findSubscription,
    status: findSubscription,

    async getOffers() {
      assertAvailable();
      return OFFERS;
    },

    async purchase(offerId, accountId) {
      const outcome = outcomeStore.getState();
      if (outcome === 'rejected' || outcome === 'unavailable') {
        throw new CodedError(
          'pro.errors.purchaseRejected',
          `the purchase of ${offerId} was rejected`,
        );
      }
      if (outcome === 'cancelled' || outcome === 'pending') return { outcome };
      const period = OFFERS.find(({ id }) => id === offerId)?.period;
      const subscription = await setSubscription(accountId, outcome, period);
      return { outcome: 'purchased', subscription };
    },
  };
}
