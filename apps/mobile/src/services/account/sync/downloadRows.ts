import { CodedError } from '@luffline/core';
import {
  API_ERROR_CODES,
  pullResponseSchema,
  syncChangeSchema,
  syncChunkSchema,
} from '@luffline/protocol';
import { z } from 'zod';

import { SYNC_TIMEOUT_MS, type SyncRun } from './syncRun';

/** Each page is applied in one transaction, without yielding to the UI. */
const MAX_PAGE_ROW_COUNT = 25;

/** An invalid row, such as one from a later release, becomes null instead of failing its page. */
const pageSchema = pullResponseSchema.extend({
  changes: z.array(syncChangeSchema.nullable().catch(null)),
  chunks: z.array(syncChunkSchema.nullable().catch(null)),
});

/** A server that was restored from a backup reuses revisions, so the cursor may not reveal it. */
function assertServerHoldsChunks(
  { accountId, repositories }: SyncRun,
  totalChunkCount: number,
): void {
  const expectedChunkCount = repositories.sync.downloads.countSyncedChunks(accountId);
  if (totalChunkCount < expectedChunkCount) {
    throw new CodedError(
      API_ERROR_CODES.resyncRequired,
      `totalChunkCount must be at least ${expectedChunkCount}, received ${totalChunkCount}`,
    );
  }
}

/** Applies every page. Returns false when one must wait for the upload of a local edit. */
export async function downloadRows(run: SyncRun): Promise<boolean> {
  const { api, accountId, deviceId, ports, onProgress } = run;
  const { accounts, downloads } = run.repositories.sync;
  const startRevision = accounts.getAccount(accountId).cursor;
  onProgress({ phase: 'download', fraction: 0 });

  while (true) {
    const { cursor } = accounts.getAccount(accountId);
    const response = await api.sendRequest({
      method: 'GET',
      path: '/sync/pull',
      query: { since: cursor, deviceId, limit: MAX_PAGE_ROW_COUNT },
      timeoutMs: SYNC_TIMEOUT_MS,
      responseSchema: pageSchema,
    });
    const { changes, chunks, revision, latestRevision, totalChunkCount, hasMore } = response;
    const page = {
      changes: changes.filter((change) => change !== null),
      chunks: chunks.filter((chunk) => chunk !== null),
      invalidRowCount: [...changes, ...chunks].filter((row) => row === null).length,
      revision,
    };
    if (!downloads.applyPage(accountId, page, ports.clock.getTimeMs())) return false;
    if (!hasMore) {
      assertServerHoldsChunks(run, totalChunkCount);
      return true;
    }

    const fraction = (revision - startRevision) / (latestRevision - startRevision);
    onProgress({ phase: 'download', fraction });
  }
}
