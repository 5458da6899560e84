import { interquartileRange, median, quantile } from 'simple-statistics';

import { calculateSeparationDeg } from '../geometry';
import type { MeasuredTurn } from '../manoeuvres/types';
import { clampValue, getMiddleItem, MINUTE_MS } from '../math';
import { findIndexAtOrAfter, findNearestByTime, sliceByTime, splitRuns } from '../track/timeSeries';
import { MIN_SAILING_SPEED_KN } from '../track/velocity';
import { classifyPointOfSail } from '../wind/windAngles';
import {
  calculateSpeedQuantileKn,
  ENGINE_SPEED_TOLERANCE,
  findRuns,
  hasDuration,
  type TrackInterval,
} from './trackIntervals';

const MIN_POWERED_DURATION_MS = 3 * MINUTE_MS;
/** An uncalibrated instrument, like a rough entry, can put a close-hauled course at 20°. */
const MAX_MOTORING_TWA_DEG = 12;
const MIN_MOTORING_SPEED_KN = 2.5;
const MAX_CLOSE_HAULED_TWA_DEG = 55;
/** A ratio to the day's best speeds: those before tacks for a close-hauled course, or those off the wind. */
const MIN_TOW_SPEED_RATIO = 1.3;
/** Between the first tack and the last, a fast period is more likely a band of wind. */
const MIN_MID_SESSION_TOW_SPEED_RATIO = 1.6;
/** Upwind speed hardly rises with the wind, so a steady speed needs to exceed it by less. */
const MIN_STEADY_UPWIND_TOW_SPEED_RATIO = 1.15;
const MIN_STEADY_TOW_DURATION_MS = 8 * MINUTE_MS;
/** Off the wind, gusts usually spread the middle half of a boat's speeds over twice this fraction. */
const MAX_ENGINE_SPEED_SPREAD = 0.015;
/** A boat slows to this fraction of a tow's speed to take the line, this soon before the tow. */
const MAX_PICKUP_SPEED_RATIO = 0.4;
const PICKUP_DURATION_MS = 3 * MINUTE_MS;
/** With a smaller spread under sail, the wind is too steady or the receiver too smooth to compare. */
const MIN_SAILING_SPEED_SPREAD = 0.08;
/** Less sailing than this on a point of sail does not show the boat's best speed there. */
const MIN_REFERENCE_DURATION_MS = 5 * MINUTE_MS;
/** A boat that beats flatter than this, such as a dinghy, shows nothing by being upright. */
const MIN_BEATING_HEEL_DEG = 10;
/** A ratio to the heel and the speed on a beat. Sails that drive a boat this fast also heel it more. */
const MAX_UPRIGHT_HEEL_RATIO = 0.1;
const MIN_UPRIGHT_SPEED_RATIO = 0.6;
const BEAM_TWA_DEG = 90;
/** No boat sails at twice the speed of so light a wind. */
const MAX_WINDLESS_TWS_KN = 2.5;
const MIN_WINDLESS_SPEED_KN = 5;
/** The interquartile range of a working sensor's TWS. A failed one repeats a value at or near 0. */
const MIN_TWS_SPREAD_KN = 0.15;
/** Wider than `ENGINE_SPEED_TOLERANCE`, because the throttle is adjusted on a long trip. */
const THROTTLE_TOLERANCE = 0.15;
const TACK_MARGIN_MS = 2 * MINUTE_MS;
const MIN_TACK_COUNT = 3;

/** Unsigned and over the ground. Without a wind it is 180, which no rule below matches. */
function calculateCourseTwaDeg({ from, courseDeg }: TrackInterval, twdDeg = from.twdDeg): number {
  return twdDeg === null ? 180 : calculateSeparationDeg(courseDeg, twdDeg);
}

function isCloseHauled(interval: TrackInterval): boolean {
  return calculateCourseTwaDeg(interval) <= MAX_CLOSE_HAULED_TWA_DEG;
}

function findLongRuns(
  intervals: TrackInterval[],
  isIncluded: (interval: TrackInterval) => boolean,
): TrackInterval[][] {
  return findRuns(intervals, isIncluded).filter((run) => hasDuration(run, MIN_POWERED_DURATION_MS));
}

/**
 * Between tacks, a course into a wind that no instrument measured means that the wind is wrong.
 * Before the first tack and after the last, a course is compared with the wind at that tack.
 */
