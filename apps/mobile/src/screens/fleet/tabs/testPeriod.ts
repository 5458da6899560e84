import {
  clampValue,
  findMaxBy,
  getDurationMs,
  MINUTE_MS,
  type FleetRace,
  type TimeRange,
} from '@luffline/core';

const DEFAULT_DURATION_MS = 2 * MINUTE_MS;
/** The first minute of a leg measures the start or the rounding more than boat speed. */
const MAX_DELAY_MS = MINUTE_MS;

/** Returns the times within `range` at which any boat rounded a mark or finished, in order. */
export function listRoundingTs(races: FleetRace[], range: TimeRange): number[] {
  return races
    .flatMap(({ boats }) => boats.flatMap(({ legs }) => legs.map(({ endT }) => endT)))
    .filter((t) => t > range.startT && t < range.endT)
    .sort((first, second) => first - second);
}

/** Returns a period early in the longest interval of `limits` that has no rounding. */
export function suggestPeriod(races: FleetRace[], limits: TimeRange): TimeRange {
  const startTs = [limits.startT, ...listRoundingTs(races, limits)];
  const intervals = startTs.map((startT, index) => ({
    startT,
    endT: startTs.at(index + 1) ?? limits.endT,
  }));
  const longest = findMaxBy(intervals, getDurationMs);
  const durationMs = Math.min(DEFAULT_DURATION_MS, getDurationMs(longest));
  const startT = Math.min(longest.startT + MAX_DELAY_MS, longest.endT - durationMs);
  return { startT, endT: startT + durationMs };
}

/** Keeps the duration of `period` as far as `limits` allow. */
export function shiftPeriod(period: TimeRange, deltaMs: number, limits: TimeRange): TimeRange {
  const durationMs = Math.min(getDurationMs(period), getDurationMs(limits));
  const startT = clampValue(period.startT + deltaMs, limits.startT, limits.endT - durationMs);
  return { startT, endT: startT + durationMs };
}
