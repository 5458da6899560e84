import { createResyncError } from './createResyncError';
import { openRowBatch, type RowBatch } from './rowBatch';
import { NO_DEVICE_ID } from './rowMapping';
import type { RowVersion } from './schema';
import type { SyncWriter } from './syncRepository';

function isWinningVersion(incoming: RowVersion, stored: RowVersion): boolean {
  if (incoming.restoreCount !== stored.restoreCount) {
    return incoming.restoreCount > stored.restoreCount;
  }
  if (incoming.type === 'session' && incoming.isDeleted !== stored.isDeleted) {
    return incoming.isDeleted;
  }
  if (incoming.updatedAt !== stored.updatedAt) return incoming.updatedAt > stored.updatedAt;
  // Clamping can give two edits from one device the same time. The later push is then the newer.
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
    batch.publishRow({ ...tombstone, payload: stored.payload, byteCount: stored.byteCount });
    return;
  }
  batch.publishRow(tombstone);
  if (stored?.type === 'session') await batch.deleteChildren(stored.key);
}

async function acceptLiveRow(
  batch: RowBatch,
  incoming: RowVersion,
  stored: RowVersion | undefined,
): Promise<void> {
  if (incoming.parentKey !== null) {
    const parent = batch.getRow(incoming.parentKey);
    if (parent?.type === 'session' && parent.isDeleted) return;
    if (!parent?.payload) {
      throw createResyncError(`${incoming.key} refers to unknown ${incoming.parentKey}`);
    }
    // A session revives its deleted boat. A polar is stored, and hidden until the boat is revived.
    if (parent.isDeleted && incoming.type === 'session') {
      await acceptLiveRow(batch, { ...parent, isDeleted: false }, parent);
    }
  }
  batch.publishRow(incoming);
  if (stored?.type === 'boat' && stored.isDeleted) await republishChildren(batch, stored.key);
}

async function mergeRow(batch: RowBatch, incoming: RowVersion): Promise<void> {
  const stored = batch.getRow(incoming.key);
  // Chunks are immutable.
  if (stored?.type === 'trackChunk') return;

  if (stored) {
    const isAccepted =
      isWinningVersion(incoming, stored) && !(await isBlockedBoatDeletion(batch, incoming));
    if (!isAccepted) return rejectRow(batch, incoming, stored);
  }
  return incoming.isDeleted
    ? acceptTombstone(batch, incoming, stored)
    : acceptLiveRow(batch, incoming, stored);
}

/** Applies the conflict rules to `incomingRows`, in which parents precede their children. */
export async function mergeRows(writer: SyncWriter, incomingRows: RowVersion[]): Promise<void> {
  const keys = incomingRows.flatMap(({ key, parentKey }) => (parentKey ? [key, parentKey] : [key]));
  const batch = await openRowBatch(writer, [...new Set(keys)]);
  for (const incoming of incomingRows) await mergeRow(batch, incoming);
  await batch.flushRows();
}
