import { mean, sum } from 'simple-statistics';

import { normalizeSignedDeg, RADIANS_PER_DEG } from '../geometry';
import { calculateMeanHeadingDeg } from '../track/means';
import { joinRuns } from '../track/timeSeries';
import type { TackSide } from '../wind/types';
import { calculateBoardDistanceM, calculateCloseHauledTwaDeg, type Beat } from './beats';
import { findMaxBy, isSignificantlyPositive } from './statistics';
import type { CheckResult } from './types';

const MIN_TACK_COUNT = 5;
const MIN_LIFT_DEG = 4;

function calculateSideLiftsDeg({ boards, tacks }: Beat, side: TackSide): number[] {
  const sideBoards = boards.filter((board) => board.side === side);
  const meanHeadingDeg = calculateMeanHeadingDeg(
    joinRuns(sideBoards.map(({ samples }) => samples)),
  );
  if (meanHeadingDeg === null) return [];
  const liftSign = side === 'starboard' ? 1 : -1;
  return tacks
    .filter(({ fromSide }) => fromSide === side)
    .map(({ entry }) => liftSign * normalizeSignedDeg(entry.headingDeg - meanHeadingDeg));
}

/** Returns, for each tack, how far the entry heading was above the beat's mean on that side. */
function calculateLiftsDeg(beat: Beat): number[] {
  return [...calculateSideLiftsDeg(beat, 'port'), ...calculateSideLiftsDeg(beat, 'starboard')];
}

/**
 * A boat that tacks while lifted sails the headed tack. Its mean course is then wider than its
 * close-hauled angle by the mean of those lifts.
 */
export function checkShifts(beats: Beat[]): CheckResult {
  const tacks = beats.flatMap((beat) => beat.tacks);
  if (tacks.length < MIN_TACK_COUNT) return 'insufficientData';
  const liftsDeg = beats.flatMap(calculateLiftsDeg);
  const liftDeg = mean(liftsDeg);
  if (liftDeg < MIN_LIFT_DEG || !isSignificantlyPositive(liftsDeg)) return 'noFault';

  const twaDeg = calculateCloseHauledTwaDeg(tacks);
  const lostFraction =
    Math.cos(twaDeg * RADIANS_PER_DEG) - Math.cos((twaDeg + liftDeg) * RADIANS_PER_DEG);
  const lostM = calculateBoardDistanceM(beats.flatMap(({ boards }) => boards)) * lostFraction;
  const { legIndex } = findMaxBy(beats, (beat) => sum(calculateLiftsDeg(beat)));
  return {
    finding: { kind: 'headedTack', tackCount: tacks.length, liftDeg, lostM },
    link: { target: 'leg', legIndex },
  };
}
