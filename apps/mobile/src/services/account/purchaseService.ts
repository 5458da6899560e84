import { entitlementSchema, type Entitlement } from '@luffline/protocol';

import type { StoreSubscription } from '@/ports/billing';

import type { ServiceContext } from '../context';
import type { ApiClient } from '../api/apiClient';
import { isTransientError } from '../api/apiErrors';
import type { Credentials } from './credentials';
import type { EntitlementService } from './entitlementService';
import type { RequestQueue } from '../api/requestQueue';

/** The server queries the store before it responds. */
const RECEIPT_TIMEOUT_MS = 30_000;

/** An `unconfirmed` purchase is paid for, and the queue will send its receipt to the server. */
export type PurchaseOutcome = 'pro' | 'noSubscription' | 'cancelled' | 'pending' | 'unconfirmed';

export interface PurchaseService {
  purchaseOffer(offerId: string): Promise<PurchaseOutcome>;
  restorePurchase(): Promise<PurchaseOutcome>;
  /** Queues a request for the entitlement, and resolves after its first attempt. Never rejects. */
  refreshEntitlement(): Promise<void>;
}

interface PurchaseDependencies extends Pick<ServiceContext, 'ports'> {
  credentials: Credentials;
  entitlement: EntitlementService;
  queue: RequestQueue;
}

export function launchPurchaseService({
  ports: { apiUrl, appState, billing, crashReporter },
  credentials,
  entitlement,
  queue,
}: PurchaseDependencies): PurchaseService {
  function acceptEntitlement(response: Entitlement): PurchaseOutcome {
    entitlement.saveEntitlement(response);
    return response.tier === 'pro' ? 'pro' : 'noSubscription';
  }

  async function fetchEntitlement(api: ApiClient): Promise<PurchaseOutcome> {
    const response = await api.sendRequest({
      method: 'GET',
      path: '/me/entitlement',
      responseSchema: entitlementSchema,
    });
    return acceptEntitlement(response);
  }

  async function redeemReceipt(
    api: ApiClient,
    { store, receipt }: StoreSubscription,
  ): Promise<PurchaseOutcome> {
    const response = await api.sendRequest({
      method: 'POST',
      path: '/me/receipts',
      body: { store, receipt },
      timeoutMs: RECEIPT_TIMEOUT_MS,
      responseSchema: entitlementSchema,
    });
    return acceptEntitlement(response);
  }

  const refreshRequests = queue.registerHandler<null>({
    kind: 'entitlement',
    access: 'account',
    async handleRequest(_payload, api) {
      if ((await fetchEntitlement(api)) === 'pro') return;
      // The store still holds a purchase whose receipt never reached the server.
      const subscription = await billing.status();
      if (!subscription) return;
      // Google Play refunds a purchase made outside the app unless the server acknowledges it.
      if (!subscription.accountId || subscription.accountId === credentials.getAccountId()) {
        await redeemReceipt(api, subscription);
      }
    },
  });

  async function refreshEntitlement(): Promise<void> {
    if (apiUrl === null || !credentials.store.getState().account) return;
    try {
      refreshRequests.enqueueRequest('refresh', null);
      await refreshRequests.waitUntilIdle();
    } catch (error) {
      crashReporter.reportError(error, 'refreshEntitlement');
    }
  }

  void refreshEntitlement();
  appState.subscribe((isForeground) => {
    if (isForeground) void refreshEntitlement();
  });
  entitlement.store.subscribe((state, previousState) => {
    const hasCacheExpired = previousState.isEntitled && !state.isEntitled;
    // The store has usually renewed the subscription by now.
    if (hasCacheExpired && state.entitlement?.tier === 'pro') void refreshEntitlement();
  });

  return {
    refreshEntitlement,

    async purchaseOffer(offerId) {
      const api = credentials.createAccountApi();
      // Take no payment while the server is unreachable, or for an account that is already Pro.
      if ((await fetchEntitlement(api)) === 'pro') return 'pro';

      const purchaseResult = await billing.purchase(offerId, credentials.getAccountId());
      if (purchaseResult.outcome !== 'purchased') return purchaseResult.outcome;
      try {
        return await redeemReceipt(api, purchaseResult.subscription);
      } catch (error) {
        if (!isTransientError(error)) throw error;
        void refreshEntitlement();
        return 'unconfirmed';
      }
    },

    async restorePurchase() {
      const api = credentials.createAccountApi();
      const subscription = await billing.restore();
      // Without one, the account may still have subscribed in the other store.
      return subscription ? redeemReceipt(api, subscription) : fetchEntitlement(api);
    },
  };
}
