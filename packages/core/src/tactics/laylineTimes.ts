import {
  calculateDistanceAlongM,
  calculateSeparationDeg,
  METRES_PER_SECOND_PER_KN,
  RADIANS_PER_DEG,
  type Position,
} from '../geometry';
import type { TackSide } from '../wind/types';
import type { SteadyTack } from './tackTracker';

/** A boat that runs closer to dead downwind than this has no laylines. */
const MIN_TACKING_ANGLE_DEG = 20;

/** Seconds on the opposite tack until each layline. A negative time is past it. */
export type LaylineTimes = Record<TackSide, number>;

/**
 * The present course, which includes leeway, current and the present shift, gives one tack. The
 * other is a measured tacking angle away, and until there is one, its mirror image in `twdDeg`.
 */
export function calculateLaylineTimes(
  position: Position,
  mark: Position,
  { side, direction, courseDeg, speedKn, tackingAngleDeg }: SteadyTack,
  twdDeg: number,
): LaylineTimes | null {
  const angleDeg = tackingAngleDeg ?? calculateSeparationDeg(courseDeg, 2 * twdDeg - courseDeg);
  if (angleDeg < MIN_TACKING_ANGLE_DEG) return null;
  const turnSign = (side === 'starboard') === (direction === 'upwind') ? 1 : -1;
  const otherCourseDeg = courseDeg + turnSign * angleDeg;

  // Each tack closes the distance at a right angle to the other at this speed.
  const closingSpeedMps = speedKn * METRES_PER_SECOND_PER_KN * Math.sin(angleDeg * RADIANS_PER_DEG);
  const presentTackS =
    calculateDistanceAlongM(position, mark, otherCourseDeg - turnSign * 90) / closingSpeedMps;
  const otherTackS =
    calculateDistanceAlongM(position, mark, courseDeg + turnSign * 90) / closingSpeedMps;
  const isMarkAstern = presentTackS + otherTackS < 0;
  if (isMarkAstern) return null;
  return side === 'starboard'
    ? { port: presentTackS, starboard: otherTackS }
    : { port: otherTackS, starboard: presentTackS };
}
