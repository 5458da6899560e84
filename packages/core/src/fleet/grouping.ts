import { calculateDistanceM, type Position } from '../geometry';
import { MINUTE_MS } from '../math';
import { findBoatState } from '../replay/boatState';
import type { TimeRange } from '../track/types';
import type { DownsampledSession } from './downsample';

const MIN_OVERLAP_MS = MINUTE_MS;
const MAX_SEPARATION_M = 2000;
/** Two receivers on one boat stay this close, and two boats do not. */
const SAME_BOAT_SEPARATION_M = 15;
const MIN_SAME_BOAT_FRACTION = 0.9;
const COMPARED_POSITION_COUNT = 30;

/** Divides `items` into groups that are connected by overlaps in time. It needs no track. */
export function groupByTime<Item>(items: Item[], getRange: (item: Item) => TimeRange): Item[][] {
  const groups: Item[][] = [];
  let group: Item[] = [];
  let groupEndT = -Infinity;
  const sortedItems = [...items].sort(
    (first, second) => getRange(first).startT - getRange(second).startT,
  );
  for (const item of sortedItems) {
    const { startT, endT } = getRange(item);
    if (groupEndT - startT < MIN_OVERLAP_MS) {
      group = [];
      groups.push(group);
    }
    group.push(item);
    groupEndT = Math.max(groupEndT, endT);
  }
  return groups;
}

/** Returns the distance between two boats at evenly spaced times at which both were sailing. */
function listSeparationsM(first: DownsampledSession, second: DownsampledSession): number[] {
  const startT = Math.max(first.samples[0].t, second.samples[0].t);
  const endT = Math.min(...[first, second].map(({ samples }) => samples[samples.length - 1].t));
  if (endT - startT < MIN_OVERLAP_MS) return [];
  const findPosition = ({ samples }: DownsampledSession, t: number): Position | null => {
    const state = findBoatState(samples, t);
    return state?.isSailing ? state : null;
  };
  return Array.from({ length: COMPARED_POSITION_COUNT }).flatMap((_, index) => {
    const t = startT + ((endT - startT) * (index + 0.5)) / COMPARED_POSITION_COUNT;
    const from = findPosition(first, t);
    const to = findPosition(second, t);
    return from && to ? calculateDistanceM(from, to) : [];
  });
}

function areTracksNearby(first: DownsampledSession, second: DownsampledSession): boolean {
  return listSeparationsM(first, second).some((distanceM) => distanceM <= MAX_SEPARATION_M);
}

function areTracksOfOneBoat(first: DownsampledSession, second: DownsampledSession): boolean {
  const separationsM = listSeparationsM(first, second);
  const closeCount = separationsM.filter((distanceM) => distanceM <= SAME_BOAT_SEPARATION_M).length;
  return closeCount > separationsM.length * MIN_SAME_BOAT_FRACTION;
}

/**
 * Returns the groups of boats that are connected by having sailed within 2 km of each other, each
 * in the order of `sessions`. The tracks of one boat's watch and phone are not a fleet.
 */
export function groupByPosition(sessions: DownsampledSession[]): DownsampledSession[][] {
  let groups: DownsampledSession[][] = [];
  for (const session of sessions.filter(({ samples }) => samples.length > 1)) {
    const nearGroups = groups.filter((group) =>
      group.some((other) => areTracksNearby(session, other)),
    );
    const otherGroups = groups.filter((group) => !nearGroups.includes(group));
    groups = [...otherGroups, [...nearGroups.flat(), session]];
  }
  return groups
    .filter(([first, ...others]) => !others.every((other) => areTracksOfOneBoat(first, other)))
    .map((group) => sessions.filter((session) => group.includes(session)));
}
