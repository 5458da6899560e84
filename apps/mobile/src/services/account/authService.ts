import { CodedError } from '@luffline/core';
import {
  API_ERROR_CODES,
  loginResponseSchema,
  type LoginRequest,
  type LoginResponse,
  type PasswordResetRequest,
  type RegisterRequest,
} from '@luffline/protocol';

import type { ServiceContext } from '../context';
import type { ApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/apiErrors';
import type { Credentials } from './credentials';
import type { PurchaseService } from './purchaseService';
import type { SyncService } from './sync/syncService';
import type { RevokeToken } from './tokenRevoker';

/** The server queues password hashing, so a request waits when a whole club signs up together. */
const AUTH_TIMEOUT_MS = 60_000;

export interface AuthService {
  /** Mails a code. `signIn` with the password and that code confirms the registration. */
  startRegistration(request: RegisterRequest): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(request: LoginRequest): Promise<LoginResponse>;
  /** Resets or changes the password, signs in, and signs every other device out. */
  setPassword(request: PasswordResetRequest): Promise<LoginResponse>;
  /**
   * Hides the account's remaining data until it signs in again. Works offline, but a removal needs
   * the server's confirmation, and without it the call rejects and the account stays signed in.
   */
  signOut(options: { shouldRemoveSyncedData: boolean }): Promise<void>;
  /** Deletes the account on the server. The data that stays on this phone becomes unowned. */
  deleteAccount(options?: { shouldKeepDownloads: boolean }): Promise<void>;
}

interface AuthDependencies extends Pick<ServiceContext, 'ports' | 'repositories'> {
  api: ApiClient;
  credentials: Credentials;
  purchases: PurchaseService;
  revokeToken: RevokeToken;
  confirmSyncedData: SyncService['confirmSyncedData'];
}

export function createAuthService({
  ports: { crashReporter },
  repositories: { sessions, sync },
  api,
  credentials,
  purchases,
  revokeToken,
  confirmSyncedData,
}: AuthDependencies): AuthService {
  /** Leaving an account hides its sessions, which would include one that is still recording. */
  function assertAccountIsNotRecording(): void {
    const session = sessions.findUnfinishedSession();
    if (session?.accountId) {
      throw new CodedError('account.errors.recording', `session ${session.id} is ${session.state}`);
    }
  }

  async function requestLogin(path: string, body: LoginRequest): Promise<LoginResponse> {
    const login = await api.sendRequest({
      method: 'POST',
      path,
      body,
      timeoutMs: AUTH_TIMEOUT_MS,
      responseSchema: loginResponseSchema,
    });
    if (login.accountId !== credentials.store.getState().account?.id) assertAccountIsNotRecording();
    await credentials.saveLogin(login);
    await purchases.refreshEntitlement();
    return login;
  }

  return {
    startRegistration: (body) =>
      api.sendRequest({ method: 'POST', path: '/auth/register', body, timeoutMs: AUTH_TIMEOUT_MS }),
    requestCode: (email) =>
      api.sendRequest({
        method: 'POST',
        path: '/auth/code',
        body: { email },
        timeoutMs: AUTH_TIMEOUT_MS,
      }),
    signIn: (request) => requestLogin('/auth/login', request),
    setPassword: (request) => requestLogin('/auth/password', request),

    async signOut({ shouldRemoveSyncedData }) {
      const accountId = credentials.getAccountId();
      assertAccountIsNotRecording();
      if (shouldRemoveSyncedData) {
        await confirmSyncedData();
        // A watch can start a recording during the request.
        assertAccountIsNotRecording();
        sync.ownership.removeSyncedData(accountId);
      }
      const token = credentials.findToken();
      await credentials.clearLogin(accountId);
      if (token === null) return;
      await revokeToken(accountId, token).catch((error: unknown) =>
        crashReporter.reportError(error, 'revokeToken'),
      );
    },

    async deleteAccount(options = { shouldKeepDownloads: false }) {
      const accountId = credentials.getAccountId();
      // Stored first, because another request may be the one that learns of the deletion.
      sync.accounts.updateAccount(accountId, options);
      try {
        await credentials.createAccountApi().sendRequest({ method: 'DELETE', path: '/me' });
      } catch (error) {
        // The response to an earlier attempt was lost, or another device was first.
        if (!hasErrorCode(error, API_ERROR_CODES.accountDeleted)) throw error;
      }
      await credentials.removeAccount(accountId);
    },
  };
}
