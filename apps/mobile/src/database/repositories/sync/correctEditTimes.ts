import { and, eq, ne, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../openDatabase';
import { entityVersions, type Account, type ClockReading } from '../../schema';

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
 * Corrects the times of pending edits that followed a change of the phone's clock: they need the
 * offset of the `current` measurement of the server's clock, in place of the `previous` one.
 */
export function correctEditTimes(
  database: Database,
  previous: Account,
  current: Pick<Account, 'clockOffsetMs' | 'clockMeasuredAt'>,
  bootTimeMs: number,
): void {
  const minTimeMs = previous.clockMeasuredAt;
  const maxTimeMs = current.clockMeasuredAt + CLOCK_TOLERANCE_MS;
  const offsetChangeMs = current.clockOffsetMs - previous.clockOffsetMs;

  function followsClockChange(reading: ClockReading): boolean {
    // Every pending edit was made between the two measurements.
    if (reading.timeMs < minTimeMs || reading.timeMs > maxTimeMs) return true;
    // An equal boot time shows that the clock has not been set since the edit.
    const isOnCurrentClock = Math.abs(reading.bootTimeMs - bootTimeMs) <= CLOCK_TOLERANCE_MS;
    return isOnCurrentClock && Math.abs(offsetChangeMs) > CLOCK_TOLERANCE_MS;
  }

  function correctEditTime(editTimeMs: number, reading: ClockReading | undefined): number {
    if (!reading) return editTimeMs;
    if (!followsClockChange(reading)) return editTimeMs > maxTimeMs ? reading.timeMs : editTimeMs;
    // Clamped, because the clock may have changed more than once.
    const latestTimeMs = Math.min(reading.timeMs + offsetChangeMs, current.clockMeasuredAt);
    const timeMs = Math.max(latestTimeMs, minTimeMs + 1);
    const wasClockAhead = timeMs < reading.timeMs || editTimeMs > maxTimeMs;
    // Otherwise the edit must stay later than the version that it replaced.
    return wasClockAhead ? timeMs : Math.max(editTimeMs, timeMs);
  }

  // A first sync can correct thousands of rows, and building a query costs more than running it.
  const updateStatement = database
    .update(entityVersions)
    .set({
      fieldTimes: sql`${sql.placeholder('fieldTimesJson')}`,
      updatedAt: sql`${sql.placeholder('updatedAt')}`,
    })
    .where(
      and(
        eq(entityVersions.entityType, sql.placeholder('entityType')),
        eq(entityVersions.entityId, sql.placeholder('entityId')),
      ),
    )
    .prepare();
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
    if (!isChanged) continue;
    updateStatement.run({ ...version, fieldTimesJson: JSON.stringify(fieldTimes), updatedAt });
  }
  database.update(entityVersions).set({ clockReadings: {} }).where(hasReadings).run();
}
