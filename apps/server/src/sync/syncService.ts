import {
  sortChangesByDependency,
  type PullQuery,
  type PullResponse,
  type PushRequest,
  type SyncChange,
} from '@luffline/protocol';

import { mergeRows } from './mergeRows';
import { readPage } from './readPage';
import { convertChangeToRow, convertChunkToRow, createRowKey, NO_DEVICE_ID } from './rowMapping';
import type { SyncRepository } from './syncRepository';

export interface SyncService {
  pushChanges(accountId: string, request: PushRequest): Promise<void>;
  pullChanges(accountId: string, query: PullQuery): Promise<PullResponse>;
  /** Has no effect on a session that has been restored more than `restoreCount` times. */
  deleteSession(accountId: string, sessionId: string, restoreCount?: number): Promise<void>;
}

export function createSyncService(repository: SyncRepository, getNowMs: () => number): SyncService {
  return {
    pushChanges(accountId, { deviceId, changes, chunks }) {
      const origin = { deviceId, nowMs: getNowMs() };
      const rows = [
        ...sortChangesByDependency(changes).map((change) => convertChangeToRow(change, origin)),
        ...chunks.map((chunk) => convertChunkToRow(chunk, origin)),
      ];
      return repository.writeAccount(accountId, (writer) => mergeRows(writer, rows));
    },

    pullChanges(accountId, query) {
      return repository.readAccount(accountId, (reader) => readPage(reader, query));
    },

    deleteSession(accountId, sessionId, restoreCount) {
      return repository.writeAccount(accountId, async (writer) => {
        const [stored] = await writer.findRows([createRowKey('session', sessionId)]);
        const nowMs = getNowMs();
        const tombstone: SyncChange = {
          entityType: 'session',
          entityId: sessionId,
          updatedAt: nowMs,
          restoreCount: restoreCount ?? stored?.restoreCount ?? 0,
          payload: null,
        };
        await mergeRows(writer, [convertChangeToRow(tombstone, { deviceId: NO_DEVICE_ID, nowMs })]);
      });
    },
  };
}
