import {
  ENTITY_TYPES,
  type PullQuery,
  type PullResponse,
  type SyncChunk,
} from '@luffline/protocol';

import { createResyncError } from '../http/HttpError';
import { convertRowToChange } from './rowMapping';
import type { SyncRow } from './schema';
import type { RowSize, SyncReader } from './syncRepository';

/**
 * The total size of a page's payloads: three hours of track, about 100 kB compressed, which a slow
 * connection delivers within the phone's timeout. A larger row gets a page to itself.
 */
const MAX_PAGE_BYTES = 400 * 1024;

function selectPageKeys(rowSizes: RowSize[]): string[] {
  const keys: string[] = [];
  let totalBytes = 0;
  for (const { key, byteCount } of rowSizes) {
    totalBytes += byteCount;
    if (totalBytes > MAX_PAGE_BYTES && keys.length > 0) break;
    keys.push(key);
  }
  return keys;
}

/** A parent that was edited after its child has a later revision, possibly on a later page. */
async function findRowsWithAncestors(
  reader: SyncReader,
  keys: string[],
): Promise<Map<string, SyncRow>> {
  const rowsByKey = new Map<string, SyncRow>();
  let missingKeys = keys;
  while (missingKeys.length > 0) {
    const rows = await reader.findRows(missingKeys);
    for (const row of rows) rowsByKey.set(row.key, row);
    const parentKeys = new Set(rows.flatMap(({ parentKey }) => parentKey ?? []));
    missingKeys = [...parentKeys].filter((key) => !rowsByKey.has(key));
  }
  return rowsByKey;
}

function isDeletedBoat(row: SyncRow | undefined): boolean {
  return row?.type === 'boat' && row.isDeleted;
}

export async function readPage(
  reader: SyncReader,
  query: PullQuery,
  nowMs: number,
): Promise<PullResponse> {
  const latestRevision = await reader.getLatestRevision();
  if (query.since > latestRevision) {
    throw createResyncError(
      `since is ${query.since}, but the latest revision is ${latestRevision}`,
    );
  }

  const rowSizes = await reader.listRowSizes({ ...query, maxRowCount: query.limit + 1 });
  const keys = selectPageKeys(rowSizes.slice(0, query.limit));
  const hasMore = keys.length < rowSizes.length;
  const rowsByKey = await findRowsWithAncestors(reader, keys);
  const rows = [...rowsByKey.values()].filter(
    (row) => !isDeletedBoat(row) && !isDeletedBoat(rowsByKey.get(row.parentKey ?? '')),
  );
  // A device keeps a deleted boat until its last session has moved or been purged. The cursor has
  // passed the tombstone by then, so every last page repeats all of them.
  const deletedBoats = hasMore ? [] : await reader.listDeletedBoats();
  const entityRows = ENTITY_TYPES.flatMap((type) => rows.filter((row) => row.type === type));

  return {
    changes: [...entityRows, ...deletedBoats].map(convertRowToChange),
    chunks: rows.filter(({ type }) => type === 'trackChunk').map((row) => row.payload as SyncChunk),
    revision: hasMore ? rowSizes[keys.length - 1].revision : latestRevision,
    latestRevision,
    checkpoint: await reader.findLatestCheckpoint(),
    serverTime: nowMs,
    totalChunkCount: await reader.countChunks(),
    hasMore,
  };
}
