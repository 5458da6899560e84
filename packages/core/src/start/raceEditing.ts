import type { ResolvedRace } from '../races/types';
import type { TimeRange } from '../track/types';

const MIN_RACE_DURATION_MS = 10_000;

/** Returns the longest part of `trackRange` outside every race. `races` must be in gun order. */
export function suggestRaceRange(races: readonly ResolvedRace[], trackRange: TimeRange): TimeRange {
  let longestRange = trackRange;
  let longestDurationMs = MIN_RACE_DURATION_MS;
  for (let index = 0; index <= races.length; index += 1) {
    const startT = races[index - 1]?.timeRange.endT ?? trackRange.startT;
    const endT = races[index]?.timeRange.startT ?? trackRange.endT;
    if (endT - startT > longestDurationMs) {
      longestRange = { startT, endT };
      longestDurationMs = endT - startT;
    }
  }
  return longestRange;
}

/** Moves one boundary of `range` to `t`, within `trackRange`, and pushes the other if they meet. */
export function moveRaceBoundary(
  range: TimeRange,
  boundary: keyof TimeRange,
  t: number,
  trackRange: TimeRange,
): TimeRange {
  if (boundary === 'startT') {
    const startT = Math.max(trackRange.startT, Math.min(t, trackRange.endT - MIN_RACE_DURATION_MS));
    return { startT, endT: Math.max(range.endT, startT + MIN_RACE_DURATION_MS) };
  }
  const endT = Math.min(trackRange.endT, Math.max(t, trackRange.startT + MIN_RACE_DURATION_MS));
  return { startT: Math.min(range.startT, endT - MIN_RACE_DURATION_MS), endT };
}

/** A race without `finishT` ends at the next gun, so only its own gun can conflict with `range`. */
export function findOverlappingRace<Race extends { gunT: number; finishT: number | null }>(
  range: TimeRange,
  otherRaces: readonly Race[],
): Race | null {
  const overlapsRange = ({ gunT, finishT }: Race): boolean =>
    gunT < range.endT && (finishT === null ? gunT >= range.startT : finishT > range.startT);
  return otherRaces.find(overlapsRange) ?? null;
}
