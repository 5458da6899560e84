import { calculateComponents } from '../geometry';
import { calculateMean } from '../math';
import { ITEMS_PER_STEP, type Steps } from '../steps/runToCompletion';
import type { Sample } from './sample';
import { splitByDuration } from './timeSeries';

const WINDOW_S = 120;
/** A foul tide seldom takes more of a boat's speed than this, and a fair tide seldom adds more. */
const MAX_DIFFERENCE_RATIO = 0.25;
const MIN_TOLERANCE_KN = 0.5;
/** A track is a round trip if its net displacement is below this fraction of its distance. */
const MAX_DISPLACEMENT_RATIO = 0.25;

/** A fouled paddle wheel reads low or zero. */
export function isWaterSpeedPlausible(stwKn: number, sogKn: number): boolean {
  const toleranceKn = Math.max(Math.max(stwKn, sogKn) * MAX_DIFFERENCE_RATIO, MIN_TOLERANCE_KN);
  return Math.abs(stwKn - sogKn) <= toleranceKn;
}

/** Clears `stwKn` in each two minutes of `segment` whose mean is implausible against SOG. */
export function* discardImplausibleWaterSpeeds(segment: Sample[]): Steps<void> {
  const loggedSamples = segment.filter(({ stwKn }) => stwKn !== null);
  for (const samples of splitByDuration(loggedSamples, WINDOW_S)) {
    yield;
    const stwKn = calculateMean(samples, (sample) => sample.stwKn) ?? 0;
    const sogKn = calculateMean(samples, (sample) => sample.sogKn) ?? 0;
    if (isWaterSpeedPlausible(stwKn, sogKn)) continue;
    for (const sample of samples) sample.stwKn = null;
  }
}

/**
 * Returns the factor that corrects `stwKn`, or 1 unless `samples` make a round trip. Over a round
 * trip a steady current adds as much speed as it removes, when each is weighted by distance, so the
 * remaining difference from SOG is the log's error.
 */
function* estimateLogFactor(samples: Sample[]): Steps<number> {
  const sums = { distance: 0, east: 0, north: 0, weightedSog: 0, weightedStw: 0 };
  for (const [index, { sogKn, stwKn, cogDeg, durationS }] of samples.entries()) {
    if (index % ITEMS_PER_STEP === 0) yield;
    if (sogKn === null || stwKn === null || cogDeg === null) continue;
    const distance = sogKn * durationS;
    const [east, north] = calculateComponents(distance, cogDeg);
    sums.distance += distance;
    sums.east += east;
    sums.north += north;
    sums.weightedSog += sogKn * distance;
    sums.weightedStw += stwKn * distance;
  }
  const isRoundTrip = Math.hypot(sums.east, sums.north) < sums.distance * MAX_DISPLACEMENT_RATIO;
  return isRoundTrip && sums.weightedStw > 0 ? sums.weightedSog / sums.weightedStw : 1;
}

/** Corrects a log that reads low or high on every course, which would otherwise show as boat speed. */
export function* calibrateWaterSpeeds(segments: Sample[][]): Steps<void> {
  const loggedSamples = segments.flatMap((segment) =>
    segment.filter(({ stwKn }) => stwKn !== null),
  );
  const logFactor = yield* estimateLogFactor(loggedSamples);
  for (const sample of loggedSamples) {
    if (sample.stwKn !== null) sample.stwKn *= logFactor;
  }
}
