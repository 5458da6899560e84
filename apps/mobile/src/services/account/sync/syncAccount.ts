import { API_ERROR_CODES } from '@luffline/protocol';

import { hasErrorCode } from '../../api/apiErrors';
import { downloadRows } from './downloadRows';
import type { SyncRun } from './syncRun';
import { readNextBatch } from './uploadBatch';
import { uploadRows } from './uploadRows';

const INITIAL_CURSOR = { cursor: 0, skippedRowCount: 0 };

/** The server has lost data, for example to a restored backup, so this phone sends all it has. */
function resetSyncState({ accountId, repositories }: SyncRun): void {
  const { accounts, uploads } = repositories.sync;
  repositories.runTransaction(() => {
    uploads.requeueAllRows(accountId);
    accounts.updateAccount(accountId, INITIAL_CURSOR);
  });
}

/** Makes the next sync attempt the rows that were rejected or skipped. */
export function requeueFailedRows({ accountId, repositories }: SyncRun): void {
  const { accounts, uploads } = repositories.sync;
  uploads.requeueRejectedRows(accountId);
  if (accounts.getAccount(accountId).skippedRowCount > 0) {
    accounts.updateAccount(accountId, INITIAL_CURSOR);
  }
}

/** Uploads and downloads until neither side has anything left. Every step is resumable. */
export async function syncAccount(run: SyncRun): Promise<void> {
  const { accountId, ports } = run;
  const { accounts, uploads } = run.repositories.sync;
  try {
    let isComplete: boolean;
    do {
      await uploadRows(run, readNextBatch);
      isComplete = await downloadRows(run);
    } while (uploads.countPendingRows(accountId) > 0);
    if (isComplete) accounts.updateAccount(accountId, { lastSyncedAt: ports.clock.getTimeMs() });
  } catch (error) {
    if (run.hasResynced || !hasErrorCode(error, API_ERROR_CODES.resyncRequired)) throw error;
    resetSyncState(run);
    await syncAccount({ ...run, hasResynced: true });
  }
}
