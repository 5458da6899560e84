import { median, quantile } from 'simple-statistics';

import { calculateDistanceM, calculateSeparationDeg } from '../geometry';
import type { MeasuredTurn } from '../manoeuvres/types';
import { clampValue, MINUTE_MS } from '../math';
import type { Sample } from '../track/sample';
import {
  findIndexAtOrAfter,
  findNearestByTime,
  getDurationMs,
  sliceByTime,
  splitRuns,
} from '../track/timeSeries';
import { calculateVelocity, MIN_SAILING_SPEED_KN, type Velocity } from '../track/velocity';
import type { ExcludedPeriod } from './types';

const STEP_DURATION_MS = 30_000;

/** Covers the swing at a mooring and the drift of a GPS position. */
const STATIONARY_RADIUS_M = 40;
/** Longer than a lull or a wait for a start, in which a boat also drifts further. */
const MIN_STATIONARY_DURATION_MS = 15 * MINUTE_MS;
/** At either end of a recording, the boat is at its berth or on the beach. */
const MIN_BERTH_DURATION_MS = 4 * MINUTE_MS;

/** Only record craft hold this speed for a whole step. */
const MAX_SAILING_SPEED_KN = 45;
/** A rising wind can double a boat's speed up to here. */
const MIN_VEHICLE_SPEED_KN = 15;
const MIN_VEHICLE_SPEED_RATIO = 2;
/** The part at each end of the slower travel that may be the way to or from the water. */
const OUTER_FRACTION = 0.2;

const MIN_POWERED_DURATION_MS = 3 * MINUTE_MS;
/** An uncalibrated instrument, like a rough entry, can put a close-hauled course at 20°. */
const MAX_MOTORING_TWA_DEG = 12;
const MIN_MOTORING_SPEED_KN = 2.5;
const MAX_CLOSE_HAULED_TWA_DEG = 55;
/** Of the day's best speeds: those before tacks for a close-hauled course, or those off the wind. */
const MIN_TOW_SPEED_RATIO = 1.3;
/** Between the first tack and the last, a fast period is more likely a band of wind. */
const MIN_MID_SESSION_TOW_SPEED_RATIO = 1.6;
const MIN_STEADY_TOW_DURATION_MS = 5 * MINUTE_MS;
/** A breeze that fills in after a light day can hold a boat at any speed up to here. */
const MIN_STEADY_TOW_SPEED_KN = 7;
const BEAM_TWA_DEG = 90;
const TACK_MARGIN_MS = 2 * MINUTE_MS;
const MIN_TACK_COUNT = 3;
/** An engine holds its speed within this fraction on any course. */
const ENGINE_SPEED_TOLERANCE = 0.1;

/** Less travel than this between two excluded periods is a walk, a harbour or slow traffic. */
const MIN_SAILING_DURATION_MS = 10 * MINUTE_MS;

/** The straight line between two samples. `t` is the time of `from`. */
interface Step extends Velocity {
  t: number;
  from: Sample;
  to: Sample;
}

