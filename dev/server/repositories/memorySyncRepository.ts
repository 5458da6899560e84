import type { SyncRow } from '@luffline/server/src/sync/schema';
import type { SyncRepository, SyncWriter } from '@luffline/server/src/sync/syncRepository';

import type { AccountMaps } from './accountMaps';

function createWriter(rowsByKey: Map<string, SyncRow>): SyncWriter {
  function selectRows(isMatch: (row: SyncRow) => boolean): SyncRow[] {
    const rows = [...rowsByKey.values()].filter(isMatch);
    return rows.sort((first, second) => first.revision - second.revision);
  }

  return {
    getLatestRevision: async () => selectRows(() => true).at(-1)?.revision ?? 0,

    countChunks: async () => selectRows((row) => row.type === 'trackChunk').length,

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
export function createMemorySyncRepository(accountMaps: AccountMaps): SyncRepository {
  const rowsByAccountId = accountMaps.createMap<Map<string, SyncRow>>();
  let previousWrite: Promise<unknown> = Promise.resolve();

  return {
    readAccount(accountId, read) {
      return read(createWriter(rowsByAccountId.get(accountId) ?? new Map()));
    },

    writeAccount(accountId, write) {
      const result = previousWrite.then(async () => {
        const rowsByKey = new Map(rowsByAccountId.get(accountId));
        await write(createWriter(rowsByKey));
        rowsByAccountId.set(accountId, rowsByKey);
      });
      previousWrite = Promise.allSettled([result]);
      return result;
    },
  };
}
