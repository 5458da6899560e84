import type { StartLine } from '@luffline/core';

import type { Repositories } from '@/database/repositories';
import type { Race, StoredStartLine } from '@/database/schema';

type LineRepositories = Pick<Repositories, 'startLines'>;

/** Returns the line of `race`, or the session's last line when `race` is null. */
export function findStartLine(
  { startLines }: LineRepositories,
  sessionId: string,
  race: Pick<Race, 'startLineId'> | null,
): StartLine | null {
  const rows = startLines.listRecords(sessionId);
  const row = race ? rows.find(({ id }) => id === race.startLineId) : rows.at(-1);
  if (!row) return null;
  return {
    pin: { lat: row.pinLat, lon: row.pinLon },
    boatEnd: { lat: row.boatEndLat, lon: row.boatEndLon },
    isDownwindStart: row.isDownwindStart,
  };
}

export function saveStartLine(
  { startLines }: LineRepositories,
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
