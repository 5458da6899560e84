import { DAY_MS, HOUR_MS } from '@luffline/core';
import type { Entitlement } from '@luffline/protocol';

import type { CancelTimeout } from '@/ports/clock';
import {
  createEntitlementStore,
  type AuthStore,
  type EntitlementStore,
} from '@/store/accountStores';

import type { ServiceContext } from '../context';

type ReleaseLease = () => void;

export interface EntitlementService {
  store: EntitlementStore;
  /**
   * Until the lease is released, Pro stays unlocked for a user who had it at `startedAt`, and a
   * 401 does not open sign-in. After a restart, pass the activity's original start time.
   */
  acquireLease(startedAt: number): ReleaseLease;
  /** Caches the server's response. Ignores the entitlement of an account that is signed out. */
  saveEntitlement(entitlement: Entitlement): void;
}

type EntitlementDependencies = Pick<ServiceContext, 'ports' | 'repositories'> & {
  authStore: AuthStore;
};

/** A timeout of more than 2^31 ms, about 25 days, would fire immediately. */
const MAX_TIMEOUT_MS = DAY_MS;
/** Keeps Pro unlocked when the server grants it but this phone's clock has passed `expiresAt`. */
const MIN_CACHE_DURATION_MS = HOUR_MS;

export function launchEntitlementService({
  ports: { appState, clock },
  repositories,
  authStore,
}: EntitlementDependencies): EntitlementService {
  const { accounts } = repositories.sync;
  const store = createEntitlementStore();
  const leases = new Set<{ startedAt: number }>();
  let cancelExpiryTimeout: CancelTimeout | undefined;

  function updateStore(): void {
    const account = accounts.findSignedInAccount();
    const proEndsAt = account?.proEndsAt ?? 0;
    const remainingMs = proEndsAt - clock.getTimeMs();
    const isEntitled = remainingMs > 0;

    cancelExpiryTimeout?.();
    if (isEntitled) {
      cancelExpiryTimeout = clock.scheduleTimeout(
        updateStore,
        Math.min(remainingMs, MAX_TIMEOUT_MS),
      );
    }
    store.setState({
      entitlement: account?.entitlement ?? null,
      isEntitled,
      isLeased: leases.size > 0,
      isPro: isEntitled || [...leases].some(({ startedAt }) => startedAt <= proEndsAt),
    });
  }

  updateStore();
  authStore.subscribe(updateStore);
  // Timeouts do not run while the app is suspended.
  appState.subscribe(updateStore);

  return {
    store,

    acquireLease(startedAt) {
      const lease = { startedAt };
      leases.add(lease);
      updateStore();
      return () => {
        if (leases.delete(lease)) updateStore();
      };
    },

    saveEntitlement(entitlement) {
      const account = accounts.findSignedInAccount();
      if (account?.id !== entitlement.userId) return;
      const nowMs = clock.getTimeMs();
      const proEndsAt =
        entitlement.status === 'expired'
          ? Math.min(account.proEndsAt, nowMs)
          : Math.max(entitlement.expiresAt ?? 0, nowMs + MIN_CACHE_DURATION_MS);
      accounts.updateAccount(account.id, { entitlement, proEndsAt });
      updateStore();
    },
  };
}
