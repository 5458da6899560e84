import { interpolateDeg } from '../geometry';
import { interpolateValue, MINUTE_MS } from '../math';
import type { Sample } from '../track/sample';
import { findIndexAtOrAfter } from '../track/timeSeries';
import type { MeanWind } from './meanWind';
import type { WindField } from './types';

/** A series gives no value further than this from its nearest point. */
const MAX_POINT_DISTANCE_MS = 2 * MINUTE_MS;
const INTERPOLATORS = { twdDeg: interpolateDeg, twsKn: interpolateValue };

/** Interpolates `series` into the samples whose `field` is null, and returns their count. */
export function fillFromSeries(samples: Sample[], field: WindField, series: MeanWind[]): number {
  const points = series.flatMap(({ t, [field]: value }) => (value === null ? [] : { t, value }));
  if (points.length === 0) return 0;
  const interpolate = INTERPOLATORS[field];
  let filledCount = 0;
  let nextIndex = 0;
  for (const sample of samples) {
    if (sample[field] !== null) continue;
    const { t } = sample;
    while (nextIndex < points.length && points[nextIndex].t < t) nextIndex += 1;
    const from = points[nextIndex === 0 ? 0 : nextIndex - 1];
    const to = nextIndex < points.length ? points[nextIndex] : from;
    if (Math.min(Math.abs(t - from.t), Math.abs(to.t - t)) > MAX_POINT_DISTANCE_MS) continue;
    const fraction = from === to ? 0 : (t - from.t) / (to.t - from.t);
    sample[field] = interpolate(from.value, to.value, fraction);
    filledCount += 1;
  }
  return filledCount;
}

/** Assigns `value` to the samples whose `field` is null, and returns their count. */
export function fillWithValue(samples: Sample[], field: WindField, value: number | null): number {
  let filledCount = 0;
  for (const sample of samples) {
    if (sample[field] !== null) continue;
    sample[field] = value;
    filledCount += 1;
  }
  return filledCount;
}

/** Pairs each of `records` with the time from which it applies and the samples until the next. */
export function splitByRecord<Item extends { t: number }>(
  samples: Sample[],
  records: Item[],
): { record: Item; startT: number; samples: Sample[] }[] {
  return records.map((record, index) => {
    const startT = index === 0 ? -Infinity : record.t;
    const endIndex = findIndexAtOrAfter(samples, records.at(index + 1)?.t ?? Infinity);
    return {
      record,
      startT,
      samples: samples.slice(findIndexAtOrAfter(samples, startT), endIndex),
    };
  });
}
