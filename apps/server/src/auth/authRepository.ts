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
  /** Returns whether `deleteAccount` was called with `accountId`, which must be a UUID. */
  isAccountDeleted(accountId: string): Promise<boolean>;

  insertToken(token: AccessToken): Promise<void>;
  /** Ignores an expired token. */
  findAccountByToken(tokenHash: string, nowMs: number): Promise<Account | undefined>;
  deleteToken(tokenHash: string): Promise<void>;
  deleteTokensExpiredBefore(timeMs: number): Promise<void>;

  saveKnownNetwork(accountId: string, networkId: string): Promise<void>;
  isKnownNetwork(email: string, networkId: string): Promise<boolean>;

  /** Upserts by address and network. A null `pendingPasswordHash` keeps the stored one. */
  saveCode(code: SignInCode): Promise<void>;
  /** Returns the address's unexpired codes, oldest first. */
  listValidCodes(email: string, nowMs: number): Promise<SignInCode[]>;
  /** Returns whether this call deleted a code. Without `codeHash`, every code matches. */
  deleteCode(email: string, codeHash?: string): Promise<boolean>;
  deleteCodesExpiredBefore(timeMs: number): Promise<void>;
}
