import { interpolateDeg } from '../geometry';
import { interpolateValue, MINUTE_MS } from '../math';
import { ITEMS_PER_STEP, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { findIndexAtOrAfter } from '../track/timeSeries';
import type { MeanWind } from './meanWind';
import type { WindField } from './types';

/** A series gives no value further than this from its nearest point. */
const MAX_POINT_DISTANCE_MS = 2 * MINUTE_MS;
const INTERPOLATORS = { twdDeg: interpolateDeg, twsKn: interpolateValue };

export interface FillCounts {
  filledCount: number;
  /** The filled samples in which the boat was sailing. */
  sailingCount: number;
}

function isNear(t: number, pointT: number): boolean {
  return t >= pointT - MAX_POINT_DISTANCE_MS && t <= pointT + MAX_POINT_DISTANCE_MS;
}

/** Interpolates `series` into the samples whose `field` is null. */
export function* fillFromSeries(
  samples: Sample[],
  field: WindField,
  series: MeanWind[],
): Steps<FillCounts> {
  const points = series.filter((point) => point[field] !== null);
  const interpolate = INTERPOLATORS[field];
  let filledCount = 0;
  let sailingCount = 0;
  let sampleIndex = 0;
  // The first and last intervals lie outside the series, and have one point at both ends.
  for (let index = 0; points.length > 0 && index <= points.length; index += 1) {
    const from = points[index > 0 ? index - 1 : 0];
    const to = index < points.length ? points[index] : from;
    const endT = index < points.length ? to.t : Infinity;
    const fromValue = from[field] ?? 0;
    const toValue = to[field] ?? 0;
    for (; sampleIndex < samples.length && samples[sampleIndex].t <= endT; sampleIndex += 1) {
      if (sampleIndex % ITEMS_PER_STEP === 0) yield;
      const sample = samples[sampleIndex];
      const { t } = sample;
      if (sample[field] !== null || !(isNear(t, from.t) || isNear(t, to.t))) continue;
      const fraction = from === to ? 0 : (t - from.t) / (to.t - from.t);
      sample[field] = interpolate(fromValue, toValue, fraction);
      filledCount += 1;
      if (sample.isSailing) sailingCount += 1;
    }
  }
  return { filledCount, sailingCount };
}

/** Assigns `value` to the samples whose `field` is null. */
export function fillWithValue(
  samples: Sample[],
  field: WindField,
  value: number | null,
): FillCounts {
  let filledCount = 0;
  let sailingCount = 0;
  for (const sample of samples) {
    if (sample[field] !== null) continue;
    sample[field] = value;
    filledCount += 1;
    if (sample.isSailing) sailingCount += 1;
  }
  return { filledCount, sailingCount };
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
