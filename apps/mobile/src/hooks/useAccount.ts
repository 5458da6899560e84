import { useStore } from 'zustand';

import type { DataCounts } from '@/database/repositories/sync/ownershipRepository';
import type { EntitlementState, SignedInAccount } from '@/store/accountStores';

import { useQuery } from './useQuery';
import { useServices } from './useServices';

export function useSignedInAccount(): SignedInAccount | null {
  return useStore(useServices().account.credentials.store, (state) => state.account);
}

export function useIsAuthenticated(): boolean {
  return useStore(useServices().account.credentials.store, (state) => state.isAuthenticated);
}

export function useEntitlement(): EntitlementState {
  return useStore(useServices().account.entitlement.store);
}

/** Returns the unowned data that the signed-in account could adopt, or null if there is none. */
export function useAdoptableData(): DataCounts | null {
  const isSignedIn = useSignedInAccount() !== null;
  return useQuery(
    ({ sync }) => (isSignedIn ? sync.ownership.countUnownedData() : null),
    [isSignedIn],
  );
}
