import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceAlongM,
  calculateDistanceM,
  calculateSeparationDeg,
  METRES_PER_SECOND_PER_KN,
  normalizeDeg,
  RADIANS_PER_DEG,
  type Position,
} from '../geometry';
import { roundToDecimals } from '../math';
import type { TrackPoint } from '../track/types';
import type { LineBias, LineOffset, OrientedLine } from './types';

const MIN_FAVOURED_BIAS_DEG = 1;
const MIN_TIME_TO_BURN_SPEED_KN = 0.5;
/** Below this, the course does not show where the bow points. */
const MIN_STEERAGE_SPEED_KN = 1;

interface BowInput extends Pick<TrackPoint, 'headingDeg' | 'sogKn' | 'twdDeg'> {
  hasCompassHeading: boolean;
  /** From the receiver forward to the bow. */
  bowOffsetM: number;
}

/** Without a compass, a stopped boat is taken to be head to wind, as it is before a start. */
export function calculateBowPosition(position: Position, input: BowInput): Position {
  const { hasCompassHeading, headingDeg, sogKn, twdDeg, bowOffsetM } = input;
  const hasHeading = hasCompassHeading || (sogKn ?? 0) >= MIN_STEERAGE_SPEED_KN;
  const bowBearingDeg = hasHeading ? headingDeg : twdDeg;
  if (bowOffsetM === 0 || bowBearingDeg === null) return { lat: position.lat, lon: position.lon };
  return calculateDestination(position, bowOffsetM, bowBearingDeg);
}

function calculateFirstLegBearingDeg({ twdDeg, isDownwindStart }: OrientedLine): number {
  return isDownwindStart ? twdDeg + 180 : twdDeg;
}

/**
 * The favoured end is the one further upwind, or further downwind for a downwind start.
 * `biasDeg` is rounded to 0.1°.
 */
export function calculateLineBias(line: OrientedLine): LineBias {
  const lineBearingDeg = calculateBearingDeg(line.pin, line.boatEnd);
  const boatBiasDeg =
    90 - calculateSeparationDeg(lineBearingDeg, calculateFirstLegBearingDeg(line));
  const biasDeg = roundToDecimals(Math.abs(boatBiasDeg), 1);
  if (biasDeg < MIN_FAVOURED_BIAS_DEG) return { biasDeg, favoured: 'square' };
  return { biasDeg, favoured: boatBiasDeg > 0 ? 'boat' : 'pin' };
}

/** Returns how far the favoured end is ahead of the other, measured along the wind. */
export function calculateAdvantageM({ pin, boatEnd, twdDeg }: OrientedLine): number {
  return Math.abs(calculateDistanceAlongM(pin, boatEnd, twdDeg));
}

/** Returns the bearing, in [0, 360), that crosses the line at a right angle onto the course. */
export function calculateCourseSideBearingDeg(line: OrientedLine): number {
  const normalDeg = calculateBearingDeg(line.pin, line.boatEnd) - 90;
  const facesCourse = calculateSeparationDeg(normalDeg, calculateFirstLegBearingDeg(line)) <= 90;
  return normalizeDeg(facesCourse ? normalDeg : normalDeg + 180);
}

export function calculateLineOffset(line: OrientedLine, position: Position): LineOffset {
  const { pin, boatEnd } = line;
  const alongLineM = calculateDistanceAlongM(pin, position, calculateBearingDeg(pin, boatEnd));
  return {
    distanceM: calculateDistanceAlongM(position, pin, calculateCourseSideBearingDeg(line)),
    fractionFromPin: alongLineM / calculateDistanceM(pin, boatEnd),
  };
}

/**
 * Returns `remainingS` less the time needed to reach the line, so a positive result is early.
 * Returns null when `distanceM` is negative or `sogKn` is under 0.5.
 */
export function calculateTimeToBurnS({
  remainingS,
  distanceM,
  sogKn,
}: {
  remainingS: number;
  distanceM: number;
  sogKn: number | null;
}): number | null {
  if (sogKn === null || sogKn < MIN_TIME_TO_BURN_SPEED_KN || distanceM < 0) return null;
  return remainingS - distanceM / (sogKn * METRES_PER_SECOND_PER_KN);
}

/**
 * Like `calculateTimeToBurnS`, for a boat that sails to the line close-hauled on starboard tack at
 * `target`. Returns null for a downwind start.
 */
export function calculateTargetTimeToBurnS(
  line: OrientedLine,
  target: { speedKn: number; twaDeg: number },
  approach: { remainingS: number; distanceM: number },
): number | null {
  if (line.isDownwindStart) return null;
  const approachAngleDeg = line.twdDeg - target.twaDeg - calculateCourseSideBearingDeg(line);
  const closingSpeedKn = target.speedKn * Math.cos(approachAngleDeg * RADIANS_PER_DEG);
  return calculateTimeToBurnS({ ...approach, sogKn: closingSpeedKn });
}
