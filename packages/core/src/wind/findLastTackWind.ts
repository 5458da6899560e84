import { HOUR_MS, MINUTE_MS } from '../math';
import { createSampleSegments } from '../track/samples';
import type { TrackPoint } from '../track/types';
import { avoidsNoGoZone, estimateWind } from './estimateWind';
import { measureTrackEvidence, type TrackEvidence } from './trackEvidence';
import { passesDirection, resemblesTack, type Turn } from './turns';
import type { WindRecord } from './types';

/** Sails keep drawing through a gybe, which seldom loses this much. */
const MIN_CERTAIN_TACK_SPEED_LOSS_FRACTION = 0.33;
/** A boat is as fast on one tack as on the other, and a rounding changes its speed. */
const MAX_CERTAIN_TACK_SPEED_RATIO = 1.15;
/** An older tack says little about the present wind. */
const MAX_TACK_AGE_MS = 10 * MINUTE_MS;
/** In a shorter history, the gybes of one run can pass for tacks. */
const ESTIMATE_HISTORY_MS = HOUR_MS;

export type TackWind = Pick<WindRecord, 't' | 'twdDeg'>;

/** Whether a turn that resembles a tack is one, with no wind to tell it from a gybe or rounding. */
function isCertainTack(turn: Turn, { straightSteps }: TrackEvidence): boolean {
  return (
    turn.speedLossFraction >= MIN_CERTAIN_TACK_SPEED_LOSS_FRACTION &&
    turn.speedRatio <= MAX_CERTAIN_TACK_SPEED_RATIO &&
    avoidsNoGoZone(turn.bisectorDeg, [...straightSteps])
  );
}

/** Returns the time and bisector of the last tack that has 30 s of sailing on either side. */
export function findLastTackWind(
  trackPoints: TrackPoint[],
  approximateTwdDeg: number | null,
): TackWind | null {
  const evidence = measureTrackEvidence(createSampleSegments(trackPoints, 'course'));
  const twdDeg = approximateTwdDeg ?? estimateWind(evidence).estimatedTwdDeg;
  const tack = evidence.turns
    .filter(resemblesTack)
    .findLast((turn) =>
      twdDeg === null ? isCertainTack(turn, evidence) : passesDirection(turn, twdDeg),
    );
  return tack ? { t: tack.t, twdDeg: tack.bisectorDeg } : null;
}

/** Returns the last tack of a recording if it is recent, and reads only the points that it needs. */
export function findRecentTackWind(
  listPointsSince: (startT: number) => TrackPoint[],
  nowT: number,
  approximateTwdDeg: number | null,
): TackWind | null {
  const historyMs = approximateTwdDeg === null ? ESTIMATE_HISTORY_MS : MAX_TACK_AGE_MS;
  const tack = findLastTackWind(listPointsSince(nowT - historyMs), approximateTwdDeg);
  return tack && nowT - tack.t <= MAX_TACK_AGE_MS ? tack : null;
}
