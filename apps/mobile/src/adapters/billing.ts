import { CodedError } from '@luffline/core';

import type { Billing, Offer } from '@/ports/billing';

import { loadStoreBillingModule } from '../../modules/store-billing';

/** The same ids name the subscriptions in App Store Connect and in the Play Console. */
const PRODUCTS: Omit<Offer, 'price'>[] = [
  { id: 'pro_yearly', period: 'year' },
  { id: 'pro_monthly', period: 'month' },
];

function throwStoreUnavailable({ message }: { message: string }): never {
  throw new CodedError('pro.errors.storeUnavailable', message);
}

function throwPurchaseError({ message }: Error): never {
  throw new CodedError('pro.errors.purchaseRejected', message);
}

export function createBillingAdapter(storeBilling = loadStoreBillingModule()): Billing {
  return {
    async getOffers() {
      const productIds = PRODUCTS.map(({ id }) => id);
      const prices = await storeBilling.getPrices(productIds).catch(throwStoreUnavailable);
      const knownProducts = PRODUCTS.filter(({ id }) => id in prices);
      if (knownProducts.length === 0) {
        throwStoreUnavailable({ message: `the store has no price for ${productIds.join(' or ')}` });
      }
      return knownProducts.map((product) => ({ ...product, price: prices[product.id] }));
    },

    async purchase(offerId, accountId) {
      const purchaseResult = await storeBilling
        .purchaseProduct(offerId, accountId)
        .catch(throwPurchaseError);
      if (purchaseResult.outcome === 'alreadyOwned') {
        throw new CodedError('pro.errors.alreadyOwned', `the store user already owns ${offerId}`);
      }
      return purchaseResult;
    },

    async restore() {
      const subscriptions = await storeBilling.restoreSubscriptions().catch(throwStoreUnavailable);
      return subscriptions.at(0) ?? null;
    },

    async status() {
      const subscriptions = await storeBilling.listSubscriptions().catch(throwStoreUnavailable);
      return subscriptions.at(0) ?? null;
    },
  };
}
