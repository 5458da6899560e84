import { randomUUID } from 'node:crypto';

import type { Repositories } from '@luffline/server/src/database/repositories';

/** Returns repositories that other tests share, so each test uses its own accounts and ids. */
export type GetRepositories = () => Repositories;

export function insertAccount({ auth }: Repositories) {
  const id = randomUUID();
  const email = `${id}@luffline.test`;
  return auth.findOrCreateAccount({ id, email, passwordHash: 'hash', createdAt: 1000 });
}
