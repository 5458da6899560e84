import { CodedError } from '@luffline/core';
import { eq } from 'drizzle-orm';

import { accounts, type Account } from '../../schema';
import { findSignedInAccount } from '../../visibility';
import type { RepositoryContext } from '../context';

export interface AccountRepository {
  /** Throws once the account has been deleted. */
  getAccount(accountId: string): Account;
  findSignedInAccount(): Account | null;
  findAccountByEmail(email: string): Account | null;
  /** Signs any other account out. */
  saveSignIn(account: Pick<Account, 'id' | 'email'>): void;
  updateAccount(accountId: string, changes: Partial<Omit<Account, 'id'>>): void;
}

export function createAccountRepository({
  database,
  runTransaction,
}: RepositoryContext): AccountRepository {
  return {
    getAccount(accountId) {
      const account = database.select().from(accounts).where(eq(accounts.id, accountId)).get();
      if (!account) {
        throw new CodedError('api.errors.signedOut', 'accountId names no stored account');
      }
      return account;
    },

    findSignedInAccount: () => findSignedInAccount(database),

    findAccountByEmail: (email) =>
      database.select().from(accounts).where(eq(accounts.email, email)).get() ?? null,

    saveSignIn: ({ id, email }) =>
      runTransaction(() => {
        database.update(accounts).set({ isSignedIn: false }).run();
        database
          .insert(accounts)
          .values({ id, email, isSignedIn: true })
          .onConflictDoUpdate({ target: accounts.id, set: { email, isSignedIn: true } })
          .run();
      }),

    updateAccount: (accountId, changes) =>
      runTransaction(() => {
        database.update(accounts).set(changes).where(eq(accounts.id, accountId)).run();
      }),
  };
}
