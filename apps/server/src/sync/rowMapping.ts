import { getParentKey, type SyncChange, type SyncChunk } from '@luffline/protocol';

import type { RowVersion } from './schema';

/** The `deviceId` of a row that belongs to no device. */
export const NO_DEVICE_ID = '';

interface PushOrigin {
  deviceId: string;
  nowMs: number;
}

export function createRowKey(type: RowVersion['type'], id: string): string {
  return `${type}/${id}`;
}

function createPayloadColumns(
  payload: RowVersion['payload'],
): Pick<RowVersion, 'payload' | 'isDeleted' | 'byteCount'> {
  return {
    payload,
    isDeleted: payload === null,
    byteCount: Buffer.byteLength(JSON.stringify(payload)),
  };
}

export function convertChangeToRow(change: SyncChange, origin: PushOrigin): RowVersion {
  const parent = change.payload && getParentKey(change.entityType, change.payload);
  return {
    key: createRowKey(change.entityType, change.entityId),
    type: change.entityType,
    parentKey: parent && createRowKey(parent.entityType, parent.entityId),
    // A device whose clock runs ahead would otherwise win against edits that are made later.
    updatedAt: Math.min(change.updatedAt, origin.nowMs),
    deviceId: origin.deviceId,
    restoreCount: change.entityType === 'session' ? change.restoreCount : 0,
    ...createPayloadColumns(change.payload),
  };
}

export function convertChunkToRow(chunk: SyncChunk, origin: PushOrigin): RowVersion {
  return {
    key: createRowKey('trackChunk', `${chunk.sessionId}/${chunk.chunkIndex}`),
    type: 'trackChunk',
    parentKey: createRowKey('session', chunk.sessionId),
    updatedAt: origin.nowMs,
    deviceId: origin.deviceId,
    restoreCount: 0,
    ...createPayloadColumns(chunk),
  };
}

/** `row` must not be a track chunk. */
export function convertRowToChange(row: RowVersion): SyncChange {
  return {
    entityType: row.type,
    entityId: row.key.split('/')[1],
    updatedAt: row.updatedAt,
    restoreCount: row.restoreCount,
    payload: row.isDeleted ? null : row.payload,
  } as SyncChange;
}
