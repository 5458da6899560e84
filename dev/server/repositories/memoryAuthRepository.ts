import type { AuthRepository } from '@luffline/server/src/auth/authRepository';
import type { AccessToken, Account, SignInCode } from '@luffline/server/src/auth/schema';

import type { AccountMaps } from './accountMaps';

function deleteMatches<Value>(map: Map<string, Value>, isMatch: (value: Value) => boolean): void {
  for (const [key, value] of map) {
    if (isMatch(value)) map.delete(key);
  }
}

export function createMemoryAuthRepository(accountMaps: AccountMaps): AuthRepository {
  const accountsById = accountMaps.createMap<Account>();
  const tokensByHash = new Map<string, AccessToken>();
  const codesByEmail = new Map<string, SignInCode>();

  function findByEmail(email: string): Account | undefined {
    return [...accountsById.values()].find((account) => account.email === email);
  }

  return {
    findAccountByEmail: async (email) => findByEmail(email),

    hasAccount: async (accountId) => accountsById.has(accountId),

    async findOrCreateAccount(account) {
      const storedAccount = findByEmail(account.email) ?? account;
      accountsById.set(storedAccount.id, storedAccount);
      return storedAccount;
    },

    async replacePassword(accountId, passwordHash) {
      const account = accountsById.get(accountId);
      if (account) accountsById.set(accountId, { ...account, passwordHash });
      deleteMatches(tokensByHash, (token) => token.accountId === accountId);
    },

    async deleteAccount(accountId) {
      accountMaps.deleteAccount(accountId);
      deleteMatches(tokensByHash, (token) => token.accountId === accountId);
    },

    async insertToken(token) {
      tokensByHash.set(token.tokenHash, token);
    },

    async findAccountByToken(tokenHash, nowMs) {
      const token = tokensByHash.get(tokenHash);
      return token && token.expiresAt > nowMs ? accountsById.get(token.accountId) : undefined;
    },

    async deleteToken(tokenHash) {
      tokensByHash.delete(tokenHash);
    },

    async deleteTokensExpiredBefore(timeMs) {
      deleteMatches(tokensByHash, (token) => token.expiresAt < timeMs);
    },

    async saveCode(code) {
      const storedPasswordHash = codesByEmail.get(code.email)?.pendingPasswordHash ?? null;
      const pendingPasswordHash = code.pendingPasswordHash ?? storedPasswordHash;
      codesByEmail.set(code.email, { ...code, pendingPasswordHash });
    },

    async incrementCodeAttempts(email) {
      const code = codesByEmail.get(email);
      if (code) codesByEmail.set(email, { ...code, attemptCount: code.attemptCount + 1 });
      return codesByEmail.get(email);
    },

    async deleteCode(email, codeHash) {
      const isMatch = codeHash === undefined || codesByEmail.get(email)?.codeHash === codeHash;
      return isMatch && codesByEmail.delete(email);
    },

    async deleteCodesExpiredBefore(timeMs) {
      deleteMatches(codesByEmail, (code) => code.expiresAt < timeMs);
    },
  };
}
