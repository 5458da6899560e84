import type { BillingRepository } from '@luffline/server/src/billing/billingRepository';
import type { ProGrant, Subscription } from '@luffline/server/src/billing/schema';

import type { AccountMaps } from './accountMaps';

interface SubscriptionEntry {
  subscription: Subscription;
  isReplaced: boolean;
}

export function createMemoryBillingRepository(accountMaps: AccountMaps): BillingRepository {
  const entriesByAccountId = accountMaps.createMap<Set<SubscriptionEntry>>();
  const grantsByAccountId = accountMaps.createMap<Map<string, ProGrant>>();

  function findEntry({ store, purchaseId }: Subscription): SubscriptionEntry | undefined {
    return [...entriesByAccountId.values()]
      .flatMap((entries) => [...entries])
      .find(
        ({ subscription }) =>
          subscription.store === store && subscription.purchaseId === purchaseId,
      );
  }

  function saveEntry(subscription: Subscription): SubscriptionEntry {
    const storedEntry = findEntry(subscription);
    if (storedEntry)
      entriesByAccountId.get(storedEntry.subscription.accountId)?.delete(storedEntry);

    const entry = { subscription, isReplaced: storedEntry?.isReplaced ?? false };
    const entries = entriesByAccountId.get(subscription.accountId) ?? new Set();
    entriesByAccountId.set(subscription.accountId, entries.add(entry));
    return entry;
  }

  return {
    async listSubscriptions(accountId) {
      return [...(entriesByAccountId.get(accountId) ?? [])]
        .filter(({ isReplaced }) => !isReplaced)
        .map(({ subscription }) => subscription);
    },

    async claimSubscription(subscription) {
      const ownerId = findEntry(subscription)?.subscription.accountId ?? subscription.accountId;
      if (ownerId !== subscription.accountId) return false;
      saveEntry(subscription);
      return true;
    },

    async assignSubscription(subscription) {
      saveEntry(subscription);
    },

    async markReplaced(subscription) {
      const entry = findEntry(subscription) ?? saveEntry(subscription);
      entry.isReplaced = true;
    },

    listGrants: async (accountId) => [...(grantsByAccountId.get(accountId)?.values() ?? [])],

    async saveGrant(grant) {
      const grants = grantsByAccountId.get(grant.accountId) ?? new Map<string, ProGrant>();
      const grantCount = (grants.get(grant.source)?.grantCount ?? 0) + 1;
      grantsByAccountId.set(grant.accountId, grants.set(grant.source, { ...grant, grantCount }));
    },
  };
}
