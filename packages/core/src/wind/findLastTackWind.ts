import { calculateSeparationDeg } from '../geometry';
import { findMaxBy } from '../math';
import { createSampleSegments } from '../track/samples';
import type { TrackPoint } from '../track/types';
import { findTurns } from './turns';
import type { WindRecord } from './types';

/** The bisector of a gybe or a mark rounding is further from the wind than this. */
const MAX_SHIFT_DEG = 50;

/**
 * Returns the time and bisector of the last tack that has 30 s of sailing on either side.
 * Without `approximateTwdDeg`, the turn that lost most speed is taken to be a tack.
 */
export function findLastTackWind(
  trackPoints: TrackPoint[],
  approximateTwdDeg: number | null,
): Pick<WindRecord, 't' | 'twdDeg'> | null {
  const turns = createSampleSegments(trackPoints, 'course').flatMap(findTurns);
  if (turns.length === 0) return null;
  const slowestTurn = findMaxBy(turns, ({ speedLossFraction }) => speedLossFraction);
  const referenceDeg = approximateTwdDeg ?? slowestTurn.bisectorDeg;
  const tack = turns.findLast(
    ({ bisectorDeg }) => calculateSeparationDeg(bisectorDeg, referenceDeg) <= MAX_SHIFT_DEG,
  );
  return tack ? { t: tack.t, twdDeg: tack.bisectorDeg } : null;
}
