import { calculateDistanceM } from '../geometry';
import type { MeasuredTurn } from '../manoeuvres/types';
import { MINUTE_MS } from '../math';
import { findIndexAtOrAfter, getDurationMs, sliceByTime, splitRuns } from '../track/timeSeries';
import { MIN_SAILING_SPEED_KN } from '../track/velocity';
import {
  findMotoringRuns,
  findSteadyTowRuns,
  findUprightRuns,
  findUpwindTowRuns,
  findWindlessRuns,
} from './poweredRuns';
import {
  calculateSpeedQuantileKn,
  ENGINE_SPEED_TOLERANCE,
  findRuns,
  hasDuration,
  INTERVAL_DURATION_MS,
  type TrackInterval,
} from './trackIntervals';
import type { ExcludedPeriod } from './types';

/** Covers the swing at a mooring and the drift of a GPS position. */
const STATIONARY_RADIUS_M = 40;
/** Longer than a lull or a wait for a start, in which a boat also drifts further. */
const MIN_STATIONARY_DURATION_MS = 15 * MINUTE_MS;
/** At either end of a recording, the boat is at its berth or on the beach. */
const MIN_END_STATIONARY_DURATION_MS = 4 * MINUTE_MS;

/** Only record craft hold this speed for a whole interval. */
const MAX_SAILING_SPEED_KN = 45;
/** A rising wind can double a boat's speed up to here. */
const MIN_VEHICLE_SPEED_KN = 15;
const MIN_VEHICLE_SPEED_RATIO = 2;
/** The part at each end of the slower travel that may be the way to or from the water. */
const OUTER_FRACTION = 0.2;

/** Less travel than this between two excluded periods is a walk, a harbour or slow traffic. */
const MIN_SAILING_DURATION_MS = 10 * MINUTE_MS;

function createPeriod(run: TrackInterval[], reason: ExcludedPeriod['reason']): ExcludedPeriod {
  return { startT: run[0].t, endT: run[run.length - 1].to.t, reason };
}

/** Includes the interval on each side of `run`, which holds the acceleration or the braking. */
function createFastPeriod(intervals: TrackInterval[], run: TrackInterval[]): ExcludedPeriod {
  const startIndex = findIndexAtOrAfter(intervals, run[0].t);
  const paddedRun = intervals.slice(Math.max(startIndex - 1, 0), startIndex + run.length + 1);
  return createPeriod(paddedRun, 'powered');
}

export function detectStationaryPeriods(intervals: TrackInterval[]): ExcludedPeriod[] {
  const runs = findRuns(intervals, ({ speedKn }) => speedKn < MIN_SAILING_SPEED_KN).flatMap(
    (run) => {
      let origin = run[0].to;
      return splitRuns(run, (_previous, { to }) => {
        const hasLeft = calculateDistanceM(origin, to) > STATIONARY_RADIUS_M;
        if (hasLeft) origin = to;
        return hasLeft;
      });
    },
  );
  return runs.flatMap((run) => {
    const period = createPeriod(run, 'stationary');
    const isAtEnd = run[0] === intervals[0] || run.at(-1) === intervals.at(-1);
    const minDurationMs = isAtEnd ? MIN_END_STATIONARY_DURATION_MS : MIN_STATIONARY_DURATION_MS;
    const isOnlyGap = run.length === 1;
    return getDurationMs(period) >= minDurationMs && !isOnlyGap ? period : [];
  });
}

/**
 * A drive or a powerboat ride comes before or after the sailing, and is far faster than any of it.
 * A foiler's fast runs are in the middle of the session too, where they raise the reference speed.
 */
export function detectVehiclePeriods(intervals: TrackInterval[]): ExcludedPeriod[] {
  const movingIntervals = intervals.filter(({ speedKn }) => speedKn >= MIN_SAILING_SPEED_KN);
  const slowerIntervals = movingIntervals.filter(({ speedKn }) => speedKn < MIN_VEHICLE_SPEED_KN);
  let sailingKn = MAX_SAILING_SPEED_KN;
  if (hasDuration(slowerIntervals, MIN_SAILING_DURATION_MS)) {
    const outerCount = Math.floor(slowerIntervals.length * OUTER_FRACTION);
    const middleIntervals = sliceByTime(movingIntervals, {
      startT: slowerIntervals[outerCount].t,
      endT: slowerIntervals[slowerIntervals.length - 1 - outerCount].t,
    });
    sailingKn = Math.min(calculateSpeedQuantileKn(middleIntervals, 0.95), MAX_SAILING_SPEED_KN);
  }
  const vehicleKn = Math.min(
    Math.max(sailingKn * MIN_VEHICLE_SPEED_RATIO, MIN_VEHICLE_SPEED_KN),
    MAX_SAILING_SPEED_KN,
  );
  return findRuns(intervals, ({ speedKn }) => speedKn > sailingKn * (1 + ENGINE_SPEED_TOLERANCE))
    .filter((run) => run.filter(({ speedKn }) => speedKn > vehicleKn).length > 1)
    .map((run) => createFastPeriod(intervals, run));
}

/** Finds travel that no sail could drive: into the wind, without wind, upright, too fast or too steady. */
export function detectTowsAndMotoring(
  intervals: TrackInterval[],
  turns: MeasuredTurn[],
  isWindMeasured: boolean,
): ExcludedPeriod[] {
  const tacks = turns.filter(({ type }) => type === 'tack');
  const tows = [...findUpwindTowRuns(intervals, tacks), ...findSteadyTowRuns(intervals, tacks)];
  const motoringRuns = [
    ...findMotoringRuns(intervals, tacks, isWindMeasured),
    ...(isWindMeasured ? findWindlessRuns(intervals) : []),
    ...findUprightRuns(intervals, tacks),
  ];
  return [
    ...motoringRuns.map((run) => createPeriod(run, 'powered')),
    ...tows.map((run) => createFastPeriod(intervals, run)),
  ];
}

/**
 * Sorts `periods`, and joins two of them if there is too little travel between them to be sailing.
 * That travel belongs to the powered period, if either is.
 */
export function joinPeriods(
  periods: ExcludedPeriod[],
  intervals: TrackInterval[],
): ExcludedPeriod[] {
  const movingIntervals = intervals.filter(({ speedKn }) => speedKn >= MIN_SAILING_SPEED_KN);
  const minIntervalCount = Math.min(
    MIN_SAILING_DURATION_MS / INTERVAL_DURATION_MS,
    movingIntervals.length / 2,
  );
  const joinedPeriods: ExcludedPeriod[] = [];
  for (const period of [...periods].sort((first, second) => first.startT - second.startT)) {
    const previous = joinedPeriods.at(-1);
    const timeBetween = { startT: previous?.endT ?? 0, endT: period.startT };
    if (!previous || sliceByTime(movingIntervals, timeBetween).length >= minIntervalCount) {
      joinedPeriods.push({ ...period });
    } else if (previous.reason === period.reason || period.endT <= previous.endT) {
      previous.endT = Math.max(previous.endT, period.endT);
    } else {
      if (previous.reason === 'powered') previous.endT = Math.max(previous.endT, period.startT - 1);
      joinedPeriods.push({ ...period, startT: previous.endT + 1 });
    }
  }
  return joinedPeriods;
}
