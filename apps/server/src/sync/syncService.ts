import { randomUUID } from 'node:crypto';

import {
  API_ERROR_CODES,
  sortChangesByDependency,
  type DeleteSessionQuery,
  type PullQuery,
  type PullResponse,
  type PushRequest,
  type SyncChange,
} from '@luffline/protocol';

import { createResyncError, HttpError } from '../http/HttpError';
import { mergeRows } from './mergeRows';
import { readPage } from './readPage';
import { convertChangeToRow, convertChunkToRow, createRowKey, NO_DEVICE_ID } from './rowMapping';
import type { SyncReader, SyncRepository, SyncWriter } from './syncRepository';

/** About 18,000 hours of track at one point a second. */
const STORAGE_QUOTA_GB = 2;
/** Added to the payload size of each row, so that the quota also bounds the number of rows. */
const ROW_OVERHEAD_BYTES = 2000;

export interface SyncService {
  pushChanges(accountId: string, request: PushRequest): Promise<void>;
  pullChanges(accountId: string, query: PullQuery): Promise<PullResponse>;
  /** Has no effect on a session that has been restored more than `query.restoreCount` times. */
  deleteSession(accountId: string, sessionId: string, query: DeleteSessionQuery): Promise<void>;
}

/** Writes are sequential, so a database that holds a checkpoint holds every earlier write. */
async function assertKnownCheckpoint(reader: SyncReader, checkpoint?: string): Promise<void> {
  if (checkpoint !== undefined && !(await reader.hasCheckpoint(checkpoint))) {
    throw createResyncError(`checkpoint ${checkpoint} is unknown`);
  }
}

async function isOverQuota(reader: SyncReader): Promise<boolean> {
  const { rowCount, byteCount } = await reader.measureRows();
  return byteCount + rowCount * ROW_OVERHEAD_BYTES > STORAGE_QUOTA_GB * 1e9;
}

async function assertWithinQuota(reader: SyncReader): Promise<void> {
  if (await isOverQuota(reader)) {
    const message = `The push would exceed the storage quota of ${STORAGE_QUOTA_GB} GB`;
    throw new HttpError(409, API_ERROR_CODES.quotaExceeded, message, { quotaGb: STORAGE_QUOTA_GB });
  }
}

export function createSyncService(
  repository: SyncRepository,
  getTimeMs: () => number,
): SyncService {
  function writeWithCheckpoint(
    accountId: string,
    { checkpoint, nextCheckpoint }: Pick<PushRequest, 'checkpoint' | 'nextCheckpoint'>,
    write: (writer: SyncWriter) => Promise<unknown>,
  ): Promise<void> {
    return repository.writeAccount(accountId, async (writer) => {
      await assertKnownCheckpoint(writer, checkpoint);
      await write(writer);
      // A repeated request is another write, so it cannot reuse the name of the first.
      const isUnused = nextCheckpoint && !(await writer.hasCheckpoint(nextCheckpoint));
      await writer.appendCheckpoint(isUnused ? nextCheckpoint : randomUUID());
    });
  }

  return {
    pushChanges(accountId, request) {
      const { deviceId, changes, chunks } = request;
      const nowMs = getTimeMs();
      const rows = [
        ...sortChangesByDependency(changes).map((change) => convertChangeToRow(change, deviceId)),
        ...chunks.map((chunk) => convertChunkToRow(chunk, deviceId, nowMs)),
      ];
      return writeWithCheckpoint(accountId, request, async (writer) => {
        const { addedByteCount } = await mergeRows(writer, rows, nowMs);
        if (addedByteCount > 0) await assertWithinQuota(writer);
      });
    },

    pullChanges(accountId, query) {
      return repository.readAccount(accountId, async (reader) => {
        await assertKnownCheckpoint(reader, query.checkpoint);
        return readPage(reader, query, getTimeMs());
      });
    },

    deleteSession(accountId, sessionId, query) {
      return writeWithCheckpoint(accountId, query, async (writer) => {
        const [stored] = await writer.findRows([createRowKey('session', sessionId)]);
        // The tombstone of an unknown session is one more row.
        if (!stored && (await isOverQuota(writer))) return;
        const nowMs = getTimeMs();
        const tombstone: SyncChange = {
          entityType: 'session',
          entityId: sessionId,
          updatedAt: nowMs,
          restoreCount: query.restoreCount ?? stored?.restoreCount ?? 0,
          payload: null,
        };
        await mergeRows(writer, [convertChangeToRow(tombstone, NO_DEVICE_ID)], nowMs);
      });
    },
  };
}
