import { calculateSeparationDeg } from '../geometry';
import { HOUR_MS, MINUTE_MS } from '../math';
import { runToCompletion } from '../steps/runToCompletion';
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
/** An older tack is a poor estimate of the present wind. */
const MAX_TACK_AGE_MS = 10 * MINUTE_MS;
/** In a shorter history, the gybes of one run can pass for tacks. */
const ESTIMATE_HISTORY_MS = HOUR_MS;

export type TackWind = Pick<WindRecord, 't' | 'twdDeg'>;

/** Whether `turn` is a tack, with no wind to distinguish it from a gybe or rounding. */
function isCertainTack(turn: Turn, { straightMotions }: TrackEvidence): boolean {
  return (
    resemblesTack(turn) &&
    turn.speedLossFraction >= MIN_CERTAIN_TACK_SPEED_LOSS_FRACTION &&
    turn.speedRatio <= MAX_CERTAIN_TACK_SPEED_RATIO &&
    avoidsNoGoZone(turn.bisectorDeg, [...straightMotions])
  );
}

function findLastTackThrough(turns: Turn[], twdDeg: number): Turn | undefined {
  return turns.findLast((turn) => resemblesTack(turn) && passesDirection(turn, twdDeg));
}

function findLastTackWithoutWind(evidence: TrackEvidence): Turn | undefined {
  const certainTacks = evidence.turns.filter((turn) => isCertainTack(turn, evidence));
  const twdDeg = estimateWind(evidence).estimatedTwdDeg;
  const tack = twdDeg === null ? certainTacks.at(-1) : findLastTackThrough(evidence.turns, twdDeg);
  if (!tack) return undefined;
  // Slow turns in opposite directions mean that this boat's gybes look like its tacks.
  const isContradicted = certainTacks.some(
    ({ bisectorDeg }) => calculateSeparationDeg(bisectorDeg, tack.bisectorDeg) > 90,
  );
  return isContradicted ? undefined : tack;
}

/** Returns the time and bisector of the last tack that has 30 s of sailing on either side. */
export function findLastTackWind(
  trackPoints: TrackPoint[],
  approximateTwdDeg: number | null,
): TackWind | null {
  const evidence = runToCompletion(
    measureTrackEvidence(createSampleSegments(trackPoints, 'course')),
  );
  const tack =
    approximateTwdDeg === null
      ? findLastTackWithoutWind(evidence)
      : findLastTackThrough(evidence.turns, approximateTwdDeg);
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
