import { median, medianAbsoluteDeviation } from 'simple-statistics';

import { findMaxBy, findMinBy } from '../../math';
import type { BeatSides, BoatLeg, CourseSide, SideGroup } from '../types';

/** Boats that separate by less than this fraction of the distance sailed are in the same wind. */
const MIN_SEPARATION_RATIO = 0.05;
const MIN_BOAT_COUNT_WITH_MIDDLE = 6;
/** Boat speed alone changes a leg's duration by this fraction. */
const MIN_ADVANTAGE_RATIO = 0.02;

type SideLeg = Pick<BoatLeg, 'lateralOffsetM' | 'durationS' | 'sailedM'> & { sessionId: string };

function calculateMedian(legs: SideLeg[], key: Exclude<keyof SideLeg, 'sessionId'>): number {
  return median(legs.map((leg) => leg[key]));
}

/** Compares the thirds of the fleet, or its halves. Returns null if the boats did not separate. */
export function compareSides(allLegs: SideLeg[]): BeatSides | null {
  if (allLegs.length < 2) return null;
  const legs = [...allLegs].sort((first, second) => first.lateralOffsetM - second.lateralOffsetM);
  const sideCount =
    legs.length >= MIN_BOAT_COUNT_WITH_MIDDLE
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
  const fastest = findMinBy(groups, ({ medianDurationS }) => medianDurationS);
  const slowest = findMaxBy(groups, ({ medianDurationS }) => medianDurationS);
  const advantageS = slowest.medianDurationS - fastest.medianDurationS;
  const spreadS = medianAbsoluteDeviation(legs.map(({ durationS }) => durationS));
  const isClear = advantageS > Math.max(spreadS, fastest.medianDurationS * MIN_ADVANTAGE_RATIO);
  return { groups, favouredSide: isClear ? fastest.side : null, advantageS };
}
