import type { Entitlement } from '@luffline/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SignedInAccount {
  id: string;
  email: string;
}

interface AuthState {
  account: SignedInAccount | null;
  /** False without a usable token. The account's data stays visible, and its requests wait. */
  isAuthenticated: boolean;
  /** Set by a 401 or a missing token, and cleared when the sign-in screen opens. */
  isSignInDue: boolean;
}

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(account: SignedInAccount | null): AuthStore {
  return createStore<AuthState>(() => ({ account, isAuthenticated: false, isSignInDue: false }));
}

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

export interface SyncProgress {
  phase: 'upload' | 'download';
  /** In [0, 1]. */
  fraction: number;
}

interface SyncState {
  /** Null while no sync is running. */
  progress: SyncProgress | null;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({ progress: null }));
}
