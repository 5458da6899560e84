import { median, sampleRankCorrelation } from 'simple-statistics';

import type { BeatSides, BoatLeg, CourseSide, SideGroup } from '../types';

/** Boats that separate by less than this fraction of the distance sailed are in the same wind. */
const MIN_SEPARATION_RATIO = 0.05;
/** With fewer boats, even a perfect order from one side to the other often occurs by chance. */
export const MIN_SIDE_TEST_BOAT_COUNT = 6;
/** Boat speed alone changes a leg's duration by this fraction. */
const MIN_ADVANTAGE_RATIO = 0.02;
/** Gives a two-sided p of about 0.07. */
const MIN_Z_SCORE = 1.8;

type SideLeg = Pick<BoatLeg, 'lateralOffsetM' | 'durationS' | 'sailedM'> & { sessionId: string };

function calculateMedian(legs: SideLeg[], key: Exclude<keyof SideLeg, 'sessionId'>): number {
  return median(legs.map((leg) => leg[key]));
}

/**
 * Returns the side towards which the boats' durations fall, or null if the rank correlation could
 * be chance. Boats also differ in speed, so some group is always the fastest.
 */
function findFasterSide(legs: SideLeg[]): 'left' | 'right' | null {
  if (legs.length < MIN_SIDE_TEST_BOAT_COUNT) return null;
  const correlation = sampleRankCorrelation(
    legs.map(({ lateralOffsetM }) => lateralOffsetM),
    legs.map(({ durationS }) => durationS),
  );
  const zScore = correlation * Math.sqrt(legs.length - 1);
  if (zScore >= MIN_Z_SCORE) return 'left';
  return zScore <= -MIN_Z_SCORE ? 'right' : null;
}

/** Compares the thirds of the fleet, or its halves. Returns null if the boats did not separate. */
export function compareSides(allLegs: SideLeg[]): BeatSides | null {
  if (allLegs.length < 2) return null;
  const legs = [...allLegs].sort((first, second) => first.lateralOffsetM - second.lateralOffsetM);
  const sideCount =
    legs.length >= MIN_SIDE_TEST_BOAT_COUNT
      ? Math.round(legs.length / 3)
      : Math.floor(legs.length / 2);
  const legsBySide: Record<CourseSide, SideLeg[]> = {
    left: legs.slice(0, sideCount),
    middle: legs.slice(sideCount, -sideCount),
    right: legs.slice(-sideCount),
  };
  const separationM =
    calculateMedian(legsBySide.right, 'lateralOffsetM') -
    calculateMedian(legsBySide.left, 'lateralOffsetM');
  if (separationM < calculateMedian(legs, 'sailedM') * MIN_SEPARATION_RATIO) return null;

  const groups = (['left', 'middle', 'right'] as const)
    .filter((side) => legsBySide[side].length > 0)
    .map((side): SideGroup => ({
      side,
      sessionIds: legsBySide[side].map(({ sessionId }) => sessionId),
      medianDurationS: calculateMedian(legsBySide[side], 'durationS'),
    }));
  const leftLeadS =
    calculateMedian(legsBySide.right, 'durationS') - calculateMedian(legsBySide.left, 'durationS');
  const advantageS = Math.abs(leftLeadS);
  const leadingSide = leftLeadS > 0 ? 'left' : 'right';
  const isClear =
    findFasterSide(legs) === leadingSide &&
    advantageS > calculateMedian(legs, 'durationS') * MIN_ADVANTAGE_RATIO;
  return { groups, favouredSide: isClear ? leadingSide : null, advantageS };
}
