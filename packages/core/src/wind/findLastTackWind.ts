import { createSampleSegments } from '../track/samples';
import type { TrackPoint } from '../track/types';
import { findTurns, MIN_UNAMBIGUOUS_TACK_SPEED_LOSS, type Turn } from './turns';
import type { WindRecord } from './types';
import { calculateTwaDeg } from './windAngles';

/** A mark rounding's bisector is further from the wind than this. */
const MAX_SHIFT_DEG = 50;

function isTack({ bisectorDeg, speedLoss }: Turn, approximateTwdDeg: number | null): boolean {
  return approximateTwdDeg === null
    ? speedLoss >= MIN_UNAMBIGUOUS_TACK_SPEED_LOSS
    : Math.abs(calculateTwaDeg(bisectorDeg, approximateTwdDeg)) <= MAX_SHIFT_DEG;
}

/** Returns the time and bisector of the last tack that has 30 s of sailing either side of it. */
export function findLastTackWind(
  trackPoints: TrackPoint[],
  approximateTwdDeg: number | null,
): Pick<WindRecord, 't' | 'twdDeg'> | null {
  const tack = createSampleSegments(trackPoints, 'course')
    .flatMap(findTurns)
    .findLast((turn) => isTack(turn, approximateTwdDeg));
  return tack ? { t: tack.t, twdDeg: tack.bisectorDeg } : null;
}
