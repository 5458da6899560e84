import { calculateDistanceM } from '../geometry';
import type { MeasuredTurn } from '../manoeuvres/types';
import { calculateMean, MINUTE_MS } from '../math';
import type { Sample } from '../track/sample';
import { findIndexAtOrAfter, getDurationMs, sliceByTime, splitRuns } from '../track/timeSeries';
import { calculateVelocity, MIN_SAILING_SPEED_KN } from '../track/velocity';
import {
  findMotoringRuns,
  findSteadyTowRuns,
  findUprightRuns,
  findUpwindTowRuns,
} from './poweredRuns';
import {
  calculateSpeedQuantileKn,
  ENGINE_SPEED_TOLERANCE,
  findRuns,
  hasDuration,
  STEP_DURATION_MS,
  type Step,
} from './stepRuns';
import type { ExcludedPeriod } from './types';

/** Covers the swing at a mooring and the drift of a GPS position. */
const STATIONARY_RADIUS_M = 40;
/** Longer than a lull or a wait for a start, in which a boat also drifts further. */
const MIN_STATIONARY_DURATION_MS = 15 * MINUTE_MS;
/** At either end of a recording, the boat is at its berth or on the beach. */
const MIN_END_STATIONARY_DURATION_MS = 4 * MINUTE_MS;

/** Only record craft hold this speed for a whole step. */
const MAX_SAILING_SPEED_KN = 45;
/** A rising wind can double a boat's speed up to here. */
const MIN_VEHICLE_SPEED_KN = 15;
const MIN_VEHICLE_SPEED_RATIO = 2;
/** The part at each end of the slower travel that may be the way to or from the water. */
const OUTER_FRACTION = 0.2;

/** Less travel than this between two excluded periods is a walk, a harbour or slow traffic. */
const MIN_SAILING_DURATION_MS = 10 * MINUTE_MS;

function calculateMeanHeelDeg(samples: Sample[], from: Sample, to: Sample): number | null {
  if (from.heelDeg === null) return null;
  return calculateMean(
    sliceByTime(samples, { startT: from.t, endT: to.t }),
    ({ heelDeg }) => heelDeg,
  );
}

export function createTrackSteps(samples: Sample[]): Step[] {
  const steps: Step[] = [];
  const lastIndex = samples.length - 1;
  for (let index = 0; index < lastIndex;) {
    const from = samples[index];
    index = Math.min(findIndexAtOrAfter(samples, from.t + STEP_DURATION_MS), lastIndex);
    const to = samples[index];
    const meanHeelDeg = calculateMeanHeelDeg(samples, from, to);
    steps.push({ t: from.t, from, to, meanHeelDeg, ...calculateVelocity(from, to) });
  }
  return steps;
}

function createPeriod(run: Step[], reason: ExcludedPeriod['reason']): ExcludedPeriod {
  return { startT: run[0].t, endT: run[run.length - 1].to.t, reason };
}

/** Includes the step on each side of `run`, which holds the acceleration or the braking. */
function createFastPeriod(steps: Step[], run: Step[]): ExcludedPeriod {
  const startIndex = findIndexAtOrAfter(steps, run[0].t);
  const paddedRun = steps.slice(Math.max(startIndex - 1, 0), startIndex + run.length + 1);
  return createPeriod(paddedRun, 'powered');
}

export function detectStationaryPeriods(steps: Step[]): ExcludedPeriod[] {
  const runs = findRuns(steps, ({ speedKn }) => speedKn < MIN_SAILING_SPEED_KN).flatMap((run) => {
    let origin = run[0].to;
    return splitRuns(run, (_previous, { to }) => {
      const hasLeft = calculateDistanceM(origin, to) > STATIONARY_RADIUS_M;
      if (hasLeft) origin = to;
      return hasLeft;
    });
  });
  return runs.flatMap((run) => {
    const period = createPeriod(run, 'stationary');
    const isAtEnd = run[0] === steps[0] || run.at(-1) === steps.at(-1);
    const minDurationMs = isAtEnd ? MIN_END_STATIONARY_DURATION_MS : MIN_STATIONARY_DURATION_MS;
    const isOnlyGap = run.length === 1;
    return getDurationMs(period) >= minDurationMs && !isOnlyGap ? period : [];
  });
}

/**
 * A drive or a powerboat ride comes before or after the sailing, and is far faster than any of it.
 * A foiler's fast runs are in the middle of the session too, where they raise the reference speed.
 */
export function detectVehiclePeriods(steps: Step[]): ExcludedPeriod[] {
  const movingSteps = steps.filter(({ speedKn }) => speedKn >= MIN_SAILING_SPEED_KN);
  const slowerSteps = movingSteps.filter(({ speedKn }) => speedKn < MIN_VEHICLE_SPEED_KN);
  let sailingKn = MAX_SAILING_SPEED_KN;
  if (hasDuration(slowerSteps, MIN_SAILING_DURATION_MS)) {
    const outerCount = Math.floor(slowerSteps.length * OUTER_FRACTION);
    const middleSteps = sliceByTime(movingSteps, {
      startT: slowerSteps[outerCount].t,
      endT: slowerSteps[slowerSteps.length - 1 - outerCount].t,
    });
    sailingKn = Math.min(calculateSpeedQuantileKn(middleSteps, 0.95), MAX_SAILING_SPEED_KN);
  }
  const vehicleKn = Math.min(
    Math.max(sailingKn * MIN_VEHICLE_SPEED_RATIO, MIN_VEHICLE_SPEED_KN),
    MAX_SAILING_SPEED_KN,
  );
  return findRuns(steps, ({ speedKn }) => speedKn > sailingKn * (1 + ENGINE_SPEED_TOLERANCE))
    .filter((run) => run.filter(({ speedKn }) => speedKn > vehicleKn).length > 1)
    .map((run) => createFastPeriod(steps, run));
}

/** Finds travel that no sail could drive: straight into the wind, upright, or far too fast. */
export function detectTowsAndMotoring(
  steps: Step[],
  turns: MeasuredTurn[],
  isWindMeasured: boolean,
): ExcludedPeriod[] {
  const tacks = turns.filter(({ type }) => type === 'tack');
  const tows = [...findUpwindTowRuns(steps, tacks), ...findSteadyTowRuns(steps, tacks)];
  const motoringRuns = [
    ...findMotoringRuns(steps, tacks, isWindMeasured),
    ...findUprightRuns(steps, tacks),
  ];
  return [
    ...motoringRuns.map((run) => createPeriod(run, 'powered')),
    ...tows.map((run) => createFastPeriod(steps, run)),
  ];
}

/** Sorts `periods`, and closes each interval between them with too little travel to be sailing. */
export function joinPeriods(periods: ExcludedPeriod[], steps: Step[]): ExcludedPeriod[] {
  const movingSteps = steps.filter(({ speedKn }) => speedKn >= MIN_SAILING_SPEED_KN);
  const minStepCount = Math.min(MIN_SAILING_DURATION_MS / STEP_DURATION_MS, movingSteps.length / 2);
  const joined: ExcludedPeriod[] = [];
  for (const period of [...periods].sort((first, second) => first.startT - second.startT)) {
    const previous = joined.at(-1);
    const interval = { startT: previous?.endT ?? 0, endT: period.startT };
    if (!previous || sliceByTime(movingSteps, interval).length >= minStepCount) {
      joined.push({ ...period });
    } else if (previous.reason === period.reason || period.endT <= previous.endT) {
      previous.endT = Math.max(previous.endT, period.endT);
    } else {
      joined.push({ ...period, startT: previous.endT + 1 });
    }
  }
  return joined;
}
