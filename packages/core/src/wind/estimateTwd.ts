import { sum } from 'simple-statistics';

import type { Sample } from '../analysis/types';
import { calculateCircularMeanDeg, normalizeSignedDeg } from '../geometry';
import { createSampleSegments } from '../track/samples';
import type { TrackPoint } from '../track/types';
import { findTurns } from './turns';

export function estimateTwdDeg(segments: Sample[][]): number | null {
  const turns = segments.flatMap(findTurns);
  const [best] = Array.from({ length: 36 }, (_, index) =>
    turns.filter(({ bisectorDeg }) => Math.abs(normalizeSignedDeg(bisectorDeg - index * 10)) < 25),
  ).sort(
    (first, second) =>
      sum(second.map(({ speedLoss }) => speedLoss)) - sum(first.map(({ speedLoss }) => speedLoss)),
  );
  return best.length < 3
    ? null
    : calculateCircularMeanDeg(best.map(({ bisectorDeg }) => bisectorDeg));
}

/** Returns the time and bisector of the last tack in `trackPoints`, or null if there is none. */
export function findLastTackWind(
  trackPoints: TrackPoint[],
  approximateTwdDeg: number | null,
): { t: number; twdDeg: number } | null {
  const tack = createSampleSegments(trackPoints, 'course')
    .flatMap(findTurns)
    .findLast((turn) =>
      approximateTwdDeg === null
        ? turn.speedLoss > 0.15
        : Math.abs(normalizeSignedDeg(turn.bisectorDeg - approximateTwdDeg)) < turn.angleDeg / 2,
    );
  return tack ? { t: tack.t, twdDeg: tack.bisectorDeg } : null;
}
