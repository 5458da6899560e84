import { CodedError } from '@luffline/core';
import { API_ERROR_CODES, type LoginResponse } from '@luffline/protocol';

import { createAuthStore, type AuthStore } from '@/store/authStore';

import type { ServiceContext } from '../context';
import type { ApiClient } from './apiClient';
import { CLIENT_ERROR_CODES, hasErrorCode } from './apiErrors';

/** Keeps the signed-in account and its token. */
export interface Credentials {
  store: AuthStore;
  /** Throws while nobody is signed in. */
  getAccountId(): string;
  saveLogin(login: LoginResponse): Promise<void>;
  clearLogin(accountId: string): Promise<void>;
  /**
   * Returns a client that sends the current token. It rejects requests and responses once this
   * login has ended, so work that one account began never continues under another.
   */
  createAccountApi(): ApiClient;
}

type CredentialsDependencies = Pick<ServiceContext, 'ports' | 'repositories'> & { api: ApiClient };

/** The keychain and the database are restored separately, so the key names the token's account. */
function createTokenKey(accountId: string): string {
  return `token.${accountId}`;
}

export async function loadCredentials({
  ports: { crashReporter, tokenStorage },
  repositories: { runTransaction, sync },
  api,
}: CredentialsDependencies): Promise<Credentials> {
  function reportStorageError(error: unknown): null {
    crashReporter.reportError(error, 'accessTokenStorage');
    return null;
  }

  const stored = sync.accounts.findSignedInAccount();
  let token =
    stored && (await tokenStorage.getItem(createTokenKey(stored.id)).catch(reportStorageError));
  const store = createAuthStore(stored && { id: stored.id, email: stored.email }, token !== null);

  function assertCurrentToken(boundToken: string | null): void {
    if (boundToken === null || boundToken !== token) {
      throw new CodedError(CLIENT_ERROR_CODES.signedOut, 'the login of this client has ended');
    }
  }

  return {
    store,

    getAccountId() {
      const { account } = store.getState();
      if (!account) throw new CodedError(CLIENT_ERROR_CODES.signedOut, 'no account is signed in');
      return account.id;
    },

    async saveLogin(login) {
      const account = { id: login.accountId, email: login.email };
      await tokenStorage.setItem(createTokenKey(account.id), login.token);
      runTransaction(() => {
        // An address gets a new id only after its previous account was deleted.
        const previous = sync.accounts.findAccountByEmail(account.email);
        if (previous && previous.id !== account.id) sync.ownership.releaseAccount(previous.id);
        sync.accounts.saveSignIn(account);
      });
      token = login.token;
      store.setState({ account, isAuthenticated: true, isSignInDue: false });
    },

    async clearLogin(accountId) {
      sync.accounts.updateAccount(accountId, { isSignedIn: false });
      token = null;
      store.setState({ account: null, isAuthenticated: false, isSignInDue: false });
      await tokenStorage.removeItem(createTokenKey(accountId)).catch(reportStorageError);
    },

    createAccountApi() {
      const boundToken = token;
      return {
        async sendRequest(request) {
          assertCurrentToken(boundToken);
          try {
            const headers = { ...request.headers, Authorization: `Bearer ${boundToken}` };
            const response = await api.sendRequest({ ...request, headers });
            assertCurrentToken(boundToken);
            return response;
          } catch (error) {
            if (hasErrorCode(error, API_ERROR_CODES.unauthenticated) && token === boundToken) {
              store.setState({ isAuthenticated: false, isSignInDue: true });
            }
            throw error;
          }
        },
      };
    },
  };
}
