import { median } from 'simple-statistics';

import { calculateDistanceM, interpolatePosition } from '../../geometry';
import { MAX_SPARSE_FIX_INTERVAL_MS } from '../../track/gaps';
import { findIndexAtOrAfter, findTimeInterval } from '../../track/timeSeries';
import { assertTrackCount } from '../errors';
import type { PointList } from '../fileContent';

type BoatKey = string | number;

const MAX_COMPARISON_COUNT = 20;
/** One boat's consecutive lists can share a fix or two. */
const MIN_COMPARISON_COUNT = 3;
/** Two copies of a track are closer than this, and two boats do not stay so close. */
const MAX_SAME_BOAT_DISTANCE_M = 5;

function getEndT({ points }: PointList): number {
  return points[points.length - 1].t;
}

/** Whether the lists are in different positions at the same time. `later` must not start first. */
function areDifferentBoats(earlier: PointList, later: PointList): boolean {
  const overlapCount = findIndexAtOrAfter(later.points, getEndT(earlier) + 1);
  const stride = Math.ceil(overlapCount / MAX_COMPARISON_COUNT);
  const distancesM: number[] = [];
  for (let index = 0; index < overlapCount; index += stride) {
    const point = later.points[index];
    const { from, to, fraction } = findTimeInterval(earlier.points, point.t);
    if (to.t - from.t > MAX_SPARSE_FIX_INTERVAL_MS) continue;
    distancesM.push(calculateDistanceM(point, interpolatePosition(from, to, fraction)));
  }
  const minComparisonCount = Math.min(MIN_COMPARISON_COUNT, Math.max(later.points.length, 2));
  return distancesM.length >= minComparisonCount && median(distancesM) > MAX_SAME_BOAT_DISTANCE_M;
}

/** Adds each list to the first boat with the same key that it does not contradict. */
function assignLists(
  sortedLists: PointList[],
  getKey: (list: PointList) => BoatKey,
): PointList[][] {
  const boats: { key: BoatKey; lists: PointList[]; latestList: PointList }[] = [];
  for (const list of sortedLists) {
    const key = getKey(list);
    const boat = boats.find(
      (other) => other.key === key && !areDifferentBoats(other.latestList, list),
    );
    if (!boat) {
      assertTrackCount(boats.push({ key, lists: [list], latestList: list }));
      continue;
    }
    boat.lists.push(list);
    if (getEndT(list) > getEndT(boat.latestList)) boat.latestList = list;
  }
  return boats.map(({ lists }) => lists);
}

/**
 * Returns the lists of each boat, with the boats in the file's order. Tracks that only follow one
 * another are one boat's, whatever their names. Each list must be in order of time.
 */
export function groupBoats(lists: PointList[]): PointList[][] {
  const sortedLists = [...lists].sort((first, second) => first.points[0].t - second.points[0].t);
  if (assignLists(sortedLists, () => 0).length === 1) return [sortedLists];
  const fileIndices = new Map(lists.map((list, index) => [list, index]));
  return assignLists(sortedLists, ({ name, trackIndex }) => name ?? trackIndex).sort(
    ([first], [second]) => fileIndices.get(first)! - fileIndices.get(second)!,
  );
}