export function findMotoringRuns(
  intervals: TrackInterval[],
  tacks: MeasuredTurn[],
  isWindMeasured: boolean,
): TrackInterval[][] {
  return findLongRuns(intervals, (interval) => {
    if (interval.speedKn < MIN_MOTORING_SPEED_KN) return false;
    if (isWindMeasured) return calculateCourseTwaDeg(interval) <= MAX_MOTORING_TWA_DEG;
    if (tacks.length < MIN_TACK_COUNT) return false;
    const tackT = clampValue(interval.t, tacks[0].t, tacks[tacks.length - 1].t);
    if (Math.abs(interval.t - tackT) <= TACK_MARGIN_MS) return false;
    const twdDeg = findNearestByTime(intervals, tackT)?.from.twdDeg;
    return calculateCourseTwaDeg(interval, twdDeg) <= MAX_MOTORING_TWA_DEG;
  }).map((run) => extendAtEngineSpeed(intervals, run));
}

function isWindless({ speedKn, from: { twsKn } }: TrackInterval): boolean {
  return twsKn !== null && twsKn <= MAX_WINDLESS_TWS_KN && speedKn >= MIN_WINDLESS_SPEED_KN;
}

function hasWorkingWindSensor(run: TrackInterval[]): boolean {
  return interquartileRange(run.flatMap(({ from }) => from.twsKn ?? [])) >= MIN_TWS_SPREAD_KN;
}

/** Needs a measured wind. */
export function findWindlessRuns(intervals: TrackInterval[]): TrackInterval[][] {
  return findLongRuns(intervals, isWindless)
    .filter(hasWorkingWindSensor)
    .map((run) => extendAtEngineSpeed(intervals, run));
}

/** Returns the run of `intervals` around `run` that was travelled at the same speed. */
function extendAtEngineSpeed(intervals: TrackInterval[], run: TrackInterval[]): TrackInterval[] {
  const engineKn = median(run.map(({ speedKn }) => speedKn));
  const hasEngineSpeed = (interval: TrackInterval | undefined): boolean =>
    interval !== undefined &&
    Math.abs(interval.speedKn - engineKn) <= engineKn * THROTTLE_TOLERANCE;
  let startIndex = findIndexAtOrAfter(intervals, run[0].t);
  let endIndex = startIndex + run.length;
  while (hasEngineSpeed(intervals[startIndex - 1])) startIndex -= 1;
  while (hasEngineSpeed(intervals[endIndex])) endIndex += 1;
  return intervals.slice(startIndex, endIndex);
}

export function findUpwindTowRuns(
  intervals: TrackInterval[],
  tacks: MeasuredTurn[],
): TrackInterval[][] {
  const beatingSpeedsKn = tacks.flatMap(({ t }) => {
    const approach = sliceByTime(intervals, { startT: t - TACK_MARGIN_MS, endT: t });
    const speedsKn = approach.filter(isCloseHauled).map(({ speedKn }) => speedKn);
    return speedsKn.length > 0 ? Math.max(...speedsKn) : [];
  });
  if (beatingSpeedsKn.length < MIN_TACK_COUNT) return [];
  // The fastest are turns from a reach, and those at the end of the tow itself.
  const minSpeedKn = quantile(beatingSpeedsKn, 0.75) * MIN_TOW_SPEED_RATIO;
  const minMidSessionSpeedKn = quantile(beatingSpeedsKn, 0.9) * MIN_MID_SESSION_TOW_SPEED_RATIO;
  return findLongRuns(intervals, (interval) => {
    const isMidSession = interval.t > tacks[0].t && interval.t < tacks[tacks.length - 1].t;
    return (
      interval.speedKn > (isMidSession ? minMidSessionSpeedKn : minSpeedKn) &&
      isCloseHauled(interval)
    );
  }).map((run) => extendAtEngineSpeed(intervals, run));
}

/** Splits `intervals` wherever the speeds since the last split differ by more than an engine's do. */
function splitIntoSteadyRuns(intervals: TrackInterval[]): TrackInterval[][] {
  let minKn = Infinity;
  let maxKn = 0;
  return splitRuns(intervals, (previous, next) => {
    minKn = Math.min(minKn, previous.speedKn, next.speedKn);
    maxKn = Math.max(maxKn, previous.speedKn, next.speedKn);
    const hasChanged = maxKn > minKn * (1 + ENGINE_SPEED_TOLERANCE);
    if (hasChanged) [minKn, maxKn] = [Infinity, 0];
    return hasChanged;
  });
}

/** Returns the interquartile range of the speeds, as a fraction of their median. */
function calculateSpeedSpread(intervals: TrackInterval[]): number {
  const speedsKn = intervals.map(({ speedKn }) => speedKn);
  return interquartileRange(speedsKn) / median(speedsKn);
}

/** A keelboat at hull speed is as steady as a tow, but it does not stop first to take a line. */
function followsPickup(run: TrackInterval[], intervals: TrackInterval[]): boolean {
  const { t, speedKn: towKn } = run[0];
  const startT = t - PICKUP_DURATION_MS;
  return (
    startT < intervals[0].t ||
    sliceByTime(intervals, { startT, endT: t }).some(
      ({ speedKn }) => speedKn <= towKn * MAX_PICKUP_SPEED_RATIO,
    )
  );
}

