import type { Sample } from '../track/sample';
import { calculateDistanceAlongM, calculateDistanceM, type Position } from '../geometry';
import { findBoatState } from '../replay/boatState';
import { findIndexAtOrAfter } from '../track/timeSeries';
import { calculateMidpoint, mapPair, requireBoth } from './pairs';
import type { Lead, Pair, SharedLeg } from './types';

/** Returns null while either boat is in a gap or off the shared course. */
export type LeadResolver = (t: number) => Lead | null;

interface CoursePosition {
  legIndex: number;
  remainingM: number;
}

/** The distance made along the wind for each metre sailed at 45° to it. */
const LAYLINE_RATIO = Math.SQRT1_2;

/**
 * Returns the distance to the end of `leg`: along the wind on a beat or run, and direct on a reach.
 * Beyond a layline the direct distance decides, so a boat gains nothing by overstanding.
 */
function calculateRemainingM(leg: SharedLeg, boatIndex: 0 | 1, position: Position): number {
  const directM = calculateDistanceM(position, leg.end[boatIndex]);
  if (leg.type === 'reach') return directM;
  const alongWindM = calculateDistanceAlongM(position, calculateMidpoint(leg.end), leg.bearingDeg);
  return Math.max(alongWindM, directM * LAYLINE_RATIO);
}

/** Each call of the result takes logarithmic time in the length of the tracks. */
export function createLeadResolver(tracks: Pair<Sample[]>, legs: SharedLeg[]): LeadResolver {
  const legEnds = mapPair(tracks, (_, boatIndex) => legs.map(({ end }) => end[boatIndex]));

  function findCoursePosition(boatIndex: 0 | 1, t: number): CoursePosition | null {
    const legIndex = findIndexAtOrAfter(legEnds[boatIndex], t);
    const leg = legs.at(legIndex);
    const state = findBoatState(tracks[boatIndex], t);
    if (!leg || !state || t < leg.start[boatIndex].t) return null;
    return { legIndex, remainingM: calculateRemainingM(leg, boatIndex, state) };
  }

  /** The rest of the trailing boat's leg, plus what the leader has made since that leg's mark. */
  function calculateLeadAcrossMarksM(positions: Pair<CoursePosition>, leaderIndex: 0 | 1): number {
    const leader = positions[leaderIndex];
    const trailer = positions[1 - leaderIndex];
    const lengthM = legs
      .slice(trailer.legIndex + 1, leader.legIndex + 1)
      .reduce(
        (sumM, leg) => sumM + calculateRemainingM(leg, leaderIndex, leg.start[leaderIndex]),
        0,
      );
    return trailer.remainingM + Math.max(0, lengthM - leader.remainingM);
  }

  return (t) => {
    const positions = requireBoth([findCoursePosition(0, t), findCoursePosition(1, t)]);
    if (!positions) return null;
    const [first, second] = positions;
    const leg = legs[Math.max(first.legIndex, second.legIndex)];
    if (first.legIndex === second.legIndex) {
      return { distanceM: second.remainingM - first.remainingM, leg };
    }
    return first.legIndex > second.legIndex
      ? { distanceM: calculateLeadAcrossMarksM(positions, 0), leg }
      : { distanceM: -calculateLeadAcrossMarksM(positions, 1), leg };
  };
}
