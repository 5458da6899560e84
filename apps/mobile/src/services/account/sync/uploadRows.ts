import { API_ERROR_CODES } from '@luffline/protocol';

import { hasErrorCode } from '../../api/apiErrors';
import type { SyncRun } from './syncRun';
import type { UploadBatch } from './uploadBatch';

/** Each batch is read from SQLite without yielding to the UI. */
const MAX_BATCH_ROW_COUNT = 50;

type BatchReader = (run: SyncRun, maxRowCount: number) => UploadBatch | null;

/** Returns whether the rows themselves caused `error`, so that sending them again cannot help. */
function isRejection(error: unknown, { hasResynced }: SyncRun): boolean {
  if (hasErrorCode(error, API_ERROR_CODES.resyncRequired)) return hasResynced;
  return hasErrorCode(error, API_ERROR_CODES.invalidRequest, API_ERROR_CODES.payloadTooLarge);
}

/**
 * Sends batches until `readBatch` returns null. A rejected batch is halved until the invalid row
 * is alone, and only that row is marked as rejected.
 */
export async function uploadRows(run: SyncRun, readBatch: BatchReader): Promise<void> {
  const { accountId, ports, repositories, onProgress } = run;
  const totalRowCount = repositories.sync.uploads.countPendingRows(accountId);
  let sentRowCount = 0;
  let maxRowCount = MAX_BATCH_ROW_COUNT;

  for (let batch = readBatch(run, maxRowCount); batch; batch = readBatch(run, maxRowCount)) {
    onProgress({ phase: 'upload', fraction: Math.min(1, sentRowCount / totalRowCount) });
    try {
      await batch.sendRows();
      batch.saveResult('synced');
      sentRowCount += batch.rowCount;
      maxRowCount = Math.min(2 * maxRowCount, MAX_BATCH_ROW_COUNT);
    } catch (error) {
      if (!isRejection(error, run)) throw error;
      if (batch.rowCount === 1) {
        ports.crashReporter.reportError(error, 'uploadRow');
        batch.saveResult('rejected');
      }
      maxRowCount = Math.ceil(batch.rowCount / 2);
    }
    await ports.clock.yieldToUi();
  }
}
