import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';

import type { Database } from '../database/openDatabase';
import { proGrants, subscriptions, type ProGrant, type Subscription } from './schema';

export interface BillingRepository {
  /** Omits replaced purchases. */
  listSubscriptions(accountId: string): Promise<Subscription[]>;
  /** Saves `subscription` unless another account owns the purchase. Returns whether it did. */
  claimSubscription(subscription: Subscription): Promise<boolean>;
  /** Saves `subscription`, taking the purchase from any other account. */
  assignSubscription(subscription: Subscription): Promise<void>;
  /** Marks the purchase as permanently replaced, and inserts it if it is unknown. */
  markReplaced(subscription: Subscription): Promise<void>;

  /** Includes expired grants. */
  listGrants(accountId: string): Promise<ProGrant[]>;
  /** Replaces the account's grant from the same source, and increments its `grantCount`. */
  saveGrant(grant: Omit<ProGrant, 'grantCount'>): Promise<void>;
}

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
