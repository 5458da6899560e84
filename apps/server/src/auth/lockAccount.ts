import { eq } from 'drizzle-orm';

import type { Database } from '../database/openDatabase';
import { createAccountDeletedError } from '../http/HttpError';
import { accounts } from './schema';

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
