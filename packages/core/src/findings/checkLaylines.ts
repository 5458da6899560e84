import { sum } from 'simple-statistics';

import { calculateSeparationDeg, METRES_PER_SECOND_PER_KN } from '../geometry';
import { calculateVmgKn } from '../wind/windAngles';
import { calculateCloseHauledTwaDeg, type Beat } from './beats';
import { averageBy, findMaxBy } from './statistics';
import type { CheckResult } from './types';

/** The usual tacking angle needs this many tacks that do not lead to a mark. */
const MIN_TACK_COUNT = 3;
const MIN_EXCESS_ANGLE_DEG = 19;
/** A lower course gains little to windward: the boat tacked around the mark and began a reach. */
const MAX_APPROACH_TWA_DEG = 78;
/** At one mark, a safety margin and a header during the tack can add up to nearly this. */
const MIN_SINGLE_EXCESS_ANGLE_DEG = 24;
/** A header also lowers the course, but only eased sheets make the boat faster. */
const MIN_APPROACH_SPEED_RATIO = 1.08;

interface Overstand {
  legIndex: number;
  /** How far below close-hauled the boat sailed to the mark. */
  excessAngleDeg: number;
  lostM: number;
}

function measureOverstand({ legIndex, approach }: Beat, twaDeg: number): Overstand | null {
  if (!approach) return null;
  const { tack, course } = approach;
  // The course must be low both just after the tack and on average to the mark.
  const approachAngleDeg = calculateSeparationDeg(tack.entry.headingDeg, course.headingDeg);
  const excessAngleDeg = Math.min(tack.turnAngleDeg, approachAngleDeg) - 2 * twaDeg;
  const approachTwaDeg = twaDeg + excessAngleDeg;
  const isOverstood =
    excessAngleDeg >= MIN_EXCESS_ANGLE_DEG &&
    approachTwaDeg <= MAX_APPROACH_TWA_DEG &&
    course.speedKn >= tack.entry.speedKn * MIN_APPROACH_SPEED_RATIO;
  if (!isOverstood) return null;

  const vmgLossKn =
    calculateVmgKn(tack.entry.speedKn, twaDeg) - calculateVmgKn(course.speedKn, approachTwaDeg);
  const lostM = vmgLossKn * METRES_PER_SECOND_PER_KN * course.durationS;
  return lostM > 0 ? { legIndex, excessAngleDeg, lostM } : null;
}

/** A boat that tacks beyond the layline turns further than usual, and then reaches to the mark. */
export function checkLaylines(beats: Beat[]): CheckResult {
  const tacks = beats.flatMap((beat) => beat.tacks);
  const markBeats = beats.filter(({ endsAtMark }) => endsAtMark);
  if (tacks.length < MIN_TACK_COUNT || markBeats.length === 0) return 'insufficientData';

  const twaDeg = calculateCloseHauledTwaDeg(tacks);
  const overstands = markBeats.flatMap((beat) => measureOverstand(beat, twaDeg) ?? []);
  const isConclusive =
    overstands.length > 1 ||
    overstands.some(({ excessAngleDeg }) => excessAngleDeg >= MIN_SINGLE_EXCESS_ANGLE_DEG);
  if (!isConclusive) return 'noFault';
  return {
    finding: {
      kind: 'overstanding',
      count: overstands.length,
      markCount: markBeats.length,
      excessAngleDeg: averageBy(overstands, ({ excessAngleDeg }) => excessAngleDeg),
      lostM: sum(overstands.map(({ lostM }) => lostM)),
    },
    link: { target: 'leg', legIndex: findMaxBy(overstands, ({ lostM }) => lostM).legIndex },
  };
}
