import type { Entitlement } from '@luffline/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface EntitlementState {
  /** The server's latest response for the signed-in account. */
  entitlement: Entitlement | null;
  /** Whether that entitlement grants Pro at this moment. Requests depend on it. */
  isEntitled: boolean;
  /** Whether a recording or countdown is running. */
  isLeased: boolean;
  /** Whether Pro features are unlocked. A lease keeps it true after the entitlement ends. */
  isPro: boolean;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(): EntitlementStore {
  return createStore<EntitlementState>(() => ({
    entitlement: null,
    isEntitled: false,
    isLeased: false,
    isPro: false,
  }));
}
