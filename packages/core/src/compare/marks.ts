import type { Sample } from '../analysis/types';
import { calculateDistanceM, type Position } from '../geometry';
import { findBoatState } from '../replay/boatState';
import { WeightedMean } from '../track/means';
import { sliceAround } from '../track/timeSeries';
import { calculateMidpoint, mapPair, requireBoth } from './pairs';
import type { Checkpoint, Corner, Pair } from './types';

/** A windward mark may have a spacer mark, and a leeward mark may be a gate. */
const MAX_SEPARATION_M: Record<Corner['kind'], number> = {
  bearAway: 100,
  headUp: 150,
  sideChange: 40,
};
const MAX_GAP_S = 1800;
const ZONE_RADIUS_M = 10;
const MAX_ZONE_OFFSET_S = 30;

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
  for (const [first, second] of candidates) {
    const last = matches.at(-1);
    if (!last || (first.t > last[0].t && second.t > last[1].t)) matches.push([first, second]);
  }
  return matches;
}

/** Returns the boat halfway through the zone around `mark`, or null if it did not enter it. */
function findPassage(samples: Sample[], corner: Corner, mark: Position): Sample | null {
  const meanOffsetS = new WeightedMean();
  for (let offsetS = -MAX_ZONE_OFFSET_S; offsetS <= MAX_ZONE_OFFSET_S; offsetS += 1) {
    const state = findBoatState(samples, corner.t + offsetS * 1000);
    if (!state || calculateDistanceM(state, mark) > ZONE_RADIUS_M) continue;
    // Weighting by speed discounts the time for which a boat is stopped beside the mark.
    meanOffsetS.add(offsetS, state.sogKn ?? 0);
  }
  if (meanOffsetS.value === null) return null;
  return findBoatState(samples, corner.t + Math.round(meanOffsetS.value) * 1000);
}

/**
 * Returns the marks that both boats rounded. Both are timed through one zone between their corners.
 * Boats that did not share it, as at a gate, are timed at their own corners.
 */
export function detectMarks(tracks: Pair<Sample[]>, corners: Pair<Corner[]>): Checkpoint[] {
  return matchCorners(corners).map((match) => {
    const mark = calculateMidpoint(match);
    const passages = mapPair(match, (corner, index) => findPassage(tracks[index], corner, mark));
    return requireBoth(passages) ?? match;
  });
}
