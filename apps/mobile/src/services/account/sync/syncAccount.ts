import { API_ERROR_CODES } from '@luffline/protocol';

import { hasErrorCode } from '../../api/apiErrors';
import { downloadRows, fetchPage } from './downloadRows';
import type { SyncRun } from './syncRun';
import { readDeletionBatch, readNextBatch } from './uploadBatch';
import { uploadRows } from './uploadRows';

const INITIAL_CURSOR = { cursor: 0, skippedRowCount: 0 };

/** Resets the record of what the server stores, so that this phone sends and fetches everything. */
function resetSyncState({ accountId, repositories }: SyncRun): void {
  const { accounts, uploads } = repositories.sync;
  repositories.runTransaction(() => {
    uploads.requeueAllRows(accountId);
    accounts.updateAccount(accountId, { ...INITIAL_CURSOR, checkpoint: null, lastSyncedAt: null });
  });
}

/** Runs `sendRequests`. If the server has lost data, resets the sync state before it throws. */
async function detectServerLoss(run: SyncRun, sendRequests: () => Promise<unknown>): Promise<void> {
  // Without a checkpoint, the server cannot confirm any earlier upload.
  const { checkpoint } = run.repositories.sync.accounts.getAccount(run.accountId);
  if (checkpoint === null) resetSyncState(run);
  try {
    await sendRequests();
  } catch (error) {
    if (hasErrorCode(error, API_ERROR_CODES.resyncRequired)) resetSyncState(run);
    throw error;
  }
}

/** Runs `transfer`, and once more if the server has lost data, as to a restored backup. */
async function runWithResync(
  run: SyncRun,
  transfer: (run: SyncRun) => Promise<void>,
): Promise<void> {
  try {
    await detectServerLoss(run, () => transfer(run));
  } catch (error) {
    if (!hasErrorCode(error, API_ERROR_CODES.resyncRequired)) throw error;
    await transfer({ ...run, hasResynced: true });
  }
}

async function exchangeRows(run: SyncRun): Promise<void> {
  const { accountId, ports } = run;
  const { accounts, uploads } = run.repositories.sync;
  // A pull corrects the times of edits that followed a change of the phone's clock.
  if (uploads.countUncheckedChanges(accountId) > 0) await fetchPage(run, 1);

  let isComplete: boolean;
  do {
    await uploadRows(run, readNextBatch).catch(async (error: unknown) => {
      // A full account still receives the changes of its other phones.
      if (hasErrorCode(error, API_ERROR_CODES.quotaExceeded)) await downloadRows(run);
      throw error;
    });
    isComplete = await downloadRows(run);
  } while (uploads.countPendingRows(accountId) > 0);
  if (isComplete) accounts.updateAccount(accountId, { lastSyncedAt: ports.clock.getTimeMs() });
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
export function syncAccount(run: SyncRun): Promise<void> {
  return runWithResync(run, exchangeRows);
}

/** The part of sync that needs no Pro. */
export function uploadSessionDeletions(run: SyncRun): Promise<void> {
  return runWithResync(run, (attempt) => uploadRows(attempt, readDeletionBatch));
}

/** Returns whether the server has no row after the cursor. Rejects if it lacks the checkpoint. */
export async function isServerUnchanged(run: SyncRun): Promise<boolean> {
  const { latestRevision } = await fetchPage(run, 1);
  return latestRevision === run.repositories.sync.accounts.getAccount(run.accountId).cursor;
}

/** Resolves only if the server now holds everything that this phone has marked as synced. */
export function confirmSyncedData(run: SyncRun): Promise<void> {
  return detectServerLoss(run, () => fetchPage(run, 1));
}
