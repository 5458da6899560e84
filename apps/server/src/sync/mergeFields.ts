import { getFieldTimes, type EntityPayload, type EntityType } from '@luffline/protocol';

import { createEntityColumns } from './rowMapping';
import type { RowVersion } from './schema';

/** Returns `row` with no time later than `maxTimeMs`. */
export function clampEditTimes(row: RowVersion, maxTimeMs: number): RowVersion {
  const updatedAt = Math.min(row.updatedAt, maxTimeMs);
  const earlierTimes = Object.entries(row.fieldTimes).filter(([, timeMs]) => timeMs < updatedAt);
  return { ...row, updatedAt, fieldTimes: Object.fromEntries(earlierTimes) };
}

/** Returns the later edit of each field of two live versions. The greater `deviceId` wins a tie. */
export function mergeFields(incoming: RowVersion, stored: RowVersion): RowVersion {
  const payload: Record<string, unknown> = {};
  const fieldTimes: Record<string, number> = {};
  const versions = incoming.deviceId >= stored.deviceId ? [stored, incoming] : [incoming, stored];
  for (const version of versions) {
    const versionTimes = getFieldTimes(version);
    for (const [fieldName, value] of Object.entries(version.payload ?? {})) {
      if (versionTimes[fieldName] < (fieldTimes[fieldName] ?? 0)) continue;
      payload[fieldName] = value;
      fieldTimes[fieldName] = versionTimes[fieldName];
    }
  }

  const updatedAt = Math.max(incoming.updatedAt, stored.updatedAt);
  const merged = {
    ...incoming,
    ...createEntityColumns(incoming.type as EntityType, payload as EntityPayload),
    updatedAt,
    fieldTimes,
    restoreCount: Math.max(incoming.restoreCount, stored.restoreCount),
  };
  return clampEditTimes(merged, updatedAt);
}
