import { and, eq, getTableColumns, gt, inArray, max, ne, or, type SQL } from 'drizzle-orm';

import { lockAccount } from '../auth/lockAccount';
import type { Database } from '../database/openDatabase';
import { syncRows, type SyncRow } from './schema';
import type { SyncRepository, SyncWriter } from './syncRepository';

/** PostgreSQL allows 65,535 parameters in a statement. */
const MAX_INSERT_ROW_COUNT = 1000;

type Transaction = Pick<Database, 'select' | 'insert' | 'delete' | '$count'>;

function createWriter(transaction: Transaction, accountId: string): SyncWriter {
  const { accountId: accountIdColumn, ...rowColumns } = getTableColumns(syncRows);
  const isOwned = eq(accountIdColumn, accountId);

  async function selectRows(condition: SQL | undefined): Promise<SyncRow[]> {
    return transaction
      .select(rowColumns)
      .from(syncRows)
      .where(and(isOwned, condition))
      .orderBy(syncRows.revision);
  }

  async function deleteRows(condition: SQL): Promise<void> {
    await transaction.delete(syncRows).where(and(isOwned, condition));
  }

  return {
    async getLatestRevision() {
      const [{ revision }] = await transaction
        .select({ revision: max(syncRows.revision) })
        .from(syncRows)
        .where(isOwned);
      return revision ?? 0;
    },

    countChunks: async () =>
      transaction.$count(syncRows, and(isOwned, eq(syncRows.type, 'trackChunk'))),

    findRows: (keys) => selectRows(inArray(syncRows.key, keys)),

    listChildren: (parentKey) => selectRows(eq(syncRows.parentKey, parentKey)),

    listDeletedBoats: () => selectRows(and(eq(syncRows.type, 'boat'), syncRows.isDeleted)),

    async listRowSizes({ since, maxRowCount, deviceId }) {
      const isNeededByDevice = deviceId
        ? or(ne(syncRows.type, 'trackChunk'), ne(syncRows.deviceId, deviceId))
        : undefined;
      return transaction
        .select({ key: syncRows.key, revision: syncRows.revision, byteCount: syncRows.byteCount })
        .from(syncRows)
        .where(and(isOwned, gt(syncRows.revision, since), isNeededByDevice))
        .orderBy(syncRows.revision)
        .limit(maxRowCount);
    },

    async saveRows(rows) {
      for (let offset = 0; offset < rows.length; offset += MAX_INSERT_ROW_COUNT) {
        const batch = rows.slice(offset, offset + MAX_INSERT_ROW_COUNT);
        const keys = batch.map(({ key }) => key);
        await deleteRows(inArray(syncRows.key, keys));
        await transaction.insert(syncRows).values(batch.map((row) => ({ ...row, accountId })));
      }
    },

    deleteChildren: (parentKey) => deleteRows(eq(syncRows.parentKey, parentKey)),
  };
}

export function createPostgresSyncRepository(database: Database): SyncRepository {
  return {
    readAccount(accountId, read) {
      return database.transaction((transaction) => read(createWriter(transaction, accountId)), {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
      });
    },

    writeAccount(accountId, write) {
      return database.transaction(async (transaction) => {
        await lockAccount(transaction, accountId);
        await write(createWriter(transaction, accountId));
      });
    },
  };
}
