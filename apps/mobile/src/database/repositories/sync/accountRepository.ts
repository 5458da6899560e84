import { eq } from 'drizzle-orm';

import { accounts, type Account } from '../../schema';
import type { RepositoryContext } from '../context';

export interface AccountRepository {
  /** Throws for an unknown `accountId`. */
  getAccount(accountId: string): Account;
  findSignedInAccount(): Account | null;
  findAccountByEmail(email: string): Account | null;
  /** Signs any other account out. `deviceId` applies only to an account that is new here. */
  saveSignIn(account: Pick<Account, 'id' | 'email' | 'deviceId'>): void;
  updateAccount(accountId: string, changes: Partial<Omit<Account, 'id'>>): void;
}

export function createAccountRepository({
  database,
  runTransaction,
}: RepositoryContext): AccountRepository {
  return {
    getAccount(accountId) {
      const account = database.select().from(accounts).where(eq(accounts.id, accountId)).get();
      if (!account) throw new Error('accountId must name a stored account');
      return account;
    },

    findSignedInAccount: () =>
      database.select().from(accounts).where(eq(accounts.isSignedIn, true)).get() ?? null,

    findAccountByEmail: (email) =>
      database.select().from(accounts).where(eq(accounts.email, email)).get() ?? null,

    saveSignIn: ({ id, email, deviceId }) =>
      runTransaction(() => {
        database.update(accounts).set({ isSignedIn: false }).run();
        database
          .insert(accounts)
          .values({ id, email, deviceId, isSignedIn: true })
          .onConflictDoUpdate({ target: accounts.id, set: { email, isSignedIn: true } })
          .run();
      }),

    updateAccount: (accountId, changes) =>
      runTransaction(() => {
        database.update(accounts).set(changes).where(eq(accounts.id, accountId)).run();
      }),
  };
}
