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
  const deletedAccountIds = new Set<string>();
  const tokensByHash = new Map<string, AccessToken>();
  const networkIdsByAccountId = accountMaps.createMap<Set<string>>();
  const codesByKey = new Map<string, SignInCode>();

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
      deletedAccountIds.add(accountId);
      deleteMatches(tokensByHash, (token) => token.accountId === accountId);
    },

    isAccountDeleted: async (accountId) => deletedAccountIds.has(accountId),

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

    async saveKnownNetwork(accountId, networkId) {
      const networkIds = networkIdsByAccountId.get(accountId) ?? new Set<string>();
      networkIdsByAccountId.set(accountId, networkIds.add(networkId));
    },

    async isKnownNetwork(email, networkId) {
      const account = findByEmail(email);
      return Boolean(account && networkIdsByAccountId.get(account.id)?.has(networkId));
    },

    async saveCode(code) {
      const key = `${code.email} ${code.networkId}`;
      const storedPasswordHash = codesByKey.get(key)?.pendingPasswordHash ?? null;
      const pendingPasswordHash = code.pendingPasswordHash ?? storedPasswordHash;
      codesByKey.set(key, { ...code, pendingPasswordHash });
    },

    async listValidCodes(email, nowMs) {
      return [...codesByKey.values()]
        .filter((code) => code.email === email && code.expiresAt > nowMs)
        .sort((first, second) => first.expiresAt - second.expiresAt);
    },

    async deleteCode(email, codeHash) {
      const previousSize = codesByKey.size;
      deleteMatches(
        codesByKey,
        (code) => code.email === email && (codeHash === undefined || code.codeHash === codeHash),
      );
      return codesByKey.size < previousSize;
    },

    async deleteCodesExpiredBefore(timeMs) {
      deleteMatches(codesByKey, (code) => code.expiresAt < timeMs);
    },
  };
}
