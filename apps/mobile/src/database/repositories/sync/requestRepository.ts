import { and, eq } from 'drizzle-orm';

import { queuedRequests, type StoredRequest } from '../../schema';
import { isVisible } from '../../visibility';
import type { RepositoryContext } from '../context';

type RequestFailure = Pick<StoredRequest, 'status' | 'attemptCount' | 'error'>;

/** The requests of an account that is signed out are neither listed nor replaced. */
export interface RequestRepository {
  /** Oldest first. */
  listRequests(kind: string): StoredRequest[];
  /** Replaces the request that has the same `kind` and `key`. */
  insertRequest(request: Pick<StoredRequest, 'accountId' | 'kind' | 'key' | 'payload'>): void;
  saveFailure(requestId: number, failure: RequestFailure): void;
  deleteRequest(requestId: number): void;
  deleteRequestByKey(kind: string, key: string): void;
}

export function createRequestRepository({
  database,
  runTransaction,
}: RepositoryContext): RequestRepository {
  function deleteRequestByKey(kind: string, key: string): void {
    const hasKey = and(eq(queuedRequests.kind, kind), eq(queuedRequests.key, key));
    runTransaction(() =>
      database
        .delete(queuedRequests)
        .where(and(hasKey, isVisible(queuedRequests)))
        .run(),
    );
  }

  return {
    deleteRequestByKey,

    listRequests: (kind) =>
      database
        .select()
        .from(queuedRequests)
        .where(and(eq(queuedRequests.kind, kind), isVisible(queuedRequests)))
        .orderBy(queuedRequests.id)
        .all(),

    insertRequest: (request) =>
      runTransaction(() => {
        deleteRequestByKey(request.kind, request.key);
        database.insert(queuedRequests).values(request).run();
      }),

    saveFailure: (requestId, failure) =>
      runTransaction(() => {
        database.update(queuedRequests).set(failure).where(eq(queuedRequests.id, requestId)).run();
      }),

    deleteRequest: (requestId) =>
      runTransaction(() => {
        database.delete(queuedRequests).where(eq(queuedRequests.id, requestId)).run();
      }),
  };
}
