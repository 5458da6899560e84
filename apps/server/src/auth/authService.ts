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

import {
  createAccountDeletedError,
  createInvalidCredentialsError,
  HttpError,
} from '../http/HttpError';
import type { Mailer } from '../mail/mailer';
import type { RateLimit, RateLimitService } from '../rateLimit/rateLimitService';
import type { AuthRepository } from './authRepository';
import { createEmailLimiter, type Requester } from './emailLimiter';
import { createHashQueue } from './hashQueue';
import type { Account, SignInCode } from './schema';
import type { SecretHasher } from './secretHasher';
import { createSignInCodeService, type CodePurpose } from './signInCodeService';

const TOKEN_LIFETIME_MS = 365 * DAY_MS;
const WRONG_PASSWORD_LIMITS: RateLimit[] = [
  { name: 'password', maxCount: 10, windowS: 15 * 60 },
  { name: 'password-daily', maxCount: 50, windowS: 24 * 3600 },
];

/** The signed-in sender of a request. */
export interface Caller {
  accountId: string;
  email: string;
  tokenHash: string;
}

export interface AuthService {
  startRegistration(request: RegisterRequest & Requester): Promise<void>;
  sendCode(requester: Requester, purpose: CodePurpose): Promise<void>;
  logIn(request: LoginRequest & Requester): Promise<LoginResponse>;
  resetPassword(request: PasswordResetRequest & Requester): Promise<LoginResponse>;
  /** Throws a 401, whose code distinguishes a deleted account from an invalid token. */
  verifyToken(token: string): Promise<Caller>;
  logOut(caller: Caller): Promise<void>;
  deleteAccount(caller: Caller): Promise<void>;
  /** Returns whether the address had an account. */
  deleteAccountByCode(requester: Requester, code: string): Promise<boolean>;
  isAccountDeleted(accountId: string): Promise<boolean>;
}

interface AuthDependencies {
  repository: AuthRepository;
  hasher: SecretHasher;
  mailer: Mailer;
  rateLimitService: RateLimitService;
  getTimeMs(): number;
}

/** An account whose credentials have been verified. */
type Identity = Omit<LoginResponse, 'token'>;

export function createAuthService(dependencies: AuthDependencies): AuthService {
  const { repository, rateLimitService, getTimeMs } = dependencies;
  const hashQueue = createHashQueue(dependencies.hasher);
  const emailLimiter = createEmailLimiter(repository, rateLimitService);
  const codeService = createSignInCodeService({ ...dependencies, hashQueue, emailLimiter });

  /** Deletes a verified code. Of several concurrent calls, only one succeeds. */
  async function consumeCode({ email, codeHash }: SignInCode): Promise<void> {
    if (!(await repository.deleteCode(email, codeHash))) throw createInvalidCredentialsError();
  }

  /** Consumes a verified code, and creates the account if the address has none. */
  async function redeemCode(storedCode: SignInCode): Promise<Identity> {
    await consumeCode(storedCode);
    const { email } = storedCode;
    const newAccount = { id: randomUUID(), email, passwordHash: null, createdAt: getTimeMs() };
    const { id } = await repository.findOrCreateAccount(newAccount);
    return { accountId: id, email, isNewAccount: id === newAccount.id };
  }

  async function verifyPassword(requester: Requester, password: string): Promise<Account> {
    const attempt = await emailLimiter.startAttempt(WRONG_PASSWORD_LIMITS, requester);
    const account = await repository.findAccountByEmail(requester.email);
    const hasher = hashQueue.getHasher(requester.networkId);
    const isMatch = await hasher.verifySecret(password, account?.passwordHash);
    if (!account || !isMatch) throw createInvalidCredentialsError();
    await attempt.refund();
    return account;
  }

  async function verifyCredentials({
    password,
    code,
    ...requester
  }: LoginRequest & Requester): Promise<Identity> {
    if (code === undefined) {
      if (password === undefined) throw createInvalidCredentialsError();
      const { id, email } = await verifyPassword(requester, password);
      return { accountId: id, email, isNewAccount: false };
    }

    const storedCode = await codeService.verifyCode(requester, code);
    // Anyone can register any address, so a code alone discards the unconfirmed password.
    if (password === undefined) return redeemCode(storedCode);

    const { pendingPasswordHash } = storedCode;
    const hasher = hashQueue.getHasher(requester.networkId);
    if (pendingPasswordHash && (await hasher.verifySecret(password, pendingPasswordHash))) {
      const identity = await redeemCode(storedCode);
      await repository.replacePassword(identity.accountId, pendingPasswordHash);
      return identity;
    }
    await verifyPassword(requester, password);
    return redeemCode(storedCode);
  }

  async function issueToken(identity: Identity, networkId: string): Promise<LoginResponse> {
    const { accountId } = identity;
    await repository.deleteTokensExpiredBefore(getTimeMs());
    await repository.saveKnownNetwork(accountId, networkId);
    // The prefix names the account after all its rows have been deleted.
    const token = `${accountId}.${randomBytes(32).toString('base64url')}`;
    const expiresAt = getTimeMs() + TOKEN_LIFETIME_MS;
    await repository.insertToken({ tokenHash: hash('sha256', token), accountId, expiresAt });
    return { token, ...identity };
  }

  async function deleteAccount({ accountId, email }: Omit<Caller, 'tokenHash'>): Promise<void> {
    await repository.deleteCode(email);
    await rateLimitService.deleteCounters(email);
    await rateLimitService.deleteCounters(accountId);
    await repository.deleteAccount(accountId);
  }

  return {
    startRegistration: ({ password, ...requester }) =>
      codeService.sendCode(requester, 'signIn', password),

    sendCode: (requester, purpose) => codeService.sendCode(requester, purpose),

    logIn: async (request) => issueToken(await verifyCredentials(request), request.networkId),

    async resetPassword({ code, password, ...requester }) {
      const storedCode = await codeService.verifyCode(requester, code);
      const passwordHash = await hashQueue.getHasher(requester.networkId).hashSecret(password);
      const identity = await redeemCode(storedCode);
      await repository.replacePassword(identity.accountId, passwordHash);
      return issueToken(identity, requester.networkId);
    },

    async verifyToken(token) {
      const tokenHash = hash('sha256', token);
      const account = await repository.findAccountByToken(tokenHash, getTimeMs());
      if (account) return { accountId: account.id, email: account.email, tokenHash };

      const accountId = z.guid().safeParse(token.split('.')[0]).data;
      if (accountId && (await repository.isAccountDeleted(accountId)))
        throw createAccountDeletedError();
      const message = 'The bearer token is missing, expired or revoked';
      throw new HttpError(401, API_ERROR_CODES.unauthenticated, message);
    },

    logOut: ({ tokenHash }) => repository.deleteToken(tokenHash),

    deleteAccount,

    isAccountDeleted: (accountId) => repository.isAccountDeleted(accountId),

    async deleteAccountByCode(requester, code) {
      await consumeCode(await codeService.verifyCode(requester, code));
      const account = await repository.findAccountByEmail(requester.email);
      if (account) await deleteAccount({ accountId: account.id, email: account.email });
      return account !== undefined;
    },
  };
}
