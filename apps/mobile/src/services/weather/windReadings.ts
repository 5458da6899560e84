import {
  calculateCircularMeanDeg,
  calculateMean,
  createWindResolver,
  normalizeDeg,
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
    twsKn: twsKn === null ? null : Math.round(twsKn * 10) / 10,
  };
}

/** Returns the rounded mean of the wind that `records` resolve to at `times`. */
export function calculateMeanReading(
  records: WindRecord[],
  times = records.map(({ t }) => t),
): WindReading | null {
  const resolveWind = createWindResolver(records);
  const readings = times.flatMap((t) => resolveWind(t) ?? []);
  const twdDeg = calculateCircularMeanDeg(readings.map((reading) => reading.twdDeg));
  if (twdDeg === null) return null;
  return roundReading({ twdDeg, twsKn: calculateMean(readings, ({ twsKn }) => twsKn) });
}
