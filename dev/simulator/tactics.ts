import { normalizeSignedDeg, RADIANS_PER_DEG } from '@luffline/core';

import { MARKS } from './course';
import { getBestTwaDeg } from './polar';
import type { BoatState, CourseWind, MarkName, SimulationOptions } from './types';

export const PRE_START_DURATION_S = 120;

const ROUNDING_DISTANCE_M = 5;
const LAYLINE_MARGIN_DEG = 3;
const MIN_TURN_INTERVAL_S = 35;
/** Closer to the mark, the boat rounds wide rather than turn twice. */
const MIN_TURN_DISTANCE_M = 45;
const MIN_SHIFT_DEG = 3;
const MIN_SHIFT_TURN_INTERVAL_S = 70;
const MIN_SHIFT_TURN_DISTANCE_M = 400;
const MAX_OFFSET_DEG = 66;

interface SteeringDecision {
  targetTwaDeg: number;
  roundedMark: MarkName | null;
}

/** Call once a second, from the gun. */
type DecideSteering = (boat: BoatState, wind: CourseWind) => SteeringDecision;

/** The boat reaches away on port, tacks, and heads up to close-hauled just before the gun. */
export function getPreStartTwaDeg(elapsedS: number, twsKn: number): number {
  if (elapsedS < 45) return 80;
  return elapsedS < PRE_START_DURATION_S - 15 ? -80 : -getBestTwaDeg(twsKn, 'upwind');
}

/**
 * Beats and runs follow the same rules in terms of an offset: the angle from head to wind on a
 * beat and from dead downwind on a run, positive on the boat's present side.
 */
export function createTactics({ twsKn, faults }: SimulationOptions): DecideSteering {
  const bestOffsetsDeg: Record<MarkName, number> = {
    windward: getBestTwaDeg(twsKn, 'upwind') + (faults.sailingLowDeg ?? 0),
    leeward: 180 - getBestTwaDeg(twsKn, 'downwind'),
  };
  let mark: MarkName = 'windward';
  let sideSign = -1;
  let timeOnSideS = 0;

  function calculateMarkOffsetDeg(boat: BoatState, wind: CourseWind): number {
    const { rightM, upwindM } = MARKS[mark];
    const bearingDeg = Math.atan2(rightM - boat.rightM, upwindM - boat.upwindM) / RADIANS_PER_DEG;
    const markTwaDeg = sideSign * (bearingDeg - wind.shiftDeg);
    return normalizeSignedDeg(mark === 'windward' ? markTwaDeg : 180 - markTwaDeg);
  }

  function calculateRemainingM(boat: BoatState): number {
    return (MARKS[mark].upwindM - boat.upwindM) * (mark === 'windward' ? 1 : -1);
  }

  function shouldChangeSide(boat: BoatState, wind: CourseWind): boolean {
    const remainingM = calculateRemainingM(boat);
    const distanceM = Math.hypot(remainingM, MARKS[mark].rightM - boat.rightM);
    if (timeOnSideS < MIN_TURN_INTERVAL_S || distanceM < MIN_TURN_DISTANCE_M) return false;

    const markOffsetDeg = calculateMarkOffsetDeg(boat, wind);
    const overstandDeg = mark === 'windward' ? (faults.overstandDeg ?? 0) : 0;
    const isOnLayline = -markOffsetDeg > bestOffsetsDeg[mark] + LAYLINE_MARGIN_DEG + overstandDeg;
    if (isOnLayline) return true;

    // A header is adverse on a beat, and a lift on a run.
    const adverseShiftDeg = sideSign * wind.shiftDeg * (mark === 'windward' ? 1 : -1);
    const isPointingAtMark = markOffsetDeg > bestOffsetsDeg[mark] / 2;
    return (
      adverseShiftDeg > MIN_SHIFT_DEG &&
      timeOnSideS > MIN_SHIFT_TURN_INTERVAL_S &&
      remainingM > MIN_SHIFT_TURN_DISTANCE_M &&
      !isPointingAtMark
    );
  }

  return (boat, wind) => {
    timeOnSideS++;
    const roundedMark = calculateRemainingM(boat) < ROUNDING_DISTANCE_M ? mark : null;
    if (roundedMark) {
      mark = mark === 'windward' ? 'leeward' : 'windward';
      timeOnSideS = 0;
    } else if (shouldChangeSide(boat, wind)) {
      sideSign = -sideSign;
      timeOnSideS = 0;
    }

    // A boat that can lay the mark steers straight at it.
    const markOffsetDeg = Math.min(calculateMarkOffsetDeg(boat, wind), MAX_OFFSET_DEG);
    const offsetDeg = Math.max(bestOffsetsDeg[mark], markOffsetDeg);
    return {
      targetTwaDeg: sideSign * (mark === 'windward' ? offsetDeg : 180 - offsetDeg),
      roundedMark,
    };
  };
}
