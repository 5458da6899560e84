import { hash, randomBytes, randomUUID } from 'node:crypto';

import { DAY_MS } from '@luffline/core';
import {
  API_ERROR_CODES,
  type LoginRequest,
  type LoginResponse,
  type PasswordResetRequest,
  type RegisterRequest,
} from '@luffline/protocol';
import { z } from 'zod';

import { createAccountDeletedError, HttpError } from '../http/HttpError';
import type { RateLimit } from '../rateLimit/rateLimitService';
import type { Account, SignInCode } from './schema';
import { createSignInCodeService, type SignInCodeDependencies } from './signInCodeService';

const TOKEN_LIFETIME_MS = 365 * DAY_MS;
/** Does not apply to codes, so that guessing a password cannot lock its owner out. */
const PASSWORD_LOGIN_LIMIT: RateLimit = { name: 'password', maxCount: 10, windowS: 15 * 60 };

/** The signed-in sender of a request. */
export interface Caller {
  accountId: string;
  email: string;
  tokenHash: string;
}

export interface AuthService {
  startRegistration(request: RegisterRequest): Promise<void>;
  sendCode(email: string): Promise<void>;
  logIn(request: LoginRequest): Promise<LoginResponse>;
  resetPassword(request: PasswordResetRequest): Promise<LoginResponse>;
  /** Throws a 401, whose code tells a deleted account from an invalid token. */
  verifyToken(token: string): Promise<Caller>;
  logOut(caller: Caller): Promise<void>;
  deleteAccount(caller: Caller): Promise<void>;
}

/** Every failure gets the same error, so that none reveals whether an address is registered. */
function assertCredentials(condition: unknown): asserts condition {
  if (!condition) {
    throw new HttpError(401, API_ERROR_CODES.invalidCredentials, 'Invalid email, password or code');
  }
}

export function createAuthService(dependencies: SignInCodeDependencies): AuthService {
  const { repository, hasher, rateLimitService, getNowMs } = dependencies;
  const codeService = createSignInCodeService(dependencies);

  /** Deletes a verified code, and creates the account if the address has none. */
  async function redeemCode({ email, codeHash }: SignInCode): Promise<Account> {
    assertCredentials(await repository.deleteCode(email, codeHash));
    const createdAt = getNowMs();
    return repository.findOrCreateAccount({
      id: randomUUID(),
      email,
      passwordHash: null,
      createdAt,
    });
  }

  async function verifyPassword(email: string, password: string): Promise<Account> {
    const account = await repository.findAccountByEmail(email);
    const isMatch = await hasher.verifySecret(password, account?.passwordHash);
    assertCredentials(account && isMatch);
    return account;
  }

  async function verifyCredentials({ email, password, code }: LoginRequest): Promise<Account> {
    if (code === undefined) {
      assertCredentials(password);
      await rateLimitService.enforceLimit(PASSWORD_LOGIN_LIMIT, email);
      return verifyPassword(email, password);
    }

    const storedCode = await codeService.verifyCode(email, code);
    assertCredentials(storedCode);
    // Anyone can register any address, so a code alone discards the unconfirmed password.
    if (password === undefined) return redeemCode(storedCode);

    const { pendingPasswordHash } = storedCode;
    if (pendingPasswordHash && (await hasher.verifySecret(password, pendingPasswordHash))) {
      const account = await redeemCode(storedCode);
      await repository.replacePassword(account.id, pendingPasswordHash);
      return account;
    }
    await verifyPassword(email, password);
    return redeemCode(storedCode);
  }

  async function issueToken({ id: accountId, email }: Account): Promise<LoginResponse> {
    await repository.deleteTokensExpiredBefore(getNowMs());
    // The prefix names the account after all its rows have been deleted.
    const token = `${accountId}.${randomBytes(32).toString('base64url')}`;
    const expiresAt = getNowMs() + TOKEN_LIFETIME_MS;
    await repository.insertToken({ tokenHash: hash('sha256', token), accountId, expiresAt });
    return { token, accountId, email };
  }

  return {
    startRegistration: ({ email, password }) => codeService.sendCode(email, password),

    sendCode: (email) => codeService.sendCode(email),

    logIn: async (request) => issueToken(await verifyCredentials(request)),

    async resetPassword({ email, code, password }) {
      const storedCode = await codeService.verifyCode(email, code);
      assertCredentials(storedCode);
      const account = await redeemCode(storedCode);
      await repository.replacePassword(account.id, await hasher.hashSecret(password));
      return issueToken(account);
    },

    async verifyToken(token) {
      const tokenHash = hash('sha256', token);
      const account = await repository.findAccountByToken(tokenHash, getNowMs());
      if (account) return { accountId: account.id, email: account.email, tokenHash };

      const accountId = z.guid().safeParse(token.split('.')[0]).data;
      if (accountId && !(await repository.hasAccount(accountId))) throw createAccountDeletedError();
      const message = 'The bearer token is missing, expired or revoked';
      throw new HttpError(401, API_ERROR_CODES.unauthenticated, message);
    },

    logOut: ({ tokenHash }) => repository.deleteToken(tokenHash),

    async deleteAccount({ accountId, email }) {
      await repository.deleteCode(email);
      await rateLimitService.deleteCounters(email);
      await rateLimitService.deleteCounters(accountId);
      await repository.deleteAccount(accountId);
    },
  };
}
