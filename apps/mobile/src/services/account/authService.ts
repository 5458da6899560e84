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
import { hasErrorCode, isTransientError } from '../api/apiErrors';
import type { Credentials } from './credentials';
import type { PurchaseService } from './purchaseService';

const LOGOUT_TIMEOUT_MS = 3000;

export interface AuthService {
  /** Mails a code. `signIn` with the password and that code confirms the registration. */
  startRegistration(request: RegisterRequest): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(request: LoginRequest): Promise<LoginResponse>;
  /** Resets or changes the password, signs in, and signs every other device out. */
  setPassword(request: PasswordResetRequest): Promise<LoginResponse>;
  /** Works offline. The account's remaining data is hidden until it signs in again. */
  signOut(options: { shouldRemoveSyncedData: boolean }): Promise<void>;
  /** Deletes the account on the server, and makes its data on this phone unowned. */
  deleteAccount(): Promise<void>;
}

interface AuthDependencies extends Pick<ServiceContext, 'ports' | 'repositories'> {
  api: ApiClient;
  credentials: Credentials;
  purchases: PurchaseService;
}

export function createAuthService({
  ports: { crashReporter },
  repositories: { sessions, sync },
  api,
  credentials,
  purchases,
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
      responseSchema: loginResponseSchema,
    });
    if (login.accountId !== credentials.store.getState().account?.id) assertAccountIsNotRecording();
    await credentials.saveLogin(login);
    await purchases.refreshEntitlement();
    return login;
  }

  async function revokeToken(): Promise<void> {
    try {
      await credentials
        .createAccountApi()
        .sendRequest({ method: 'POST', path: '/auth/logout', timeoutMs: LOGOUT_TIMEOUT_MS });
    } catch (error) {
      // Signing out erases the only copy of the token, so it need not wait for the server.
      if (isTransientError(error) || hasErrorCode(error, API_ERROR_CODES.accountDeleted)) return;
      crashReporter.reportError(error, 'revokeToken');
    }
  }

  return {
    startRegistration: (body) => api.sendRequest({ method: 'POST', path: '/auth/register', body }),
    requestCode: (email) =>
      api.sendRequest({ method: 'POST', path: '/auth/code', body: { email } }),
    signIn: (request) => requestLogin('/auth/login', request),
    setPassword: (request) => requestLogin('/auth/password', request),

    async signOut({ shouldRemoveSyncedData }) {
      const accountId = credentials.getAccountId();
      assertAccountIsNotRecording();
      await revokeToken();
      // A watch can start a recording during the request.
      assertAccountIsNotRecording();
      if (shouldRemoveSyncedData) sync.ownership.removeSyncedData(accountId);
      await credentials.clearLogin(accountId);
    },

    async deleteAccount() {
      const accountId = credentials.getAccountId();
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
