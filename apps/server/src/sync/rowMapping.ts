import {
  getParentKey,
  type EntityPayload,
  type EntityType,
  type SyncChange,
  type SyncChunk,
} from '@luffline/protocol';

import type { RowVersion } from './schema';

/** The `deviceId` of a row that belongs to no device. */
export const NO_DEVICE_ID = '';

export function createRowKey(type: RowVersion['type'], id: string): string {
  return `${type}/${id}`;
}

function countJsonBytes(payload: RowVersion['payload']): number {
  return Buffer.byteLength(JSON.stringify(payload));
}

/** Returns the columns that follow from an entity's payload. */
export function createEntityColumns(
  entityType: EntityType,
  payload: EntityPayload | null,
): Pick<RowVersion, 'payload' | 'parentKey' | 'isDeleted' | 'byteCount'> {
  const parent = payload && getParentKey(entityType, payload);
  return {
    payload,
    parentKey: parent && createRowKey(parent.entityType, parent.entityId),
    isDeleted: payload === null,
    byteCount: countJsonBytes(payload),
  };
}

export function convertChangeToRow(change: SyncChange, deviceId: string): RowVersion {
  return {
    key: createRowKey(change.entityType, change.entityId),
    type: change.entityType,
    updatedAt: change.updatedAt,
    fieldTimes: change.fieldTimes ?? {},
    deviceId,
    restoreCount: change.entityType === 'session' ? change.restoreCount : 0,
    ...createEntityColumns(change.entityType, change.payload),
  };
}

export function convertChunkToRow(chunk: SyncChunk, deviceId: string, nowMs: number): RowVersion {
  return {
    key: createRowKey('trackChunk', `${chunk.sessionId}/${chunk.chunkIndex}`),
    type: 'trackChunk',
    parentKey: createRowKey('session', chunk.sessionId),
    updatedAt: nowMs,
    fieldTimes: {},
    deviceId,
    restoreCount: 0,
    isDeleted: false,
    payload: chunk,
    byteCount: countJsonBytes(chunk),
  };
}

/** `row` must not be a track chunk. */
export function convertRowToChange(row: RowVersion): SyncChange {
  return {
    entityType: row.type,
    entityId: row.key.split('/')[1],
    updatedAt: row.updatedAt,
    fieldTimes: Object.keys(row.fieldTimes).length > 0 ? row.fieldTimes : undefined,
    restoreCount: row.restoreCount,
    payload: row.isDeleted ? null : row.payload,
  } as SyncChange;
}
