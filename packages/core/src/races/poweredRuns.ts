import { median, quantile } from 'simple-statistics';

import { calculateSeparationDeg } from '../geometry';
import type { MeasuredTurn } from '../manoeuvres/types';
import { clampValue, getMiddleItem, MINUTE_MS } from '../math';
import { findIndexAtOrAfter, findNearestByTime, sliceByTime, splitRuns } from '../track/timeSeries';
import { MIN_SAILING_SPEED_KN } from '../track/velocity';
import {
  calculateSpeedQuantileKn,
  ENGINE_SPEED_TOLERANCE,
  findRuns,
  hasDuration,
  type Step,
} from './stepRuns';

const MIN_POWERED_DURATION_MS = 3 * MINUTE_MS;
/** An uncalibrated instrument, like a rough entry, can put a close-hauled course at 20°. */
const MAX_MOTORING_TWA_DEG = 12;
const MIN_MOTORING_SPEED_KN = 2.5;
const MAX_CLOSE_HAULED_TWA_DEG = 55;
/** Of the day's best speeds: those before tacks for a close-hauled course, or those off the wind. */
const MIN_TOW_SPEED_RATIO = 1.3;
/** Between the first tack and the last, a fast period is more likely a band of wind. */
const MIN_MID_SESSION_TOW_SPEED_RATIO = 1.6;
/** Upwind speed hardly rises with the wind, so a steady speed needs to exceed it by less. */
const MIN_STEADY_UPWIND_TOW_SPEED_RATIO = 1.15;
const MIN_STEADY_TOW_DURATION_MS = 8 * MINUTE_MS;
/** Less sailing than this on a point of sail does not show the boat's best speed there. */
const MIN_REFERENCE_DURATION_MS = 5 * MINUTE_MS;
/** A boat that beats flatter than this, such as a dinghy, shows nothing by being upright. */
const MIN_BEATING_HEEL_DEG = 10;
/** Of the heel and the speed on a beat. Sails that drive a boat this fast also heel it more. */
const MAX_UPRIGHT_HEEL_RATIO = 0.1;
const MIN_UPRIGHT_SPEED_RATIO = 0.6;
const BEAM_TWA_DEG = 90;
const TACK_MARGIN_MS = 2 * MINUTE_MS;
const MIN_TACK_COUNT = 3;
/** Unsigned and over the ground. Without a wind it is 180, which no rule below matches. */
function calculateStepTwaDeg({ from, courseDeg }: Step, twdDeg = from.twdDeg): number {
  return twdDeg === null ? 180 : calculateSeparationDeg(courseDeg, twdDeg);
}

function isCloseHauled(step: Step): boolean {
  return calculateStepTwaDeg(step) <= MAX_CLOSE_HAULED_TWA_DEG;
}

function findLongRuns(steps: Step[], isIncluded: (step: Step) => boolean): Step[][] {
  return findRuns(steps, isIncluded).filter((run) => hasDuration(run, MIN_POWERED_DURATION_MS));
}

/**
 * Between tacks, a course into a wind that no instrument measured means that the wind is wrong.
 * Before the first tack and after the last, a course is compared with the wind at that tack.
 */
export function findMotoringRuns(
  steps: Step[],
  tacks: MeasuredTurn[],
  isWindMeasured: boolean,
): Step[][] {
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

export function findUpwindTowRuns(steps: Step[], tacks: MeasuredTurn[]): Step[][] {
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

/** Splits `steps` wherever the speeds since the last split differ by more than an engine's do. */
function splitIntoSteadyRuns(steps: Step[]): Step[][] {
  let minKn = Infinity;
  let maxKn = 0;
  return splitRuns(steps, (previous, next) => {
    minKn = Math.min(minKn, previous.speedKn, next.speedKn);
    maxKn = Math.max(maxKn, previous.speedKn, next.speedKn);
    const hasChanged = maxKn > minKn * (1 + ENGINE_SPEED_TOLERANCE);
    if (hasChanged) [minKn, maxKn] = [Infinity, 0];
    return hasChanged;
  });
}

/**
 * Finds a tow on any course. A gust can be as fast, but only an engine holds that speed. The best
 * speed is unknown until the boat has sailed on that side of the beam.
 */
export function findSteadyTowRuns(steps: Step[], tacks: MeasuredTurn[]): Step[][] {
  if (tacks.length < MIN_TACK_COUNT) return [];
  const startT = tacks[0].t;
  const endT = tacks[tacks.length - 1].t;
  const sailingSteps = sliceByTime(steps, { startT, endT }).filter(
    ({ speedKn }) => speedKn >= MIN_SAILING_SPEED_KN,
  );
  const upwindSteps = sailingSteps.filter(isCloseHauled);
  const offwindSteps = sailingSteps.filter((step) => calculateStepTwaDeg(step) >= BEAM_TWA_DEG);
  return splitIntoSteadyRuns(steps).filter((run) => {
    if (!hasDuration(run, MIN_STEADY_TOW_DURATION_MS)) return false;
    const middle = getMiddleItem(run);
    const isUpwind = isCloseHauled(middle);
    const otherSteps = (isUpwind ? upwindSteps : offwindSteps).filter(
      ({ t }) => t < run[0].t || t > run[run.length - 1].t,
    );
    if (!hasDuration(otherSteps, MIN_REFERENCE_DURATION_MS)) return false;
    const minRatio = isUpwind ? MIN_STEADY_UPWIND_TOW_SPEED_RATIO : MIN_TOW_SPEED_RATIO;
    return middle.speedKn > calculateSpeedQuantileKn(otherSteps, 0.95) * minRatio;
  });
}

/** Returns the usual heel on the tack that has less, as a sensor can be offset. */
function calculateBeatingHeelDeg(beatingSteps: Step[]): number {
  const heelsDeg = beatingSteps.flatMap(({ meanHeelDeg }) => meanHeelDeg ?? []);
  if (heelsDeg.length === 0) return 0;
  return Math.min(-quantile(heelsDeg, 0.25), quantile(heelsDeg, 0.75));
}

/** Finds a boat that heels under sail making speed upright, with the wind forward of its beam. */
export function findUprightRuns(steps: Step[], tacks: MeasuredTurn[]): Step[][] {
  const beatingSteps = tacks
    .flatMap(({ t }) =>
      sliceByTime(steps, { startT: t - TACK_MARGIN_MS, endT: t + TACK_MARGIN_MS }),
    )
    .filter(isCloseHauled);
  const beatingHeelDeg = calculateBeatingHeelDeg(beatingSteps);
  if (beatingHeelDeg < MIN_BEATING_HEEL_DEG) return [];
  const maxHeelDeg = beatingHeelDeg * MAX_UPRIGHT_HEEL_RATIO;
  const minSpeedKn = calculateSpeedQuantileKn(beatingSteps, 0.5) * MIN_UPRIGHT_SPEED_RATIO;
  return findRuns(
    steps,
    ({ meanHeelDeg }) => Math.abs(meanHeelDeg ?? Infinity) <= maxHeelDeg,
  ).flatMap((run) => {
    const forwardSteps = run.filter((step) => calculateStepTwaDeg(step) <= BEAM_TWA_DEG);
    const fastSteps = forwardSteps.filter(({ speedKn }) => speedKn >= minSpeedKn);
    if (!hasDuration(fastSteps, MIN_POWERED_DURATION_MS)) return [];
    return [
      sliceByTime(run, {
        startT: forwardSteps[0].t,
        endT: forwardSteps[forwardSteps.length - 1].t,
      }),
    ];
  });
}
