import type { Sample } from '../track/sample';
import { calculateDistanceAlongM, calculateDistanceM, type Position } from '../geometry';
import { WeightedMean } from '../math';
import { findBoatState } from '../replay/boatState';
import { findNearestByTime, sliceAround } from '../track/timeSeries';
import { calculateMidpoint, mapPair, requireBoth } from './pairs';
import type { Checkpoint, Corner, Pair } from './types';

/** A windward mark may have a spacer mark, and a leeward mark may be a gate. */
const MAX_SEPARATION_M: Record<Corner['kind'], number> = {
  bearAway: 100,
  headUp: 150,
  sideChange: 40,
};
const MAX_GAP_S = 1800;
/** A boat that alters course for a mark makes a corner up to this long before it rounds. */
const MAX_APPROACH_DURATION_S = 120;
const ZONE_RADIUS_M = 10;
/** A rounding is within this time of its corner. */
export const ROUNDING_WINDOW_S = 30;
const MIN_REVERSAL_DEPTH_M = 20;
/** The boat is at its apex while it is this close to its furthest point. */
const APEX_DEPTH_M = 5;

/** Whether `candidate` keeps one corner of `match`, and pairs it with a closer one soon after. */
function isCloserMatch(candidate: Pair<Corner>, match: Pair<Corner>): boolean {
  const delaysS = mapPair(candidate, ({ t }, index) => (t - match[index].t) / 1000);
  return (
    Math.min(...delaysS) === 0 &&
    Math.max(...delaysS) <= MAX_APPROACH_DURATION_S &&
    calculateDistanceM(...candidate) < calculateDistanceM(...match)
  );
}

/** Pairs the corners that both boats made at one position, in an order that holds for both. */
function matchCorners([firstCorners, secondCorners]: Pair<Corner[]>): Pair<Corner>[] {
  const candidates = firstCorners.flatMap((first) =>
    sliceAround(secondCorners, first.t, -MAX_GAP_S, MAX_GAP_S)
      .filter((second) => second.kind === first.kind)
      .filter((second) => calculateDistanceM(first, second) <= MAX_SEPARATION_M[first.kind])
      .map((second): Pair<Corner> => [first, second]),
  );
  // Taking the pair that is complete first keeps each lap with the same lap of the other boat.
  const getCompletionT = ([first, second]: Pair<Corner>): number => Math.max(first.t, second.t);
  candidates.sort((left, right) => getCompletionT(left) - getCompletionT(right));

  const matches: Pair<Corner>[] = [];
  for (const candidate of candidates) {
    const last = matches.at(-1);
    if (!last || candidate.every(({ t }, index) => t > last[index].t)) matches.push(candidate);
    else if (isCloserMatch(candidate, last)) matches[matches.length - 1] = candidate;
  }
  return matches;
}

/** Returns the boat in each second around `corner`. */
function listStatesAround(samples: Sample[], corner: Corner): Sample[] {
  return Array.from({ length: 2 * ROUNDING_WINDOW_S + 1 }, (_, index) =>
    findBoatState(samples, corner.t + (index - ROUNDING_WINDOW_S) * 1000),
  ).filter((state) => state !== null);
}

/** Weighting by speed discounts the time for which a boat is stopped beside the mark. */
function findMiddleState(states: Sample[]): Sample | null {
  const meanT = new WeightedMean();
  for (const { t, sogKn } of states) meanT.add(t, sogKn ?? 0);
  return meanT.value === null ? null : findNearestByTime(states, meanT.value);
}

/** Returns the boat where it turned back along the wind, or null if it did not turn back. */
function findApex(states: Sample[], corner: Corner): Sample | null {
  if (corner.kind === 'sideChange' || corner.twdDeg === null) return null;
  const approachDeg = corner.kind === 'bearAway' ? corner.twdDeg : corner.twdDeg + 180;
  const advancesM = states.map((state) => calculateDistanceAlongM(corner, state, approachDeg));
  const maxAdvanceM = Math.max(...advancesM);
  const depthsM = advancesM.map((advanceM) => maxAdvanceM - advanceM);
  if (Math.min(depthsM[0], depthsM[depthsM.length - 1]) < MIN_REVERSAL_DEPTH_M) return null;
  return findMiddleState(states.filter((_, index) => depthsM[index] <= APEX_DEPTH_M));
}

/** Returns the boat halfway through the zone around `mark`, or null if it did not enter it. */
function findPassage(states: Sample[], mark: Position): Sample | null {
  return findMiddleState(
    states.filter((state) => calculateDistanceM(state, mark) <= ZONE_RADIUS_M),
  );
}

/**
 * Returns the marks that both boats rounded. Both are timed in the same way: at their apexes,
 * failing that through one zone between their corners, and failing that at those corners.
 */
export function detectMarks(tracks: Pair<Sample[]>, corners: Pair<Corner[]>): Checkpoint[] {
  return matchCorners(corners).map((match) => {
    const states = mapPair(match, (corner, index) => listStatesAround(tracks[index], corner));
    const apexes = mapPair(match, (corner, index) => findApex(states[index], corner));
    const passages = mapPair(states, (boatStates) =>
      findPassage(boatStates, calculateMidpoint(match)),
    );
    return requireBoth(apexes) ?? requireBoth(passages) ?? match;
  });
}
