import type { ProGrant, Subscription } from './schema';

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
