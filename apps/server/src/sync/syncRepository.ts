import type { SyncRow } from './schema';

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
