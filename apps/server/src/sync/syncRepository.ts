import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  lte,
  max,
  ne,
  or,
  sum,
  type SQL,
} from 'drizzle-orm';

import { lockAccount } from '../auth/authRepository';
import type { Database } from '../database/openDatabase';
import { syncCheckpoints, syncRows, type SyncRow } from './schema';

/** A device that has missed more writes than this uploads and downloads everything again. */
export const MAX_CHECKPOINT_COUNT = 10_000;

interface FeedQuery {
  since: number;
  maxRowCount: number;
  /** Omits the track chunks that this device uploaded. */
  deviceId?: string;
}

export type RowSize = Pick<SyncRow, 'key' | 'revision' | 'byteCount'>;

/** Reads the rows of one account. Every list is in ascending order of revision. */
export interface SyncReader {
  /** Returns 0 for an account without rows. */
  getLatestRevision(): Promise<number>;
  findLatestCheckpoint(): Promise<string | null>;
  hasCheckpoint(checkpoint: string): Promise<boolean>;
  countChunks(): Promise<number>;
  /** `byteCount` is the total size of the payloads. */
  measureRows(): Promise<{ rowCount: number; byteCount: number }>;
  findRows(keys: string[]): Promise<SyncRow[]>;
  listChildren(parentKey: string): Promise<SyncRow[]>;
  listDeletedBoats(): Promise<SyncRow[]>;
  /** Lists the rows after revision `since` without loading their payloads. */
  listRowSizes(query: FeedQuery): Promise<RowSize[]>;
}

export interface SyncWriter extends SyncReader {
  /** Inserts or replaces `rows`, whose keys are distinct. */
  saveRows(rows: SyncRow[]): Promise<void>;
  deleteChildren(parentKey: string): Promise<void>;
  /** Keeps the latest `MAX_CHECKPOINT_COUNT` checkpoints. */
  appendCheckpoint(checkpoint: string): Promise<void>;
}

export interface SyncRepository {
  /** Runs `read` on a snapshot, which no concurrent write changes. */
  readAccount<Result>(
    accountId: string,
    read: (reader: SyncReader) => Promise<Result>,
  ): Promise<Result>;
  /**
   * Runs `write` in a transaction that holds the account's lock, so revisions become visible in
   * ascending order. Rolls back if `write` throws.
   */
  writeAccount(accountId: string, write: (writer: SyncWriter) => Promise<void>): Promise<void>;
}

/** PostgreSQL allows 65,535 parameters in a statement. */
const MAX_INSERT_ROW_COUNT = 1000;

type Transaction = Pick<Database, 'select' | 'insert' | 'delete' | '$count'>;

function createCheckpointLog(
  transaction: Transaction,
  accountId: string,
): Pick<SyncWriter, 'findLatestCheckpoint' | 'hasCheckpoint' | 'appendCheckpoint'> {
  const isOwned = eq(syncCheckpoints.accountId, accountId);

  async function findLatestEntry(): Promise<typeof syncCheckpoints.$inferSelect | undefined> {
    const [entry] = await transaction
      .select()
      .from(syncCheckpoints)
      .where(isOwned)
      .orderBy(desc(syncCheckpoints.sequence))
      .limit(1);
    return entry;
  }

  return {
    findLatestCheckpoint: async () => (await findLatestEntry())?.checkpoint ?? null,

    async hasCheckpoint(checkpoint) {
      const isMatch = and(isOwned, eq(syncCheckpoints.checkpoint, checkpoint));
      return (await transaction.$count(syncCheckpoints, isMatch)) > 0;
    },

    async appendCheckpoint(checkpoint) {
      const sequence = ((await findLatestEntry())?.sequence ?? 0) + 1;
      await transaction.insert(syncCheckpoints).values({ accountId, checkpoint, sequence });
      await transaction
        .delete(syncCheckpoints)
        .where(and(isOwned, lte(syncCheckpoints.sequence, sequence - MAX_CHECKPOINT_COUNT)));
    },
  };
}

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
    ...createCheckpointLog(transaction, accountId),

    async getLatestRevision() {
      const [{ revision }] = await transaction
        .select({ revision: max(syncRows.revision) })
        .from(syncRows)
        .where(isOwned);
      return revision ?? 0;
    },

    countChunks: async () =>
      transaction.$count(syncRows, and(isOwned, eq(syncRows.type, 'trackChunk'))),

    async measureRows() {
      const [{ rowCount, byteCount }] = await transaction
        .select({ rowCount: count(), byteCount: sum(syncRows.byteCount) })
        .from(syncRows)
        .where(isOwned);
      return { rowCount, byteCount: Number(byteCount) };
    },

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
