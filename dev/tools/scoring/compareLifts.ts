import {
  createTackTracker,
  createVelocityEstimator,
  roundToDecimals,
  type TrackPoint,
} from '@luffline/core';
import { median } from 'simple-statistics';

import { calculateMeanTwdDeg, interpolateTrueTwdDeg, type Truth } from './truth';

/** The smallest shift that a racer tacks on. */
const MIN_CALL_DEG = 5;

interface LiftComparison {
  phoneDeg: number;
  instrumentDeg: number;
}

/**
 * Replays `points` through two live trackers, which are both given the mean direction as the typed
 * wind. One also gets the instrument's direction. Returns the fixes with both lifts.
 */
export function compareLifts(
  points: TrackPoint[],
  truth: Truth,
  twdOffsetDeg: number,
): LiftComparison[] {
  const meanTwdDeg = calculateMeanTwdDeg(truth) + twdOffsetDeg;
  const estimateVelocity = createVelocityEstimator();
  const trackPhone = createTackTracker();
  const trackInstrument = createTackTracker();

  return points.flatMap((point) => {
    const velocity = estimateVelocity(point);
    const sample = { ...velocity, t: point.t, headingDeg: velocity.cogDeg, twdDeg: meanTwdDeg };
    const phoneDeg = trackPhone({ ...sample, measuredTwdDeg: null })?.liftDeg ?? null;
    const instrumentDeg =
      trackInstrument({ ...sample, measuredTwdDeg: interpolateTrueTwdDeg(truth, point.t) })
        ?.liftDeg ?? null;
    return phoneDeg === null || instrumentDeg === null ? [] : { phoneDeg, instrumentDeg };
  });
}

function calculateAgreementPct(comparisons: LiftComparison[]): number | null {
  if (comparisons.length === 0) return null;
  const agreements = comparisons.filter(
    ({ phoneDeg, instrumentDeg }) => phoneDeg * instrumentDeg > 0,
  );
  return Math.round((100 * agreements.length) / comparisons.length);
}

/** A call is a fix at which the phone shows 5° or more. Agreement is having the same sign. */
export function summarizeLifts(comparisons: LiftComparison[]): Record<string, number | null> {
  const calls = comparisons.filter(({ phoneDeg }) => Math.abs(phoneDeg) >= MIN_CALL_DEG);
  const callsInShifts = calls.filter(
    ({ instrumentDeg }) => Math.abs(instrumentDeg) >= MIN_CALL_DEG,
  );
  const errorsDeg = comparisons.map(({ phoneDeg, instrumentDeg }) =>
    Math.abs(phoneDeg - instrumentDeg),
  );
  return {
    fixCount: comparisons.length,
    agreementPct: calculateAgreementPct(comparisons),
    callCount: calls.length,
    callAgreementPct: calculateAgreementPct(calls),
    callInShiftCount: callsInShifts.length,
    callInShiftAgreementPct: calculateAgreementPct(callsInShifts),
    medianErrorDeg: errorsDeg.length > 0 ? roundToDecimals(median(errorsDeg), 1) : null,
  };
}
