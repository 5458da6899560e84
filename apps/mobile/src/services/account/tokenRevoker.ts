import { API_ERROR_CODES } from '@luffline/protocol';

import { hasErrorCode } from '../api/apiErrors';
import type { RequestQueue } from '../api/requestQueue';
import type { ServiceContext } from '../context';

/** Queues the revocation of `token`, which is retried until the server has received it. */
export type RevokeToken = (accountId: string, token: string) => Promise<void>;

export function launchTokenRevoker(
  { ports: { ids, tokenStorage }, repositories }: Pick<ServiceContext, 'ports' | 'repositories'>,
  queue: RequestQueue,
): RevokeToken {
  // The queue is in SQLite, so it names the token by its key in the token storage.
  const requests = queue.registerHandler<{ accountId: string; storageKey: string }>({
    kind: 'revokeToken',
    access: 'public',
    async handleRequest({ accountId, storageKey }, api) {
      const token = await tokenStorage.getItem(storageKey);
      if (token === null) return;
      try {
        const headers = { Authorization: `Bearer ${token}` };
        await api.sendRequest({ method: 'POST', path: '/auth/logout', headers });
      } catch (error) {
        if (hasErrorCode(error, API_ERROR_CODES.accountDeleted)) {
          repositories.sync.ownership.releaseAccount(accountId);
        } else if (!hasErrorCode(error, API_ERROR_CODES.unauthenticated)) {
          throw error;
        }
      }
      await tokenStorage.removeItem(storageKey);
    },
  });

  return async (accountId, token) => {
    const storageKey = `revocation.${ids.createId()}`;
    await tokenStorage.setItem(storageKey, token);
    requests.enqueueRequest(storageKey, { accountId, storageKey });
  };
}
