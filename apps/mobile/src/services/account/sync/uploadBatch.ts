import { CodedError } from '@luffline/core';
import { API_ERROR_CODES, pushRequestSchema, type SyncChunk } from '@luffline/protocol';

import type { PendingChange } from '@/database/repositories/sync/uploadRepository';
import type { EntityVersion, UploadResult } from '@/database/schema';

import { compressJson } from './compressJson';
import { SYNC_TIMEOUT_MS, type SyncRun } from './syncRun';

/** Three hours of track, about 90 kB, which a slow connection sends within the timeout. */
const MAX_BATCH_CHUNK_COUNT = 3;

/** The rows of one request. */
export interface UploadBatch {
  rowCount: number;
  sendRows(): Promise<void>;
  saveResult(result: UploadResult): void;
}

async function sendPush(
  { api, deviceId, ports }: SyncRun,
  rows: { changes: unknown[] } | { chunks: SyncChunk[] },
): Promise<void> {
  // Parsing also strips the columns that are not synced.
  const request = pushRequestSchema.safeParse({ ...rows, deviceId });
  if (!request.success) {
    const [{ path, message }] = request.error.issues;
    throw new CodedError(API_ERROR_CODES.invalidRequest, `${path.join('.')}: ${message}`);
  }
  await api.sendRequest({
    method: 'POST',
    path: '/sync/push',
    // React Native on Android removes Content-Encoding from a request that has a binary body.
    headers: { 'Content-Type': 'application/gzip' },
    body: await compressJson(request.data, ports.clock),
    timeoutMs: SYNC_TIMEOUT_MS,
  });
}

function createDeletionBatch(run: SyncRun, tombstone: EntityVersion): UploadBatch {
  const { api, accountId, repositories } = run;
  const path = `/sessions/${encodeURIComponent(tombstone.entityId)}`;
  const query = { restoreCount: tombstone.restoreCount };
  return {
    rowCount: 1,
    sendRows: () => api.sendRequest({ method: 'DELETE', path, query }),
    saveResult: (result) =>
      repositories.sync.uploads.saveChangeResults(accountId, [tombstone], result),
  };
}

function createChangeBatch(run: SyncRun, pendingChanges: PendingChange[]): UploadBatch {
  const { accountId, repositories } = run;
  const versions = pendingChanges.map(({ version }) => version);
  return {
    rowCount: pendingChanges.length,
    async sendRows() {
      if (pendingChanges.some(({ hasRejectedParent }) => hasRejectedParent)) {
        throw new CodedError(API_ERROR_CODES.invalidRequest, 'the parent entity was rejected');
      }
      const changes = pendingChanges.map(({ version, fields }) => ({
        ...version,
        payload: fields,
      }));
      await sendPush(run, { changes });
    },
    saveResult: (result) =>
      repositories.sync.uploads.saveChangeResults(accountId, versions, result),
  };
}

function createChunkBatch(run: SyncRun, chunks: SyncChunk[]): UploadBatch {
  const { accountId, repositories } = run;
  return {
    rowCount: chunks.length,
    sendRows: () => sendPush(run, { chunks }),
    saveResult: (result) => repositories.sync.uploads.saveChunkResults(accountId, chunks, result),
  };
}

/** Returns the next session deletion, which has its own route because it needs no Pro. */
export function readDeletionBatch(run: SyncRun): UploadBatch | null {
  const tombstone = run.repositories.sync.uploads.findPendingSessionDeletion(run.accountId);
  return tombstone && createDeletionBatch(run, tombstone);
}

/** Returns session deletions first, then changes, then chunks, and null when none is pending. */
export function readNextBatch(run: SyncRun, maxRowCount: number): UploadBatch | null {
  const { uploads } = run.repositories.sync;
  const deletionBatch = readDeletionBatch(run);
  if (deletionBatch) return deletionBatch;

  const changes = uploads.listPendingChanges(run.accountId, maxRowCount);
  if (changes.length > 0) return createChangeBatch(run, changes);

  const maxChunkCount = Math.min(maxRowCount, MAX_BATCH_CHUNK_COUNT);
  const chunks = uploads.listPendingChunks(run.accountId, maxChunkCount);
  return chunks.length > 0 ? createChunkBatch(run, chunks) : null;
}
