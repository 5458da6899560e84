import { findIndexAtOrAfter } from '../track/timeSeries';
import type { WindField, WindRecord, WindResolver } from './types';

/**
 * Returns the records that give `field`, in order of time. The model's apply only until the
 * sailor's first, so a fetch that completes late never replaces what the sailor entered.
 */
export function selectEffectiveRecords(
  windRecords: readonly WindRecord[],
  field: WindField,
): WindRecord[] {
  const records = windRecords
    .filter((record) => record[field] !== null)
    .sort((first, second) => first.t - second.t);
  const firstSailorT = records.find(({ source }) => source !== 'marine')?.t ?? Infinity;
  return records.filter(({ source, t }) => source !== 'marine' || t < firstSailorT);
}

/** Whether two records of equal precedence apply from the same time, so that only one can. */
export function areConflictingWindRecords(first: WindRecord, second: WindRecord): boolean {
  return first.t === second.t && (first.source === 'marine') === (second.source === 'marine');
}

function findRecordInEffect(records: WindRecord[], t: number): WindRecord | undefined {
  let nextIndex = findIndexAtOrAfter(records, t);
  while (records.at(nextIndex)?.t === t) nextIndex += 1;
  return records.at(Math.max(nextIndex - 1, 0));
}

/**
 * Each of `windRecords`, which may be in any order, applies from its own time onward, and the first
 * also applies before it. Direction and speed are resolved separately.
 */
export function createWindResolver(windRecords: readonly WindRecord[]): WindResolver {
  const directionRecords = selectEffectiveRecords(windRecords, 'twdDeg');
  const speedRecords = selectEffectiveRecords(windRecords, 'twsKn');
  return (t) => {
    const record = findRecordInEffect(directionRecords, t);
    if (!record) return null;
    const twsKn = findRecordInEffect(speedRecords, t)?.twsKn ?? null;
    return { twdDeg: record.twdDeg, twsKn, source: record.source };
  };
}
