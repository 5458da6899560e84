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
