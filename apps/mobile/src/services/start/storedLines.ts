import type { StartLine } from '@luffline/core';

import type { ReadOnlyRepositories, Repositories } from '@/database/repositories';
import type { Race, StoredStartLine } from '@/database/schema';

type LineRepositories = Pick<ReadOnlyRepositories, 'startLines'>;

export function convertToStartLine(row: StoredStartLine): StartLine {
  return {
    pin: { lat: row.pinLat, lon: row.pinLon },
    boatEnd: { lat: row.boatEndLat, lon: row.boatEndLon },
    isDownwindStart: row.isDownwindStart,
  };
}

export function findStartLine(
  { startLines }: LineRepositories,
  sessionId: string,
  { startLineId }: Pick<Race, 'startLineId'>,
): StartLine | null {
  const row = startLines.listRecords(sessionId).find(({ id }) => id === startLineId);
  return row ? convertToStartLine(row) : null;
}

/** Returns the last line that was pinged or placed at or before `maxT`. */
export function findLastLine(
  { startLines }: LineRepositories,
  sessionId: string,
  maxT: number,
): StartLine | null {
  const row = startLines.listRecords(sessionId).findLast(({ t }) => t <= maxT);
  return row ? convertToStartLine(row) : null;
}

export function saveStartLine(
  { startLines }: Pick<Repositories, 'startLines'>,
  record: Pick<StoredStartLine, 'id' | 'sessionId' | 't'>,
  { pin, boatEnd, isDownwindStart }: StartLine,
): void {
  startLines.saveRecord({
    ...record,
    pinLat: pin.lat,
    pinLon: pin.lon,
    boatEndLat: boatEnd.lat,
    boatEndLon: boatEnd.lon,
    isDownwindStart,
  });
}
