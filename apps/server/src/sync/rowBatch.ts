import type { RowVersion, SyncRow } from './schema';
import type { SyncWriter } from './syncRepository';

/** Buffers the reads and writes of a push, so that its query count does not grow with its size. */
export interface RowBatch {
  /** `key` must be one of the keys that the batch was opened with. */
  getRow(key: string): RowVersion | undefined;
  /** Saves `row` with the account's next revision, so that every device pulls it. */
  publishRow(row: RowVersion): void;
  listChildren(parentKey: string): Promise<RowVersion[]>;
  deleteChildren(parentKey: string): Promise<void>;
  flushRows(): Promise<void>;
  /** How much larger the published payloads are than those that they replaced. */
  getAddedByteCount(): number;
}

export async function openRowBatch(writer: SyncWriter, keys: string[]): Promise<RowBatch> {
  let revision = await writer.getLatestRevision();
  const rowsByKey = new Map((await writer.findRows(keys)).map((row) => [row.key, row]));
  const unsavedRowsByKey = new Map<string, SyncRow>();
  let addedByteCount = 0;

  async function flushRows(): Promise<void> {
    await writer.saveRows([...unsavedRowsByKey.values()]);
    unsavedRowsByKey.clear();
  }

  return {
    flushRows,

    getAddedByteCount: () => addedByteCount,

    getRow: (key) => rowsByKey.get(key),

    publishRow(version) {
      revision += 1;
      const row = { ...version, revision };
      addedByteCount += row.byteCount - (rowsByKey.get(row.key)?.byteCount ?? 0);
      rowsByKey.set(row.key, row);
      unsavedRowsByKey.set(row.key, row);
    },

    async listChildren(parentKey) {
      await flushRows();
      const children = await writer.listChildren(parentKey);
      for (const child of children) rowsByKey.set(child.key, child);
      return children;
    },

    async deleteChildren(parentKey) {
      await flushRows();
      await writer.deleteChildren(parentKey);
      for (const row of rowsByKey.values()) {
        if (row.parentKey === parentKey) rowsByKey.delete(row.key);
      }
    },
  };
}
