import { and, eq, ne, type SQL } from 'drizzle-orm';

import { saveVersion } from '../../entities';
import type { Database } from '../../openDatabase';
import { entityVersions, type Account } from '../../schema';

/** The latency of a response makes a measured clock offset uncertain by about this much. */
const CLOCK_TOLERANCE_MS = 2000;

/** Matches the pending versions that were edited since the server's clock was last measured. */
export function hasClockReadings(accountId: string): SQL | undefined {
  return and(
    eq(entityVersions.accountId, accountId),
    eq(entityVersions.status, 'pending'),
    ne(entityVersions.clockReadings, {}),
  );
}

/**
 * Corrects the times of pending edits that followed a change of the phone's clock. Each edit was
 * made between the `previous` and the `current` measurement of the server's clock, so a reading
 * outside that interval needs the current offset in place of the previous one.
 */
export function correctEditTimes(
  database: Database,
  previous: Account,
  current: Pick<Account, 'clockOffsetMs' | 'clockMeasuredAt'>,
): void {
  const minTimeMs = previous.clockMeasuredAt;
  const maxTimeMs = current.clockMeasuredAt + CLOCK_TOLERANCE_MS;

  function correctReading(readingMs: number): number {
    if (readingMs >= minTimeMs && readingMs <= maxTimeMs) return readingMs;
    const timeMs = readingMs - previous.clockOffsetMs + current.clockOffsetMs;
    // The clock may have changed more than once.
    return Math.max(minTimeMs + 1, Math.min(timeMs, current.clockMeasuredAt));
  }

  function correctEditTime(editTimeMs: number, readingMs: number | undefined): number {
    if (readingMs === undefined) return editTimeMs;
    if (editTimeMs > maxTimeMs) return correctReading(readingMs);
    // An edit must stay later than the version that it replaced.
    return Math.max(editTimeMs, correctReading(readingMs));
  }

  const hasReadings = hasClockReadings(previous.id);
  for (const version of database.select().from(entityVersions).where(hasReadings).all()) {
    const correctTime = (timeMs: number): number =>
      correctEditTime(timeMs, version.clockReadings[timeMs]);
    const fieldTimes = Object.fromEntries(
      Object.entries(version.fieldTimes).map(([name, timeMs]) => [name, correctTime(timeMs)]),
    );
    const updatedAt = Math.max(correctTime(version.updatedAt), ...Object.values(fieldTimes));
    const isChanged = Object.keys(version.clockReadings)
      .map(Number)
      .some((timeMs) => correctTime(timeMs) !== timeMs);
    if (isChanged) saveVersion(database, { ...version, fieldTimes, updatedAt });
  }
  database.update(entityVersions).set({ clockReadings: {} }).where(hasReadings).run();
}
