import {
  calculateCircularMeanDeg,
  calculateMean,
  createWindResolver,
  normalizeDeg,
  roundToDecimals,
  type WindRecord,
} from '@luffline/core';

export type WindReading = Pick<WindRecord, 'twdDeg' | 'twsKn'>;

export function isModelRecord({ source }: WindRecord): boolean {
  return source === 'marine';
}

export function isSailorRecord(record: WindRecord): boolean {
  return !isModelRecord(record);
}

/** Rounds to the precision of the wind form: 1° and 0.1 kn. */
export function roundReading({ twdDeg, twsKn }: WindReading): WindReading {
  return {
    twdDeg: normalizeDeg(Math.round(twdDeg)),
    twsKn: twsKn === null ? null : roundToDecimals(twsKn, 1),
  };
}

/** Returns the rounded mean of the wind that `records` resolve to at `timesMs`. */
export function calculateMeanReading(
  records: WindRecord[],
  timesMs = records.map(({ t }) => t),
): WindReading | null {
  const resolveWind = createWindResolver(records);
  const readings = timesMs.flatMap((t) => resolveWind(t) ?? []);
  const twdDeg = calculateCircularMeanDeg(readings.map((reading) => reading.twdDeg));
  if (twdDeg === null) return null;
  return roundReading({ twdDeg, twsKn: calculateMean(readings, ({ twsKn }) => twsKn) });
}