export function createTrackSteps(samples: Sample[]): Step[] {
  const steps: Step[] = [];
  const lastIndex = samples.length - 1;
  for (let index = 0; index < lastIndex;) {
    const from = samples[index];
    index = Math.min(findIndexAtOrAfter(samples, from.t + STEP_DURATION_MS), lastIndex);
    const to = samples[index];
    steps.push({ t: from.t, from, to, ...calculateVelocity(from, to) });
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

function findRuns(steps: Step[], isIncluded: (step: Step) => boolean): Step[][] {
  return splitRuns(steps.filter(isIncluded), (previous, next) => previous.to !== next.from);
}

function calculateSpeedQuantileKn(steps: Step[], fraction: number): number {
  return quantile(
    steps.map(({ speedKn }) => speedKn),
    fraction,
  );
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
    const minDurationMs = isAtEnd ? MIN_BERTH_DURATION_MS : MIN_STATIONARY_DURATION_MS;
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
  if (slowerSteps.length * STEP_DURATION_MS >= MIN_SAILING_DURATION_MS) {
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

/** Unsigned and over the ground. Without a wind it is 180, which no rule below matches. */
function calculateStepTwaDeg({ from, courseDeg }: Step, twdDeg = from.twdDeg): number {
  return twdDeg === null ? 180 : calculateSeparationDeg(courseDeg, twdDeg);
}

function findLongRuns(steps: Step[], isIncluded: (step: Step) => boolean): Step[][] {
  return findRuns(steps, isIncluded).filter(
    (run) => run.length * STEP_DURATION_MS >= MIN_POWERED_DURATION_MS,
  );
}

/**
 * Between tacks, a course into a wind that no instrument measured means that the wind is wrong.
 * Before the first tack and after the last, a course is compared with the wind at that tack.
 */
function findMotoringRuns(steps: Step[], tacks: MeasuredTurn[], isWindMeasured: boolean): Step[][] {
  return findLongRuns(steps, (step) => {
    if (step.speedKn < MIN_MOTORING_SPEED_KN) return false;
    if (isWindMeasured) return calculateStepTwaDeg(step) <= MAX_MOTORING_TWA_DEG;
    if (tacks.length < MIN_TACK_COUNT) return false;
    const tackT = clampValue(step.t, tacks[0].t, tacks[tacks.length - 1].t);
    if (Math.abs(step.t - tackT) <= TACK_MARGIN_MS) return false;
    const twdDeg = findNearestByTime(steps, tackT)?.from.twdDeg;
    return calculateStepTwaDeg(step, twdDeg) <= MAX_MOTORING_TWA_DEG;
  }).map((run) => extendAtEngineSpeed(steps, run));
}

/** Returns the run of `steps` around `run` that was travelled at the same speed. */
function extendAtEngineSpeed(steps: Step[], run: Step[]): Step[] {
  const engineKn = median(run.map(({ speedKn }) => speedKn));
  const hasEngineSpeed = (step: Step | undefined): boolean =>
    step !== undefined && Math.abs(step.speedKn - engineKn) <= engineKn * ENGINE_SPEED_TOLERANCE;
  let startIndex = findIndexAtOrAfter(steps, run[0].t);
  let endIndex = startIndex + run.length;
  while (hasEngineSpeed(steps[startIndex - 1])) startIndex -= 1;
  while (hasEngineSpeed(steps[endIndex])) endIndex += 1;
  return steps.slice(startIndex, endIndex);
}

function findUpwindTowRuns(steps: Step[], tacks: MeasuredTurn[]): Step[][] {
  const isCloseHauled = (step: Step): boolean =>
    calculateStepTwaDeg(step) <= MAX_CLOSE_HAULED_TWA_DEG;
  const beatingSpeedsKn = tacks.flatMap(({ t }) => {
    const approach = sliceByTime(steps, { startT: t - TACK_MARGIN_MS, endT: t });
    const speedsKn = approach.filter(isCloseHauled).map(({ speedKn }) => speedKn);
    return speedsKn.length > 0 ? Math.max(...speedsKn) : [];
  });
  if (beatingSpeedsKn.length < MIN_TACK_COUNT) return [];
  // The fastest are turns from a reach, and those at the end of the tow itself.
  const minSpeedKn = quantile(beatingSpeedsKn, 0.75) * MIN_TOW_SPEED_RATIO;
  const minMidSessionSpeedKn = quantile(beatingSpeedsKn, 0.9) * MIN_MID_SESSION_TOW_SPEED_RATIO;
  return findLongRuns(steps, (step) => {
    const isMidSession = step.t > tacks[0].t && step.t < tacks[tacks.length - 1].t;
    return step.speedKn > (isMidSession ? minMidSessionSpeedKn : minSpeedKn) && isCloseHauled(step);
  }).map((run) => extendAtEngineSpeed(steps, run));
}

/**
 * Finds a tow on any course before the first tack or after the last. A gust can be as fast, but only
 * an engine holds that speed. The best speed is unknown until the boat has sailed off the wind.
 */
function findSteadyTowRuns(steps: Step[], tacks: MeasuredTurn[]): Step[][] {
  if (tacks.length < MIN_TACK_COUNT) return [];
  const startT = tacks[0].t;
  const endT = tacks[tacks.length - 1].t;
  const offwindSteps = sliceByTime(steps, { startT, endT }).filter(
    (step) => step.speedKn >= MIN_SAILING_SPEED_KN && calculateStepTwaDeg(step) >= BEAM_TWA_DEG,
  );
  if (offwindSteps.length * STEP_DURATION_MS < MIN_STEADY_TOW_DURATION_MS) return [];
  const minSpeedKn = Math.max(
    calculateSpeedQuantileKn(offwindSteps, 0.95) * MIN_TOW_SPEED_RATIO,
    MIN_STEADY_TOW_SPEED_KN,
  );
  return findRuns(
    steps,
    ({ t, speedKn }) => speedKn > minSpeedKn && (t < startT || t > endT),
  ).filter(
    (run) =>
      run.length * STEP_DURATION_MS >= MIN_STEADY_TOW_DURATION_MS &&
      calculateSpeedQuantileKn(run, 0.8) <=
        calculateSpeedQuantileKn(run, 0.2) * (1 + ENGINE_SPEED_TOLERANCE),
  );
}

/** Finds travel that no sail could drive: straight into the wind, or far too fast. */
export function detectTowsAndMotoring(
  steps: Step[],
  turns: MeasuredTurn[],
  isWindMeasured: boolean,
): ExcludedPeriod[] {
  const tacks = turns.filter(({ type }) => type === 'tack');
  const tows = [...findUpwindTowRuns(steps, tacks), ...findSteadyTowRuns(steps, tacks)];
  return [
    ...findMotoringRuns(steps, tacks, isWindMeasured).map((run) => createPeriod(run, 'powered')),
    ...tows.map((run) => createFastPeriod(steps, run)),
  ];
}

/** Sorts `periods`, and closes each interval between them that has too little travel to be a sail. */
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
