import { CodedError, concatenateBytes } from '@luffline/core';
import { API_ERROR_CODES, pushRequestSchema, type SyncChunk } from '@luffline/protocol';
import { Gzip, strToU8 } from 'fflate';

import type { PendingChange } from '@/database/repositories/sync/uploadRepository';
import type { EntityVersion, UploadResult } from '@/database/schema';
import type { Clock } from '@/ports/clock';

import { SYNC_TIMEOUT_MS, type SyncRun } from './syncRun';

/** Three hours of track, about 90 kB, which a slow connection sends within the timeout. */
const MAX_BATCH_CHUNK_COUNT = 3;
/** Without a JIT, the default level takes three times as long to save a tenth of the bytes. */
const COMPRESSION_LEVEL = 1;
/** About one frame of work. */
const SLICE_BYTE_COUNT = 16 * 1024;

/** Returns `value` as gzipped JSON, and yields to the UI between slices. */
export async function compressJson(
  value: unknown,
  clock: Pick<Clock, 'yieldToUi'>,
): Promise<ArrayBuffer> {
  const input = strToU8(JSON.stringify(value));
  const parts: Uint8Array[] = [];
  const gzip = new Gzip({ level: COMPRESSION_LEVEL }, (part) => parts.push(part));
  for (let start = 0; start < input.length; start += SLICE_BYTE_COUNT) {
    const end = start + SLICE_BYTE_COUNT;
    await clock.yieldToUi();
    gzip.push(input.subarray(start, end), end >= input.length);
  }
  return concatenateBytes(parts).buffer;
}

/** The rows of one request. */
export interface UploadBatch {
  rowCount: number;
  sendRows(): Promise<void>;
  saveResult(uploadResult: UploadResult): void;
}

type WriteCheckpoints = { checkpoint?: string; nextCheckpoint: string };

/** Sends a write under a new checkpoint, by which later requests verify that the server has it. */
async function sendWrite(
  { accountId, ports, repositories }: SyncRun,
  send: (checkpoints: WriteCheckpoints) => Promise<void>,
): Promise<void> {
  const { accounts } = repositories.sync;
  const { checkpoint } = accounts.getAccount(accountId);
  const nextCheckpoint = ports.ids.createId();
  await send({ ...(checkpoint && { checkpoint }), nextCheckpoint });
  accounts.updateAccount(accountId, { checkpoint: nextCheckpoint });
}

async function sendPush(
  { api, deviceId, ports }: SyncRun,
  checkpoints: WriteCheckpoints,
  rows: { changes: unknown[] } | { chunks: SyncChunk[] },
): Promise<void> {
  // Parsing also strips the columns that are not synced.
  const request = pushRequestSchema.safeParse({ ...rows, ...checkpoints, deviceId });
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
  const { restoreCount } = tombstone;
  return {
    rowCount: 1,
    sendRows: () =>
      sendWrite(run, (checkpoints) =>
        api.sendRequest({ method: 'DELETE', path, query: { ...checkpoints, restoreCount } }),
      ),
    saveResult: (uploadResult) =>
      repositories.sync.uploads.saveChangeResults(accountId, [tombstone], uploadResult),
  };
}

function convertToChange({ version, fields }: PendingChange): unknown {
  // A column that a migration added has no edit time, and must replace no other phone's edit.
  const fieldTimes = Object.keys(fields ?? {}).map((name) => [name, version.fieldTimes[name] ?? 0]);
  return { ...version, fieldTimes: Object.fromEntries(fieldTimes), payload: fields };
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
      const changes = pendingChanges.map(convertToChange);
      await sendWrite(run, (checkpoints) => sendPush(run, checkpoints, { changes }));
    },
    saveResult: (uploadResult) =>
      repositories.sync.uploads.saveChangeResults(accountId, versions, uploadResult),
  };
}

function createChunkBatch(run: SyncRun, chunks: SyncChunk[]): UploadBatch {
  const { accountId, repositories } = run;
  return {
    rowCount: chunks.length,
    sendRows: () => sendWrite(run, (checkpoints) => sendPush(run, checkpoints, { chunks })),
    saveResult: (uploadResult) =>
      repositories.sync.uploads.saveChunkResults(accountId, chunks, uploadResult),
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
