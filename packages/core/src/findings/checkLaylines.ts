import { sum } from 'simple-statistics';

import { METRES_PER_SECOND_PER_KN } from '../geometry';
import type { Beat } from '../legs/beats';
import { measureExcessAngleDeg } from '../legs/laylines';
import type { MarkLaylines } from '../legs/types';
import { calculateMeanBy, findMaxBy } from '../math';
import { calculateCloseHauledTwaDeg } from '../wind/tacks';
import { calculateVmgKn } from '../wind/windAngles';
import type { CheckResult } from './types';

const MIN_EXCESS_ANGLE_DEG = 19;
/** At one mark, a safety margin and a header during the tack can add up to nearly this. */
const MIN_SINGLE_EXCESS_ANGLE_DEG = 24;
/** Sheets eased by `MIN_EXCESS_ANGLE_DEG` add at least this much speed. */
const MIN_SPEED_RATIO = 1.08;

interface CostlyOverstand {
  legIndex: number;
  excessAngleDeg: number;
  overstoodM: number;
  lostM: number;
}

function findCostlyOverstand(beat: Beat, laylines: MarkLaylines[]): CostlyOverstand | null {
  const { legIndex, approach, referenceTacks } = beat;
  const overstoodM = laylines.find((mark) => mark.legIndex === legIndex)?.overstoodM;
  const excessAngleDeg = measureExcessAngleDeg(beat) ?? 0;
  if (!approach || approach.speedRatio < MIN_SPEED_RATIO) return null;
  if (!overstoodM || excessAngleDeg < MIN_EXCESS_ANGLE_DEG) return null;

  const { tack, course } = approach;
  const twaDeg = calculateCloseHauledTwaDeg(referenceTacks);
  const vmgLossKn =
    calculateVmgKn(tack.entry.speedKn, twaDeg) -
    calculateVmgKn(course.speedKn, twaDeg + excessAngleDeg);
  const lostM = vmgLossKn * METRES_PER_SECOND_PER_KN * course.durationS;
  return lostM > 0 ? { legIndex, excessAngleDeg, overstoodM, lostM } : null;
}

/** Selects the overstands in `laylines` that are too large for a safety margin or a shift. */
export function checkLaylines(beats: Beat[], laylines: MarkLaylines[]): CheckResult {
  const markBeats = beats.filter(({ endsAtMark }) => endsAtMark);
  if (markBeats.every((beat) => beat.referenceTacks.length === 0)) return 'insufficientData';

  const overstands = markBeats.flatMap((beat) => findCostlyOverstand(beat, laylines) ?? []);
  const isConclusive =
    overstands.length > 1 ||
    overstands.some(({ excessAngleDeg }) => excessAngleDeg >= MIN_SINGLE_EXCESS_ANGLE_DEG);
  if (!isConclusive) return 'noFault';
  return {
    finding: {
      kind: 'overstanding',
      count: overstands.length,
      markCount: markBeats.length,
      excessAngleDeg: calculateMeanBy(overstands, ({ excessAngleDeg }) => excessAngleDeg),
      overstoodM: calculateMeanBy(overstands, ({ overstoodM }) => overstoodM),
      lostM: sum(overstands.map(({ lostM }) => lostM)),
    },
    link: { target: 'leg', legIndex: findMaxBy(overstands, ({ lostM }) => lostM).legIndex },
  };
}
