import type { Sample } from '../track/sample';
import { interpolateDeg } from '../geometry';
import { findMaxBy, getMiddleItem, interpolateValue, MINUTE_MS } from '../math';
import { joinRuns } from '../track/timeSeries';
import { estimateTwdDeg } from './estimateTwd';
import { calculateMeanWind, calculateMeanWinds, type MeanWind } from './meanWind';
import type { WindEstimate, WindInput, WindOrigin, WindPoint, WindSource } from './types';
import { calculateTwaDeg, calculateVmgKn } from './windAngles';
import { createWindResolver, selectEffectiveRecords } from './windResolver';

/** A masthead unit swings with each wave, and reads wrongly through a turn. */
const LOGGED_WIND_INTERVAL_S = 30;
/** A series gives no value further than this from its nearest point. */
const MAX_POINT_DISTANCE_MS = 2 * MINUTE_MS;
const NO_ESTIMATE: WindEstimate = { estimatedTwdDeg: null, candidateTwdsDeg: [] };
const INTERPOLATORS = { twdDeg: interpolateDeg, twsKn: interpolateValue };

type WindField = keyof typeof INTERPOLATORS;

/** Returns the smoothed series of the instrument values on `samples`, and clears those values. */
function extractLoggedWind(samples: Sample[]): MeanWind[] {
  const loggedSamples = samples.filter(({ twdDeg, twsKn }) => twdDeg !== null || twsKn !== null);
  const series = calculateMeanWinds(loggedSamples, LOGGED_WIND_INTERVAL_S);
  for (const sample of loggedSamples) {
    sample.twdDeg = null;
    sample.twsKn = null;
  }
  return series;
}

/** Interpolates `series` into the samples whose `field` is null, and returns their count. */
function fillFromSeries(samples: Sample[], field: WindField, series: MeanWind[]): number {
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

/** Gives each sample whose `field` is null that of the record in effect, and returns their count. */
function fillFromRecords(samples: Sample[], field: WindField, records: WindPoint[]): number {
  if (records.length === 0) return 0;
  let filledCount = 0;
  let index = 0;
  for (const sample of samples) {
    if (sample[field] !== null) continue;
    while (index + 1 < records.length && records[index + 1].t <= sample.t) index += 1;
    sample[field] = records[index][field];
    filledCount += 1;
  }
  return filledCount;
}

/** Where an instrument or a fleet covers part of the track, its mean serves for the remainder. */
function findEstimate(segments: Sample[][], measuredSeries: MeanWind[]): WindEstimate {
  const measuredDeg = measuredSeries.length > 0 ? calculateMeanWind(measuredSeries).twdDeg : null;
  const estimatedTwdDeg = measuredDeg ?? estimateTwdDeg(segments);
  return { estimatedTwdDeg, candidateTwdsDeg: estimatedTwdDeg === null ? [] : [estimatedTwdDeg] };
}

function assignWindAngles(samples: Sample[]): void {
  for (const sample of samples) {
    if (sample.headingDeg === null || sample.twdDeg === null) continue;
    sample.twaDeg = calculateTwaDeg(sample.headingDeg, sample.twdDeg);
    if (sample.sogKn !== null) sample.vmgKn = calculateVmgKn(sample.sogKn, sample.twaDeg);
  }
}

/**
 * Gives each sample the wind of its best source, with TWA and VMG. The order is the boat's
 * instrument, whose values the samples hold on entry, the fleet, the track around an anchor, and the
 * anchor. The anchor is the wind record in effect, and failing that the estimate.
 */
export function assignWind(segments: Sample[][], input: WindInput): WindOrigin {
  const { windRecords, fleetWindSeries = [] } = input;
  const samples = joinRuns(segments);
  const loggedSeries = extractLoggedWind(samples);
  const resolveRecordedWind = createWindResolver(windRecords);
  const isExact = input.isWindExact === true && windRecords.length > 0;
  const coverages: { source: WindSource; sampleCount: number }[] = [];

  function applySeries(source: WindSource, series: MeanWind[]): void {
    coverages.push({ source, sampleCount: fillFromSeries(samples, 'twdDeg', series) });
    fillFromSeries(samples, 'twsKn', series);
  }

  if (!isExact) {
    applySeries('instrument', loggedSeries);
    applySeries('fleet', fleetWindSeries);
  }

  let estimate = NO_ESTIMATE;
  if (samples.some(({ twdDeg }) => twdDeg === null)) {
    let anchors: WindPoint[] = selectEffectiveRecords(windRecords);
    if (anchors.length === 0) {
      estimate = findEstimate(segments, [...loggedSeries, ...fleetWindSeries]);
      const twdDeg = estimate.estimatedTwdDeg;
      anchors = twdDeg === null ? [] : [{ t: samples[0].t, twdDeg, twsKn: null }];
    }
    const source = resolveRecordedWind(getMiddleItem(samples).t)?.source ?? 'estimated';
    coverages.push({ source, sampleCount: fillFromRecords(samples, 'twdDeg', anchors) });
  }

  const speedRecords = selectEffectiveRecords(windRecords.filter(({ twsKn }) => twsKn !== null));
  fillFromRecords(samples, 'twsKn', speedRecords);
  assignWindAngles(samples);

  const usedCoverages = coverages.filter(({ sampleCount }) => sampleCount > 0);
  const source =
    usedCoverages.length > 0
      ? findMaxBy(usedCoverages, ({ sampleCount }) => sampleCount).source
      : null;
  return { ...estimate, source, resolveRecordedWind };
}
