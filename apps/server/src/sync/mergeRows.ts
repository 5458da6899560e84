import {
  API_ERROR_CODES,
  getFieldTimes,
  type EntityPayload,
  type SyncChunk,
} from '@luffline/protocol';

import { createResyncError, HttpError } from '../http/HttpError';
import { clampEditTimes, mergeFields } from './mergeFields';
import { openRowBatch, type RowBatch } from './rowBatch';
import { NO_DEVICE_ID } from './rowMapping';
import type { RowVersion } from './schema';
import type { SyncWriter } from './syncRepository';

/** Compares two versions of which at least one is a tombstone. */
function isWinningVersion(incoming: RowVersion, stored: RowVersion): boolean {
  if (incoming.restoreCount !== stored.restoreCount) {
    return incoming.restoreCount > stored.restoreCount;
  }
  if (incoming.type === 'session' && incoming.isDeleted !== stored.isDeleted) {
    return incoming.isDeleted;
  }
  if (incoming.updatedAt !== stored.updatedAt) return incoming.updatedAt > stored.updatedAt;
  return incoming.deviceId >= stored.deviceId;
}

async function isBlockedBoatDeletion(batch: RowBatch, incoming: RowVersion): Promise<boolean> {
  if (incoming.type !== 'boat' || !incoming.isDeleted) return false;
  return (await batch.listChildren(incoming.key)).some(({ type }) => type === 'session');
}

/** Delivers children again, to the devices that removed them along with their parent. */
async function republishChildren(batch: RowBatch, parentKey: string): Promise<void> {
  for (const child of await batch.listChildren(parentKey)) {
    // Pulls omit a device's own chunks, and the device that lacks them may be their uploader.
    batch.publishRow(child.type === 'trackChunk' ? { ...child, deviceId: NO_DEVICE_ID } : child);
  }
}

async function rejectRow(batch: RowBatch, incoming: RowVersion, stored: RowVersion): Promise<void> {
  // A restored server may have only the boat's tombstone, and a revival needs its fields.
  if (stored.type === 'boat' && !stored.payload && incoming.payload) {
    return acceptTombstone(batch, stored, incoming);
  }
  // The sender's cursor may be past the winner, which it has since overwritten locally.
  batch.publishRow(stored);
  if (incoming.isDeleted && !stored.isDeleted) await republishChildren(batch, stored.key);
}

async function acceptTombstone(
  batch: RowBatch,
  tombstone: RowVersion,
  stored: RowVersion | undefined,
): Promise<void> {
  if (stored?.type === 'boat') {
    const { payload, byteCount } = stored;
    batch.publishRow({ ...tombstone, payload, byteCount, fieldTimes: getFieldTimes(stored) });
    return;
  }
  batch.publishRow(tombstone);
  if (stored?.type === 'session') await batch.deleteChildren(stored.key);
}

function assertChunkIndex(chunkRow: RowVersion, sessionRow: RowVersion): void {
  const { chunkIndex } = chunkRow.payload as SyncChunk;
  const { chunkCount } = sessionRow.payload as EntityPayload<'session'>;
  if (chunkIndex >= chunkCount) {
    const message = `chunkIndex must be below the session's chunkCount of ${chunkCount}, received ${chunkIndex}`;
    throw new HttpError(400, API_ERROR_CODES.invalidRequest, message);
  }
}

async function acceptLiveRow(
  batch: RowBatch,
  incoming: RowVersion,
  stored: RowVersion | undefined,
): Promise<void> {
  if (incoming.parentKey !== null && incoming.parentKey !== stored?.parentKey) {
    const parent = batch.getRow(incoming.parentKey);
    if (parent?.type === 'session' && parent.isDeleted) return;
    if (!parent?.payload) {
      throw createResyncError(`${incoming.key} refers to unknown ${incoming.parentKey}`);
    }
    if (incoming.type === 'trackChunk') assertChunkIndex(incoming, parent);
    // A session revives its deleted boat. A polar is stored, and hidden until the boat is revived.
    if (parent.isDeleted && incoming.type === 'session') {
      await acceptLiveRow(batch, { ...parent, isDeleted: false }, parent);
    }
  }
  batch.publishRow(incoming);
  if (stored?.type === 'boat' && stored.isDeleted) await republishChildren(batch, stored.key);
}

async function mergeRow(batch: RowBatch, pushed: RowVersion, nowMs: number): Promise<void> {
  const stored = batch.getRow(pushed.key);
  // Chunks are immutable.
  if (stored?.type === 'trackChunk') return;

  // A device whose clock runs ahead would otherwise win against edits that are made later.
  const incoming = clampEditTimes(pushed, Math.max(nowMs, (stored?.updatedAt ?? 0) + 1));
  if (stored && (stored.isDeleted || incoming.isDeleted)) {
    const isAccepted =
      isWinningVersion(incoming, stored) && !(await isBlockedBoatDeletion(batch, incoming));
    if (!isAccepted) return rejectRow(batch, incoming, stored);
  }
  if (incoming.isDeleted) return acceptTombstone(batch, incoming, stored);
  return acceptLiveRow(batch, stored?.payload ? mergeFields(incoming, stored) : incoming, stored);
}

/** Applies the conflict rules to `incomingRows`, in which parents precede their children. */
export async function mergeRows(
  writer: SyncWriter,
  incomingRows: RowVersion[],
  nowMs: number,
): Promise<{ addedByteCount: number }> {
  const keys = incomingRows.flatMap(({ key, parentKey }) => (parentKey ? [key, parentKey] : [key]));
  const batch = await openRowBatch(writer, [...new Set(keys)]);
  for (const incoming of incomingRows) await mergeRow(batch, incoming, nowMs);
  await batch.flushRows();
  return { addedByteCount: batch.getAddedByteCount() };
}
