import type { Leg } from '../../legs/types';
import type { Sample } from '../../track/sample';
import { sliceAround, sliceByTime, splitByDuration } from '../../track/timeSeries';
import type { TimeRange } from '../../track/types';

/** Long enough to average out waves and GPS noise. */
const INTERVAL_DURATION_S = 10;
/** Over a longer time, changes of speed mostly follow the wind's strength. */
const COMPARISON_WINDOW_S = 150;
const MIN_COMPARISON_COUNT = 6;
/** Boat speed changes with the wind angle, so only similar angles on one tack are compared. */
const MAX_TWA_DIFFERENCE_DEG = 25;
/** A boat below this fraction of its leg's mean speed has stalled, as in a capsize or a calm. */
const STALLED_SPEED_FRACTION = 0.5;
/** A stall can last minutes, at any angle to the wind. */
const STALL_COMPARISON_WINDOW_S = 600;
/** A boat takes about this long to regain its speed after a lull. */
const LULL_LAG_S = 30;
/** In a deeper lull the sails can collapse, so it explains any loss of speed. */
const DEEP_LULL_WIND_RATIO = 0.75;
/** `paceRatio` is rounded to its stored precision, so that Progress derives identical losses. */
export const PACE_RATIO_SCALE = 10_000;

/** Means over a short period of straight sailing. */
export interface SpeedInterval extends TimeRange {
  /** Equal to `startT`. */
  t: number;
  durationS: number;
  sogKn: number;
  isStalled: boolean;
  /** The mean of |TWA|, with the sign of the tack. */
  twaDeg: number;
  /** Towards the leg's end: VMG, or speed on a reach. */
  progressKn: number;
  /** Null unless every sample has a wind speed. */
  twsKn: number | null;
  pctPolar: number | null;
  samples: Sample[];
  /** The progress made, as a fraction of the boat's usual progress around that time. */
  paceRatio: number;
}

/** Returns the mean of an interval's samples, or null unless each one has a % polar. */
export function calculateIntervalPctPolar(pctPolars: (number | null)[]): number | null {
  let pctPolarSum = 0;
  for (const pctPolar of pctPolars) {
    if (pctPolar === null) return null;
    pctPolarSum += pctPolar;
  }
  return pctPolarSum / pctPolars.length;
}

/** Returns null if the boat was not sailing throughout. It sums in one loop, for speed. */
function measureInterval(samples: Sample[], { name, avgSog }: Leg): SpeedInterval | null {
  const sums = { durationS: 0, sogKn: 0, vmgKn: 0, twaDeg: 0, side: 0, twsKn: 0 };
  for (const { isSailing, durationS, sogKn, vmgKn, twaDeg, twsKn } of samples) {
    if (!isSailing || sogKn === null) return null;
    sums.durationS += durationS;
    sums.sogKn += sogKn;
    // A stopped boat may have no course.
    sums.vmgKn += vmgKn ?? 0;
    sums.twaDeg += Math.abs(twaDeg ?? 0);
    sums.side += Math.sign(twaDeg ?? 0);
    sums.twsKn += twsKn ?? NaN;
  }
  const sampleCount = samples.length;
  const endT = samples[sampleCount - 1].t;
  const startT = endT - Math.round(sums.durationS * 1000);
  return {
    t: startT,
    startT,
    endT,
    durationS: (endT - startT) / 1000,
    sogKn: sums.sogKn / sampleCount,
    isStalled: sums.sogKn / sampleCount < (avgSog ?? 0) * STALLED_SPEED_FRACTION,
    twaDeg: (sums.side < 0 ? -sums.twaDeg : sums.twaDeg) / sampleCount,
    progressKn: { beat: sums.vmgKn, reach: sums.sogKn, run: -sums.vmgKn }[name.kind] / sampleCount,
    twsKn: Number.isNaN(sums.twsKn) ? null : sums.twsKn / sampleCount,
    pctPolar: calculateIntervalPctPolar(samples.map(({ pctPolar }) => pctPolar)),
    samples,
    paceRatio: 1,
  };
}

