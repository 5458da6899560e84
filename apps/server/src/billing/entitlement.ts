import { DAY_MS, HOUR_MS } from '@luffline/core';
import type { Entitlement, EntitlementStatus } from '@luffline/protocol';

import type { StorePurchase } from './receiptVerifier';
import type { ProGrant, Subscription } from './schema';

/** Bounds the time that a refund takes to end Pro. */
const ACTIVE_REVALIDATION_INTERVAL_MS = DAY_MS;
/** Both stores keep retrying a failed payment, which revives the subscription. */
const EXPIRED_REVALIDATION_INTERVAL_MS = HOUR_MS;
const BILLING_RETRY_PERIOD_MS = 60 * DAY_MS;
/** How long Pro outlasts its expiry while the store is unreachable. */
const STORE_OUTAGE_GRACE_MS = DAY_MS;

const STATUS_RANKS: Record<EntitlementStatus, number> = { active: 2, grace: 1, expired: 0 };

type Period = Pick<Subscription, 'status' | 'expiresAt'>;
type SubscriptionState = Pick<Subscription, 'status' | 'expiresAt' | 'revalidateAt'>;

/** Converts a store's response at `nowMs` into the state to store. */
export function calculateSubscriptionState(
  { status, expiresAt }: Pick<StorePurchase, 'status' | 'expiresAt'>,
  nowMs: number,
): SubscriptionState {
  if (status !== 'expired' && expiresAt > nowMs) {
    const revalidateAt = Math.min(expiresAt, nowMs + ACTIVE_REVALIDATION_INTERVAL_MS);
    return { status, expiresAt, revalidateAt };
  }
  const canRenew = nowMs < expiresAt + BILLING_RETRY_PERIOD_MS;
  return {
    status: 'expired',
    expiresAt: Math.min(expiresAt, nowMs),
    revalidateAt: canRenew ? nowMs + EXPIRED_REVALIDATION_INTERVAL_MS : null,
  };
}

function calculateCurrentPeriod({ status, expiresAt }: Subscription, nowMs: number): Period {
  if (status === 'expired' || expiresAt > nowMs) return { status, expiresAt };

  // The period has ended and revalidation failed, or `status` would have changed.
  const graceEndsAt = expiresAt + STORE_OUTAGE_GRACE_MS;
  return graceEndsAt > nowMs
    ? { status: 'grace', expiresAt: graceEndsAt }
    : { status: 'expired', expiresAt };
}

function calculateGrantPeriod({ expiresAt }: ProGrant, nowMs: number): Period {
  return { status: expiresAt > nowMs ? 'active' : 'expired', expiresAt };
}

/** Returns the best of `subscriptions` and `grants`. Revalidate the due subscriptions first. */
export function calculateEntitlement(
  accountId: string,
  subscriptions: Subscription[],
  grants: ProGrant[],
  nowMs: number,
): Entitlement {
  const periods = [
    ...subscriptions.map((subscription) => calculateCurrentPeriod(subscription, nowMs)),
    ...grants.map((grant) => calculateGrantPeriod(grant, nowMs)),
  ];
  const bestPeriod = periods
    .sort(
      (first, second) =>
        STATUS_RANKS[second.status] - STATUS_RANKS[first.status] ||
        second.expiresAt - first.expiresAt,
    )
    .at(0);
  const status = bestPeriod?.status ?? 'expired';
  const tier = status === 'expired' ? 'free' : 'pro';
  return { userId: accountId, tier, status, expiresAt: bestPeriod?.expiresAt ?? null };
}
