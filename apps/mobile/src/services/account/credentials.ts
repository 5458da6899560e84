import { CodedError } from '@luffline/core';
import { API_ERROR_CODES, deletionStatusSchema, type LoginResponse } from '@luffline/protocol';

import { createAuthStore, type AuthStore } from '@/store/accountStores';

import type { ServiceContext } from '../context';
import type { ApiClient } from '../api/apiClient';
import { CLIENT_ERROR_CODES, hasErrorCode } from '../api/apiErrors';

/** Keeps the signed-in account and its token. */
export interface Credentials {
  store: AuthStore;
  /** Throws while nobody is signed in. */
  getAccountId(): string;
  findToken(): string | null;
  saveLogin(login: LoginResponse): Promise<void>;
  clearLogin(accountId: string): Promise<void>;
  /** Signs out of a deleted account, and releases its data on this phone. */
  removeAccount(accountId: string): Promise<void>;
  /**
   * Returns a client that sends the current token. It rejects requests and responses once this
   * login has ended, so work that one account began never continues under another.
   */
  createAccountApi(): ApiClient;
}

interface CredentialsDependencies extends Pick<
  ServiceContext,
  'ports' | 'repositories' | 'i18n' | 'toastStore'
> {
  api: ApiClient;
}

/** The keychain and the database are restored separately, so the key names the token's account. */
function createTokenKey(accountId: string): string {
  return `token.${accountId}`;
}

export async function loadCredentials({
  ports: { appState, crashReporter, tokenStorage },
  repositories: { runTransaction, sync },
  i18n,
  toastStore,
  api,
}: CredentialsDependencies): Promise<Credentials> {
  const storedAccount = sync.accounts.findSignedInAccount();
  const store = createAuthStore(
    storedAccount && { id: storedAccount.id, email: storedAccount.email },
  );
  let token: string | null = null;
  let hasTokenReadFailed = false;

  function reportStorageError(error: unknown): void {
    crashReporter.reportError(error, 'accessTokenStorage');
  }

  function getAccountId(): string {
    const { account } = store.getState();
    if (!account) throw new CodedError(CLIENT_ERROR_CODES.signedOut, 'no account is signed in');
    return account.id;
  }

  async function loadToken(): Promise<void> {
    const { account } = store.getState();
    hasTokenReadFailed = false;
    if (!account || token !== null) return;
    try {
      const storedToken = await tokenStorage.getItem(createTokenKey(account.id));
      // The user may have signed in or out during the read.
      if (store.getState().account !== account) return;
      token = storedToken;
      store.setState({ isAuthenticated: token !== null, isSignInDue: token === null });
    } catch (error) {
      hasTokenReadFailed = true;
      reportStorageError(error);
    }
  }

  async function clearLogin(accountId: string): Promise<void> {
    sync.accounts.updateAccount(accountId, { isSignedIn: false });
    token = null;
    store.setState({ account: null, isAuthenticated: false, isSignInDue: false });
    await tokenStorage.removeItem(createTokenKey(accountId)).catch(reportStorageError);
  }

  async function removeAccount(accountId: string): Promise<void> {
    sync.ownership.releaseAccount(accountId);
    await clearLogin(accountId);
  }

  async function handleRequestError(error: unknown): Promise<void> {
    if (hasErrorCode(error, API_ERROR_CODES.unauthenticated)) {
      store.setState({ isAuthenticated: false, isSignInDue: true });
    } else if (hasErrorCode(error, API_ERROR_CODES.accountDeleted)) {
      await removeAccount(getAccountId());
      toastStore.getState().showToast({ message: i18n.t(API_ERROR_CODES.accountDeleted) });
    }
  }

  function assertCurrentToken(boundToken: string | null): void {
    if (boundToken === null || boundToken !== token) {
      throw new CodedError(CLIENT_ERROR_CODES.signedOut, 'the login of this client has ended');
    }
  }

  /** An address gets a new id after its account was deleted, or lost to a restored backup. */
  async function findReplacedAccount(
    login: LoginResponse,
  ): Promise<{ id: string; isDeleted: boolean } | null> {
    const id = sync.accounts.findAccountByEmail(login.email)?.id;
    if (!id || id === login.accountId) return null;
    const { isDeleted } = await api.sendRequest({
      method: 'GET',
      path: `/auth/deletions/${id}`,
      responseSchema: deletionStatusSchema,
    });
    return { id, isDeleted };
  }

  await loadToken();
  appState.subscribe((isForeground) => {
    if (isForeground && hasTokenReadFailed) void loadToken();
  });

  return {
    store,
    getAccountId,
    findToken: () => token,
    clearLogin,
    removeAccount,

    async saveLogin(login) {
      const account = { id: login.accountId, email: login.email };
      const replacedAccount = await findReplacedAccount(login);
      // Without a keychain the login lasts for this process, which still shows the account's data.
      await tokenStorage.setItem(createTokenKey(account.id), login.token).catch(reportStorageError);
      runTransaction(() => {
        if (replacedAccount?.isDeleted) sync.ownership.releaseAccount(replacedAccount.id);
        else if (replacedAccount) sync.ownership.transferAccount(replacedAccount.id, account.id);
        sync.accounts.saveSignIn(account);
      });
      token = login.token;
      store.setState({ account, isAuthenticated: true, isSignInDue: false });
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
            if (token === boundToken) await handleRequestError(error);
            throw error;
          }
        },
      };
    },
  };
}
