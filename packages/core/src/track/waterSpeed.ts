import { calculateMean } from '../math';
import type { Steps } from '../steps/runToCompletion';
import type { Sample } from './sample';
import { splitByDuration } from './timeSeries';

const WINDOW_S = 120;
/** A foul tide seldom takes more of a boat's speed than this, and a fair tide seldom adds more. */
const MAX_DIFFERENCE_RATIO = 0.25;
const MIN_TOLERANCE_KN = 0.5;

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