/** Returns the parts of `leg` that no range covers. `ranges` must be in order of `startT`. */
function subtractRanges(leg: TimeRange, ranges: TimeRange[]): TimeRange[] {
  const remainingRanges: TimeRange[] = [];
  let { startT } = leg;
  for (const range of [...ranges, { startT: leg.endT, endT: leg.endT }]) {
    const endT = Math.min(range.startT, leg.endT);
    if (endT > startT) remainingRanges.push({ startT, endT });
    startT = Math.max(startT, range.endT);
  }
  return remainingRanges;
}

function selectNeighbours(
  { t, twaDeg, isStalled }: SpeedInterval,
  intervals: SpeedInterval[],
): SpeedInterval[] {
  const windowS = isStalled ? STALL_COMPARISON_WINDOW_S : COMPARISON_WINDOW_S;
  return sliceAround(intervals, t, -windowS, windowS).filter(
    (other) =>
      !other.isStalled && (isStalled || Math.abs(other.twaDeg - twaDeg) <= MAX_TWA_DIFFERENCE_DEG),
  );
}

function calculateMedianRatio(value: number, usualValues: number[]): number {
  // A typed array sorts natively, which is faster than a selection in JavaScript without a JIT.
  const usualValue = new Float64Array(usualValues).sort()[Math.floor(usualValues.length / 2)];
  return usualValue > 0 ? value / usualValue : 1;
}

/** Returns the lowest wind of the last `LULL_LAG_S` as a fraction of the usual wind, and at most 1. */
function calculateWindRatio(interval: SpeedInterval, neighbours: SpeedInterval[]): number {
  const listWindsKn = (intervals: SpeedInterval[]): number[] =>
    intervals.flatMap(({ twsKn }) => twsKn ?? []);
  const recentWindsKn = listWindsKn([
    interval,
    ...sliceAround(neighbours, interval.t, -LULL_LAG_S, 0),
  ]);
  const usualWindsKn = listWindsKn(neighbours);
  if (usualWindsKn.length === 0) return 1;
  return Math.min(calculateMedianRatio(Math.min(...recentWindsKn), usualWindsKn), 1);
}

function calculatePaceRatio(
  interval: SpeedInterval,
  neighbours: SpeedInterval[],
  hasLoggedWind: boolean,
): number {
  if (neighbours.length < MIN_COMPARISON_COUNT) return 1;
  const speedRatio = calculateMedianRatio(
    interval.sogKn,
    neighbours.map(({ sogKn }) => sogKn),
  );
  if (speedRatio >= 1) return 1;
  // A boat slows about in proportion to the wind, so a lull explains that much.
  const windRatio = hasLoggedWind ? calculateWindRatio(interval, neighbours) : 1;
  if (speedRatio >= windRatio || windRatio < DEEP_LULL_WIND_RATIO) return 1;
  // A slower boat that points higher, or runs deeper, may have lost nothing.
  const progressRatio = calculateMedianRatio(
    interval.progressKn,
    neighbours.map(({ progressKn }) => progressKn),
  );
  return Math.max(speedRatio, progressRatio) / windRatio;
}

/** Divides the straight sailing of `leg` into intervals, and compares each with those around it. */
export function measureSpeedIntervals(
  samples: Sample[],
  leg: Leg,
  countedRanges: TimeRange[],
  hasLoggedWind: boolean,
): SpeedInterval[] {
  const intervals = subtractRanges(leg, countedRanges)
    // The first sample covers the time before the range.
    .flatMap((range) => splitByDuration(sliceByTime(samples, range).slice(1), INTERVAL_DURATION_S))
    .flatMap((intervalSamples) => measureInterval(intervalSamples, leg) ?? []);
  for (const interval of intervals) {
    const neighbours = selectNeighbours(interval, intervals);
    const paceRatio = calculatePaceRatio(interval, neighbours, hasLoggedWind);
    interval.paceRatio = Math.round(paceRatio * PACE_RATIO_SCALE) / PACE_RATIO_SCALE;
  }
  return intervals;
}
