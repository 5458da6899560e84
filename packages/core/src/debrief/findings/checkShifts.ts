import { mean, sum } from 'simple-statistics';

import { normalizeSignedDeg } from '../../geometry';
import type { Beat } from '../../legs/beats';
import { calculateMeanHeadingDeg } from '../../track/means';
import { joinRuns } from '../../track/timeSeries';
import { TACK_SIDES, type ShiftAnalysis, type TackSide } from '../../wind/types';
import { isSignificantlyPositive } from './significance';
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
  return TACK_SIDES.flatMap((side) => calculateSideLiftsDeg(beat, side));
}

/** Attributes a net loss in `shifts` to the sailor only if the boat usually tacked while lifted. */
export function checkShifts(allBeats: Beat[], shifts: ShiftAnalysis | null): CheckResult {
  const gainsByLeg = new Map(shifts?.legGains.map((gain) => [gain.legIndex, gain]));
  const beats = allBeats.filter(({ legIndex }) => gainsByLeg.has(legIndex));
  const tackCount = sum(beats.map(({ tacks }) => tacks.length));
  if (tackCount < MIN_TACK_COUNT) return 'insufficientData';
  const liftsDeg = beats.flatMap(calculateLiftsDeg);
  const liftDeg = mean(liftsDeg);
  if (liftDeg < MIN_LIFT_DEG || !isSignificantlyPositive(liftsDeg)) return 'noFault';

  const legGains = beats.flatMap(({ legIndex }) => gainsByLeg.get(legIndex) ?? []);
  const lostM = -sum(legGains.map(({ gainM }) => gainM));
  if (lostM <= 0) return 'noFault';
  return { kind: 'headedTack', tackCount, liftDeg, lostM };
}
