import {
  analyzeSession,
  calculateSeparationDeg,
  normalizeDeg,
  type Manoeuvre,
  type ManoeuvreType,
  type TrackPoint,
} from '@luffline/core';

import { scoreWind, type WindScore } from './scoreWind';
import { calculateMeanTwdDeg, type Truth } from './truth';

const MATCH_TOLERANCE_MS = 20_000;

type ManoeuvreEvent = Pick<Manoeuvre, 't' | 'type'>;

export interface TrackScore extends WindScore {
  expectedCounts: Record<ManoeuvreType, number>;
  matchedCounts: Record<ManoeuvreType, number>;
  falsePositiveCount: number;
  /** Null if the analysis offered no estimate. */
  twdErrorDeg: number | null;
  /** The error of the nearest of `candidateTwdsDeg`, or null if there is none. */
  candidateErrorDeg: number | null;
}

/** Returns the `expected` events that match a `detected` event one to one, closest pairs first. */
function matchManoeuvres(expected: ManoeuvreEvent[], detected: ManoeuvreEvent[]): ManoeuvreEvent[] {
  const pairs = expected
    .flatMap((truth) =>
      detected.map((detection) => ({ truth, detection, errorMs: Math.abs(truth.t - detection.t) })),
    )
    .filter(
      ({ truth, detection, errorMs }) =>
        truth.type === detection.type && errorMs <= MATCH_TOLERANCE_MS,
    )
    .sort((first, second) => first.errorMs - second.errorMs);
  const matched = new Set<ManoeuvreEvent>();
  for (const { truth, detection } of pairs) {
    if (!matched.has(truth) && !matched.has(detection)) matched.add(truth).add(detection);
  }
  return expected.filter((truth) => matched.has(truth));
}

function countByType(events: ManoeuvreEvent[]): Record<ManoeuvreType, number> {
  const tack = events.filter(({ type }) => type === 'tack').length;
  return { tack, gybe: events.length - tack };
}

/** Analyses the track with the true mean wind direction plus `twdOffsetDeg`. */
export function scoreTrack(
  trackPoints: TrackPoint[],
  truth: Truth,
  twdOffsetDeg: number,
): TrackScore {
  const meanTwdDeg = calculateMeanTwdDeg(truth);
  const twdDeg = normalizeDeg(meanTwdDeg + twdOffsetDeg);
  const analysis = analyzeSession({
    trackPoints,
    windRecords: [{ t: 0, twdDeg, twsKn: null, source: 'manual' }],
    polar: null,
  });
  const { manoeuvres, estimatedTwdDeg, candidateTwdsDeg } = analysis.report;
  const candidateErrorsDeg = candidateTwdsDeg.map((candidateDeg) =>
    calculateSeparationDeg(candidateDeg, meanTwdDeg),
  );
  const matched = matchManoeuvres(truth.manoeuvres, manoeuvres);
  return {
    expectedCounts: countByType(truth.manoeuvres),
    matchedCounts: countByType(matched),
    falsePositiveCount: manoeuvres.length - matched.length,
    twdErrorDeg:
      estimatedTwdDeg === null ? null : calculateSeparationDeg(estimatedTwdDeg, meanTwdDeg),
    candidateErrorDeg: candidateErrorsDeg.length > 0 ? Math.min(...candidateErrorsDeg) : null,
    ...scoreWind(analysis, truth),
  };
}
