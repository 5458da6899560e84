import type { AccessToken, Account, SignInCode } from './schema';

export interface AuthRepository {
  findAccountByEmail(email: string): Promise<Account | undefined>;
  /** `accountId` must be a UUID. */
  hasAccount(accountId: string): Promise<boolean>;
  /** Inserts `account` unless its email is taken, and returns the account with that email. */
  findOrCreateAccount(account: Account): Promise<Account>;
  /** Also deletes the account's tokens. */
  replacePassword(accountId: string, passwordHash: string): Promise<void>;
  /** Also deletes the rows that the account owns in every other repository. */
  deleteAccount(accountId: string): Promise<void>;

  insertToken(token: AccessToken): Promise<void>;
  /** Ignores an expired token. */
  findAccountByToken(tokenHash: string, nowMs: number): Promise<Account | undefined>;
  deleteToken(tokenHash: string): Promise<void>;
  deleteTokensExpiredBefore(timeMs: number): Promise<void>;

  /** Replaces the address's code. A null `pendingPasswordHash` keeps the stored one. */
  saveCode(code: SignInCode): Promise<void>;
  /** Increments `attemptCount` atomically and returns the updated row. */
  incrementCodeAttempts(email: string): Promise<SignInCode | undefined>;
  /** Returns whether this call deleted the code. Without `codeHash`, any code matches. */
  deleteCode(email: string, codeHash?: string): Promise<boolean>;
  deleteCodesExpiredBefore(timeMs: number): Promise<void>;
}
