import { calculateBearingDeg, calculateSeparationDeg, normalizeDeg } from '../geometry';
import { calculateMidpoint } from './pairs';
import type { Checkpoint, LegAxis } from './types';

/** A boat can lay a mark that is further off the wind than this. */
const MAX_BEAT_TWA_DEG = 50;
const MIN_RUN_TWA_DEG = 145;

export function calculateLegAxis(start: Checkpoint, end: Checkpoint): LegAxis {
  const rhumbLineDeg = calculateBearingDeg(calculateMidpoint(start), calculateMidpoint(end));
  const { twdDeg } = end[0];
  if (twdDeg !== null) {
    const twaDeg = calculateSeparationDeg(rhumbLineDeg, twdDeg);
    if (twaDeg < MAX_BEAT_TWA_DEG) return { type: 'upwind', bearingDeg: twdDeg };
    if (twaDeg > MIN_RUN_TWA_DEG)
      return { type: 'downwind', bearingDeg: normalizeDeg(twdDeg + 180) };
  }
  return { type: 'reach', bearingDeg: rhumbLineDeg };
}
