import type { SyncRow } from '@luffline/server/src/sync/schema';
import {
  MAX_CHECKPOINT_COUNT,
  type SyncRepository,
  type SyncWriter,
} from '@luffline/server/src/sync/syncRepository';

import type { AccountMaps } from './accountMaps';

interface AccountData {
  rowsByKey: Map<string, SyncRow>;
  /** Oldest first. */
  checkpoints: string[];
}

function copyAccountData(data?: AccountData): AccountData {
  return { rowsByKey: new Map(data?.rowsByKey), checkpoints: [...(data?.checkpoints ?? [])] };
}

function createWriter({ rowsByKey, checkpoints }: AccountData): SyncWriter {
  function selectRows(isMatch: (row: SyncRow) => boolean): SyncRow[] {
    const rows = [...rowsByKey.values()].filter(isMatch);
    return rows.sort((first, second) => first.revision - second.revision);
  }

  return {
    getLatestRevision: async () => selectRows(() => true).at(-1)?.revision ?? 0,

    countChunks: async () => selectRows((row) => row.type === 'trackChunk').length,

    measureRows: async () => ({
      rowCount: rowsByKey.size,
      byteCount: [...rowsByKey.values()].reduce((total, row) => total + row.byteCount, 0),
    }),

    findLatestCheckpoint: async () => checkpoints.at(-1) ?? null,

    hasCheckpoint: async (checkpoint) => checkpoints.includes(checkpoint),

    async appendCheckpoint(checkpoint) {
      checkpoints.push(checkpoint);
      if (checkpoints.length > MAX_CHECKPOINT_COUNT) checkpoints.shift();
    },

    findRows: async (keys) => selectRows((row) => keys.includes(row.key)),

    listChildren: async (parentKey) => selectRows((row) => row.parentKey === parentKey),

    listDeletedBoats: async () => selectRows((row) => row.type === 'boat' && row.isDeleted),

    async listRowSizes({ since, maxRowCount, deviceId }) {
      return selectRows((row) => row.revision > since)
        .filter((row) => row.type !== 'trackChunk' || row.deviceId !== deviceId)
        .slice(0, maxRowCount)
        .map(({ key, revision, byteCount }) => ({ key, revision, byteCount }));
    },

    async saveRows(rows) {
      for (const row of rows) rowsByKey.set(row.key, row);
    },

    async deleteChildren(parentKey) {
      for (const { key } of selectRows((row) => row.parentKey === parentKey)) rowsByKey.delete(key);
    },
  };
}

/** A write changes a copy of the account's rows, which gives readers a snapshot and rolls back. */
export function createMemorySyncRepository(
  accountMaps: Pick<AccountMaps, 'createMap'>,
): SyncRepository {
  const dataByAccountId = accountMaps.createMap<AccountData>();
  let previousWrite: Promise<unknown> = Promise.resolve();

  return {
    readAccount(accountId, read) {
      return read(createWriter(dataByAccountId.get(accountId) ?? copyAccountData()));
    },

    writeAccount(accountId, write) {
      const result = previousWrite.then(async () => {
        const data = copyAccountData(dataByAccountId.get(accountId));
        await write(createWriter(data));
        dataByAccountId.set(accountId, data);
      });
      previousWrite = Promise.allSettled([result]);
      return result;
    },
  };
}
