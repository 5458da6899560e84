import { CodedError } from '@luffline/core';
import { eq } from 'drizzle-orm';

import type { Clock } from '@/ports/clock';

import { saveKnownTime } from '../../latestKnownTime';
import { accounts, type Account } from '../../schema';
import { findSignedInAccount } from '../../visibility';
import type { RepositoryContext } from '../context';
import { correctEditTimes } from './correctEditTimes';

export interface AccountRepository {
  /** Throws once the account has been deleted. */
  getAccount(accountId: string): Account;
  findSignedInAccount(): Account | null;
  findAccountByEmail(email: string): Account | null;
  /** Signs any other account out. */
  saveSignIn(account: Pick<Account, 'id' | 'email'>): void;
  updateAccount(accountId: string, changes: Partial<Omit<Account, 'id'>>): void;
  /** Stores the offset of the server's clock, and corrects the times of pending edits by it. */
  saveServerTime(accountId: string, serverTime: number, clock: Clock): void;
}

export function createAccountRepository({
  database,
  runTransaction,
}: RepositoryContext): AccountRepository {
  function getAccount(accountId: string): Account {
    const account = database.select().from(accounts).where(eq(accounts.id, accountId)).get();
    if (!account) throw new CodedError('api.errors.signedOut', 'accountId names no stored account');
    return account;
  }

  return {
    getAccount,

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

    saveServerTime: (accountId, serverTime, clock) =>
      runTransaction(() => {
        const measurement = {
          clockOffsetMs: serverTime - clock.getTimeMs(),
          clockMeasuredAt: serverTime,
        };
        correctEditTimes(database, getAccount(accountId), measurement, clock.getBootTimeMs());
        saveKnownTime(database, serverTime);
        database.update(accounts).set(measurement).where(eq(accounts.id, accountId)).run();
      }),
  };
}
