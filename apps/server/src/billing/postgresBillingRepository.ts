import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';

import type { Database } from '../database/openDatabase';
import type { BillingRepository } from './billingRepository';
import { proGrants, subscriptions } from './schema';

export function createPostgresBillingRepository(database: Database): BillingRepository {
  const { isReplaced, ...subscriptionColumns } = getTableColumns(subscriptions);
  const target = [subscriptions.store, subscriptions.purchaseId];

  return {
    async listSubscriptions(accountId) {
      return database
        .select(subscriptionColumns)
        .from(subscriptions)
        .where(and(eq(subscriptions.accountId, accountId), not(isReplaced)));
    },

    async claimSubscription(subscription) {
      const setWhere = eq(subscriptions.accountId, subscription.accountId);
      const { rowCount } = await database
        .insert(subscriptions)
        .values(subscription)
        .onConflictDoUpdate({ target, set: subscription, setWhere });
      return rowCount === 1;
    },

    async assignSubscription(subscription) {
      await database
        .insert(subscriptions)
        .values(subscription)
        .onConflictDoUpdate({ target, set: subscription });
    },

    async markReplaced(subscription) {
      await database
        .insert(subscriptions)
        .values({ ...subscription, isReplaced: true })
        .onConflictDoUpdate({ target, set: { isReplaced: true } });
    },

    async listGrants(accountId) {
      return database.select().from(proGrants).where(eq(proGrants.accountId, accountId));
    },

    async saveGrant(grant) {
      await database
        .insert(proGrants)
        .values({ ...grant, grantCount: 1 })
        .onConflictDoUpdate({
          target: [proGrants.accountId, proGrants.source],
          set: { expiresAt: grant.expiresAt, grantCount: sql`${proGrants.grantCount} + 1` },
        });
    },
  };
}
