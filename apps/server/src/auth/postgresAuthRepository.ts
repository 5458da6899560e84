import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Database } from '../database/openDatabase';
import type { AuthRepository } from './authRepository';
import { accessTokens, accounts, signInCodes } from './schema';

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
      await database.delete(accounts).where(eq(accounts.id, accountId));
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

    async saveCode(code) {
      await database
        .insert(signInCodes)
        .values(code)
        .onConflictDoUpdate({
          target: signInCodes.email,
          set: { ...code, pendingPasswordHash: code.pendingPasswordHash ?? undefined },
        });
    },

    async incrementCodeAttempts(email) {
      const [code] = await database
        .update(signInCodes)
        .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
        .where(eq(signInCodes.email, email))
        .returning();
      return code;
    },

    async deleteCode(email, codeHash) {
      const hasCodeHash = codeHash === undefined ? undefined : eq(signInCodes.codeHash, codeHash);
      const { rowCount } = await database
        .delete(signInCodes)
        .where(and(eq(signInCodes.email, email), hasCodeHash));
      return rowCount === 1;
    },

    async deleteCodesExpiredBefore(timeMs) {
      await database.delete(signInCodes).where(lt(signInCodes.expiresAt, timeMs));
    },
  };
}
