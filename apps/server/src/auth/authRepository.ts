import { and, eq, gt, lt } from 'drizzle-orm';

import type { Database } from '../database/openDatabase';
import { createAccountDeletedError } from '../http/HttpError';
import {
  accessTokens,
  accounts,
  deletedAccounts,
  knownNetworks,
  signInCodes,
  type AccessToken,
  type Account,
  type SignInCode,
} from './schema';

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

export function createPostgresAuthRepository(database: Database): AuthRepository {
  return {
    async findAccountByEmail(email) {
      const [account] = await database.select().from(accounts).where(eq(accounts.email, email));
      return account;
    },

    async hasAccount(accountId) {
      return (await database.$count(accounts, eq(accounts.id, accountId))) > 0;
    },

    async findOrCreateAccount(account) {
      // The update changes nothing. It makes the statement return the existing row.
      const [storedAccount] = await database
        .insert(accounts)
        .values(account)
        .onConflictDoUpdate({ target: accounts.email, set: { email: account.email } })
        .returning();
      return storedAccount;
    },

    async replacePassword(accountId, passwordHash) {
      await database.transaction(async (transaction) => {
        await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId));
        await transaction.delete(accessTokens).where(eq(accessTokens.accountId, accountId));
      });
    },

    async deleteAccount(accountId) {
      await database.transaction(async (transaction) => {
        await transaction.delete(accounts).where(eq(accounts.id, accountId));
        await transaction.insert(deletedAccounts).values({ id: accountId }).onConflictDoNothing();
      });
    },

    async isAccountDeleted(accountId) {
      return (await database.$count(deletedAccounts, eq(deletedAccounts.id, accountId))) > 0;
    },

    async insertToken(token) {
      await database.insert(accessTokens).values(token);
    },

    async findAccountByToken(tokenHash, nowMs) {
      const [row] = await database
        .select({ account: accounts })
        .from(accessTokens)
        .innerJoin(accounts, eq(accounts.id, accessTokens.accountId))
        .where(and(eq(accessTokens.tokenHash, tokenHash), gt(accessTokens.expiresAt, nowMs)));
      return row?.account;
    },

    async deleteToken(tokenHash) {
      await database.delete(accessTokens).where(eq(accessTokens.tokenHash, tokenHash));
    },

    async deleteTokensExpiredBefore(timeMs) {
      await database.delete(accessTokens).where(lt(accessTokens.expiresAt, timeMs));
    },

    async saveKnownNetwork(accountId, networkId) {
      await database.insert(knownNetworks).values({ accountId, networkId }).onConflictDoNothing();
    },

    async isKnownNetwork(email, networkId) {
      const rows = await database
        .select({ id: accounts.id })
        .from(knownNetworks)
        .innerJoin(accounts, eq(accounts.id, knownNetworks.accountId))
        .where(and(eq(accounts.email, email), eq(knownNetworks.networkId, networkId)));
      return rows.length > 0;
    },

    async saveCode(code) {
      await database
        .insert(signInCodes)
        .values(code)
        .onConflictDoUpdate({
          target: [signInCodes.email, signInCodes.networkId],
          set: { ...code, pendingPasswordHash: code.pendingPasswordHash ?? undefined },
        });
    },

    async listValidCodes(email, nowMs) {
      return database
        .select()
        .from(signInCodes)
        .where(and(eq(signInCodes.email, email), gt(signInCodes.expiresAt, nowMs)))
        .orderBy(signInCodes.expiresAt);
    },

    async deleteCode(email, codeHash) {
      const hasCodeHash = codeHash === undefined ? undefined : eq(signInCodes.codeHash, codeHash);
      const { rowCount } = await database
        .delete(signInCodes)
        .where(and(eq(signInCodes.email, email), hasCodeHash));
      return Boolean(rowCount);
    },

    async deleteCodesExpiredBefore(timeMs) {
      await database.delete(signInCodes).where(lt(signInCodes.expiresAt, timeMs));
    },
  };
}

/** Takes the account's row lock, which is held until `transaction` ends. */
export async function lockAccount(
  transaction: Pick<Database, 'select'>,
  accountId: string,
): Promise<void> {
  const [account] = await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  // The account can be deleted while a request waits for its lock.
  if (!account) throw createAccountDeletedError();
}