/** False upwind, where a depowered boat can be as steady as an engine. */
function isTooSteady(run: TrackInterval[], sailingIntervals: TrackInterval[]): boolean {
  return (
    classifyPointOfSail(calculateCourseTwaDeg(getMiddleItem(run))) !== 'upwind' &&
    run[0].speedKn >= MIN_MOTORING_SPEED_KN &&
    calculateSpeedSpread(run) <= MAX_ENGINE_SPEED_SPREAD &&
    calculateSpeedSpread(sailingIntervals) >= MIN_SAILING_SPEED_SPREAD
  );
}

/**
 * Finds a tow on any course. A gust can be as fast, but only an engine holds that speed. The best
 * speed is unknown until the boat has sailed on that side of the beam.
 */
export function findSteadyTowRuns(
  intervals: TrackInterval[],
  tacks: MeasuredTurn[],
): TrackInterval[][] {
  if (tacks.length < MIN_TACK_COUNT) return [];
  const startT = tacks[0].t;
  const endT = tacks[tacks.length - 1].t;
  const sailingIntervals = sliceByTime(intervals, { startT, endT }).filter(
    ({ speedKn }) => speedKn >= MIN_SAILING_SPEED_KN,
  );
  const upwindIntervals = sailingIntervals.filter(isCloseHauled);
  const offwindIntervals = sailingIntervals.filter(
    (interval) => calculateCourseTwaDeg(interval) >= BEAM_TWA_DEG,
  );
  return splitIntoSteadyRuns(intervals).filter((run) => {
    if (!hasDuration(run, MIN_STEADY_TOW_DURATION_MS)) return false;
    const middle = getMiddleItem(run);
    const isUpwind = isCloseHauled(middle);
    const otherIntervals = (isUpwind ? upwindIntervals : offwindIntervals).filter(
      ({ t }) => t < run[0].t || t > run[run.length - 1].t,
    );
    if (!hasDuration(otherIntervals, MIN_REFERENCE_DURATION_MS)) return false;
    const minRatio = isUpwind ? MIN_STEADY_UPWIND_TOW_SPEED_RATIO : MIN_TOW_SPEED_RATIO;
    const isTooFast = middle.speedKn > calculateSpeedQuantileKn(otherIntervals, 0.95) * minRatio;
    return isTooFast || (isTooSteady(run, otherIntervals) && followsPickup(run, intervals));
  });
}

/** Returns the usual heel on the tack that has less, as a sensor can be offset. */
function calculateBeatingHeelDeg(beatingIntervals: TrackInterval[]): number {
  const heelsDeg = beatingIntervals.flatMap(({ meanHeelDeg }) => meanHeelDeg ?? []);
  if (heelsDeg.length === 0) return 0;
  return Math.min(-quantile(heelsDeg, 0.25), quantile(heelsDeg, 0.75));
}

/** Finds a boat that heels under sail making speed upright, on a beat or a reach. */
export function findUprightRuns(
  intervals: TrackInterval[],
  tacks: MeasuredTurn[],
): TrackInterval[][] {
  const beatingIntervals = tacks
    .flatMap(({ t }) =>
      sliceByTime(intervals, { startT: t - TACK_MARGIN_MS, endT: t + TACK_MARGIN_MS }),
    )
    .filter(isCloseHauled);
  const beatingHeelDeg = calculateBeatingHeelDeg(beatingIntervals);
  if (beatingHeelDeg < MIN_BEATING_HEEL_DEG) return [];
  const maxHeelDeg = beatingHeelDeg * MAX_UPRIGHT_HEEL_RATIO;
  const minSpeedKn = calculateSpeedQuantileKn(beatingIntervals, 0.5) * MIN_UPRIGHT_SPEED_RATIO;
  return findRuns(
    intervals,
    ({ meanHeelDeg }) => Math.abs(meanHeelDeg ?? Infinity) <= maxHeelDeg,
  ).flatMap((run) => {
    const heelingIntervals = run.filter(
      ({ from, speedKn }) =>
        speedKn >= MIN_SAILING_SPEED_KN && classifyPointOfSail(from.twaDeg ?? 180) !== 'downwind',
    );
    const fastIntervals = heelingIntervals.filter(({ speedKn }) => speedKn >= minSpeedKn);
    if (!hasDuration(fastIntervals, MIN_POWERED_DURATION_MS)) return [];
    return [
      sliceByTime(run, {
        startT: heelingIntervals[0].t,
        endT: heelingIntervals[heelingIntervals.length - 1].t,
      }),
    ];
  });
}
