import { interpolateDeg } from '../geometry';
import { findIndexAtOrAfter } from '../track/timeSeries';
import type { WindRecord, WindResolver } from './types';

type SpeedRecord = WindRecord & { twsKn: number };

/** Returns the sailor's records, or the model's if the sailor has none, in order of time. */
function selectPreferredRecords<Item extends WindRecord>(records: readonly Item[]): Item[] {
  const sailorRecords = records.filter(({ source }) => source !== 'marine');
  return (sailorRecords.length > 0 ? sailorRecords : [...records]).sort(
    (first, second) => first.t - second.t,
  );
}

/** Equivalent to `findTimeInterval`. This runs for every sample, and the shared one is slower. */
function findInterval<Item extends WindRecord>(
  records: Item[],
  t: number,
): { from: Item; to: Item; fraction: number } {
  const index = findIndexAtOrAfter(records, t);
  const from = records[Math.max(index - 1, 0)];
  const to = records[Math.min(index, records.length - 1)];
  return { from, to, fraction: from === to ? 0 : (t - from.t) / (to.t - from.t) };
}

function interpolateTwsKn(records: SpeedRecord[], t: number): number | null {
  if (records.length === 0) return null;
  const { from, to, fraction } = findInterval(records, t);
  return from.twsKn + (to.twsKn - from.twsKn) * fraction;
}

/**
 * Interpolates direction and speed separately between `windRecords`, which may be in any order.
 * The first and last values hold outside their time range.
 */
export function createWindResolver(windRecords: readonly WindRecord[]): WindResolver {
  const directionRecords = selectPreferredRecords(windRecords);
  const speedRecords = selectPreferredRecords(
    windRecords.filter((record): record is SpeedRecord => record.twsKn !== null),
  );
  const resolveWind: WindResolver = (t) => {
    if (directionRecords.length === 0) return null;
    const { from, to, fraction } = findInterval(directionRecords, t);
    return {
      twdDeg: interpolateDeg(from.twdDeg, to.twdDeg, fraction),
      twsKn: interpolateTwsKn(speedRecords, t),
      source: fraction < 0.5 ? from.source : to.source,
    };
  };
  if (windRecords.length > 1) return resolveWind;

  // Most sessions have one record, and the analysis resolves the wind for every sample.
  const constantWind = resolveWind(0);
  return () => constantWind;
}
