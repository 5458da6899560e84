import { and, eq, gt, lt } from 'drizzle-orm';

import type { Database } from '../database/openDatabase';
import type { AuthRepository } from './authRepository';
import { accessTokens, accounts, deletedAccounts, knownNetworks, signInCodes } from './schema';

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
