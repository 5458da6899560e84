import { pullResponseSchema, syncChangeSchema, syncChunkSchema } from '@luffline/protocol';
import { z } from 'zod';

import { SYNC_TIMEOUT_MS, type SyncRun } from './syncRun';

/** Each page is applied in one transaction, without yielding to the UI. */
const MAX_PAGE_ROW_COUNT = 25;

/** An invalid row, such as one from a later release, becomes null instead of failing its page. */
const pageSchema = pullResponseSchema.extend({
  changes: z.array(syncChangeSchema.nullable().catch(null)),
  chunks: z.array(syncChunkSchema.nullable().catch(null)),
});

/** Returns the rows after the account's cursor, and measures the server's clock. */
export async function fetchPage(
  { api, accountId, deviceId, ports, repositories }: SyncRun,
  maxRowCount: number,
): Promise<z.infer<typeof pageSchema>> {
  const { accounts } = repositories.sync;
  const { cursor, checkpoint } = accounts.getAccount(accountId);
  const page = await api.sendRequest({
    method: 'GET',
    path: '/sync/pull',
    query: { since: cursor, deviceId, limit: maxRowCount, ...(checkpoint && { checkpoint }) },
    timeoutMs: SYNC_TIMEOUT_MS,
    responseSchema: pageSchema,
  });
  accounts.saveServerTime(accountId, page.serverTime, ports.clock);
  return page;
}

/** Applies every page. Returns false when one must wait for the upload of a local edit. */
export async function downloadRows(run: SyncRun): Promise<boolean> {
  const { accountId, ports, repositories, onProgress } = run;
  const { accounts, downloads, duplicates } = repositories.sync;
  const startRevision = accounts.getAccount(accountId).cursor;
  onProgress({ phase: 'download', fraction: 0 });

  while (true) {
    const response = await fetchPage(run, MAX_PAGE_ROW_COUNT);
    const { changes, chunks, revision, latestRevision, hasMore } = response;
    const page = {
      ...response,
      changes: changes.filter((change) => change !== null),
      chunks: chunks.filter((chunk) => chunk !== null),
      invalidRowCount: [...changes, ...chunks].filter((row) => row === null).length,
    };
    if (!downloads.applyPage(accountId, page, ports.clock.getTimeMs())) return false;
    if (!hasMore) {
      if (revision > startRevision) duplicates.mergeDuplicates(accountId);
      return true;
    }

    const fraction = (revision - startRevision) / (latestRevision - startRevision);
    onProgress({ phase: 'download', fraction });
  }
}
