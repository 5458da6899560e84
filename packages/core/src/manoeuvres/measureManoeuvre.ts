import type { Sample } from '../track/sample';
import {
  calculateCircularMeanDeg,
  calculateDistanceAlongM,
  interpolateDeg,
  METRES_PER_SECOND_PER_KN,
  calculateSeparationDeg,
} from '../geometry';
import { calculateMean, findMinBy, WeightedMean } from '../math';
import { measureCourse, type Course } from '../track/course';
import { findNearestByTime, sliceAround } from '../track/timeSeries';
import { MIN_SAILING_SPEED_KN } from '../track/velocity';
import {
  calculateTwaDeg,
  calculateVmgKn,
  classifyPointOfSail,
  classifyTackSide,
} from '../wind/windAngles';
import type { Crossing } from './sideChanges';
import { createSpeedTrace } from './speedTrace';
import type { Grade, Manoeuvre } from './types';

/** Offsets from the time that the boat crosses the wind. */
export const ENTRY_START_S = -20;
const TURN_START_S = -10;
export const TURN_END_S = 20;
const EXIT_END_S = 30;

/** A `recoveryS` of this value means "this long or longer". */
export const MAX_RECOVERY_S = 60;
const RECOVERED_SPEED_RATIO = 0.9;
const SETTLED_WINDOW_S = 10;
/** A lull rarely slows a boat below this fraction of its entry speed within a minute. */
const MIN_LULL_SPEED_RATIO = 0.7;
/** Sparser fixes miss the minimum speed of a turn, and underestimate its path length. */
const MAX_MEAN_FIX_INTERVAL_S = 3.2;

const GRADE_THRESHOLDS: { grade: Grade; minPct: number }[] = [
  { grade: 'A', minPct: 85 },
  { grade: 'B', minPct: 75 },
  { grade: 'C', minPct: 65 },
  { grade: 'D', minPct: 55 },
];

type SpeedMeasurements = Pick<
  Manoeuvre,
  'entrySpeedKn' | 'minSpeedKn' | 'speedKeptPct' | 'recoveryS' | 'grade'
>;
type Measurements = SpeedMeasurements & Pick<Manoeuvre, 'turnAngleDeg' | 'distanceLostM'>;

/** Grades `speedKeptPct` as it is displayed: rounded to a whole percentage. */
export function gradeSpeedKept(speedKeptPct: number): Grade {
  return GRADE_THRESHOLDS.find(({ minPct }) => Math.round(speedKeptPct) >= minPct)?.grade ?? 'E';
}

/** Weights each interval by its length, because a watch mixes bursts of fixes with long intervals. */
export function hasDenseFixes(samples: Sample[]): boolean {
  const intervalS = new WeightedMean();
  for (const { durationS } of samples) intervalS.add(durationS, durationS);
  return intervalS.value !== null && intervalS.value <= MAX_MEAN_FIX_INTERVAL_S;
}

function measureSpeeds(segment: Sample[], t: number, entrySpeedKn: number): SpeedMeasurements {
  const trace = createSpeedTrace(segment, t, TURN_START_S, MAX_RECOVERY_S);
  const turnTrace = trace.filter(({ offsetS }) => offsetS <= TURN_END_S);
  const slowestPoint = findMinBy(turnTrace, ({ sogKn }) => sogKn);
  const recoveredSpeedKn = entrySpeedKn * RECOVERED_SPEED_RATIO;
  const recoveryPoint = trace.find(
    ({ offsetS, sogKn }) =>
      offsetS >= Math.max(slowestPoint.offsetS, 0) && sogKn >= recoveredSpeedKn,
  );
  const speedKeptPct = Math.min(100, Math.round((100 * slowestPoint.sogKn) / entrySpeedKn));
  return {
    entrySpeedKn,
    minSpeedKn: slowestPoint.sogKn,
    speedKeptPct,
    recoveryS:
      slowestPoint.sogKn >= recoveredSpeedKn
        ? 0
        : Math.round(recoveryPoint?.offsetS ?? MAX_RECOVERY_S),
    grade: hasDenseFixes(sliceAround(segment, t, ENTRY_START_S, TURN_END_S))
      ? gradeSpeedKept(speedKeptPct)
      : null,
  };
}

function isWindwardOrLeewardTurn(entry: Course, exit: Course, twdDeg: number): boolean {
  const entryPointOfSail = classifyPointOfSail(calculateTwaDeg(entry.headingDeg, twdDeg));
  const exitPointOfSail = classifyPointOfSail(calculateTwaDeg(exit.headingDeg, twdDeg));
  return entryPointOfSail !== 'reach' && entryPointOfSail === exitPointOfSail;
}

/** Positions include leeway and current, so they are compared with courses over the ground. */
function convertToGround(course: Course, samples: Sample[]): Course {
  const cogDeg = calculateCircularMeanDeg(samples.flatMap((sample) => sample.cogDeg ?? []));
  return { ...course, headingDeg: cogDeg ?? course.headingDeg };
}

/**
 * Returns the speed that `samples` would have had without the turn. A boat that does not recover
 * has usually sailed into less wind, so the speed that it settles at is expected instead.
 */
export function calculateExpectedSpeedKn(
  samples: Sample[],
  entrySpeedKn: number,
  recoveryS: number,
): number {
  if (recoveryS < MAX_RECOVERY_S) return entrySpeedKn;
  const lastSamples = sliceAround(samples, samples[samples.length - 1].t, -SETTLED_WINDOW_S, 0);
  const settledSpeedKn = calculateMean(lastSamples, ({ sogKn }) => sogKn) ?? entrySpeedKn;
  return Math.max(settledSpeedKn, entrySpeedKn * MIN_LULL_SPEED_RATIO);
}

/** Returns the distance along the wind that `entry` would have made, less the distance made. */
function measureDistanceLostM(
  samples: Sample[],
  entry: Course,
  exit: Course,
  recoveryS: number,
): number {
  const first = samples[0];
  const last = samples[samples.length - 1];
  const speedKn = calculateExpectedSpeedKn(samples, entry.speedKn, recoveryS);
  // The wind of the moment bisects the turn. In the session's wind, a tack on a header is a gain.
  const bisectorDeg = interpolateDeg(entry.headingDeg, exit.headingDeg, 0.5);
  const vmgKn = calculateVmgKn(speedKn, entry.headingDeg - bisectorDeg);
  const expectedM = (vmgKn * METRES_PER_SECOND_PER_KN * (last.t - first.t)) / 1000;
  return expectedM - calculateDistanceAlongM(first, last, bisectorDeg);
}

/** Returns the samples from the start of the turn until both the turn and the recovery end. */
export function sliceManoeuvre(
  samples: Sample[],
  { t, recoveryS }: Pick<Manoeuvre, 't' | 'recoveryS'>,
): Sample[] {
  return sliceAround(samples, t, TURN_START_S, Math.max(TURN_END_S, recoveryS));
}

/** On a sparse track the entry window can be empty, and the sample nearest to it is used. */
function selectEntrySamples(segment: Sample[], t: number): Sample[] {
  const samples = sliceAround(segment, t, ENTRY_START_S, TURN_START_S);
  const nearest = findNearestByTime(segment, t + ENTRY_START_S * 1000);
  return samples.length === 0 && nearest ? [nearest] : samples;
}

/** Returns the samples from 20 s to 30 s, or earlier ones if the boat has turned back by then. */
function selectExitSamples(segment: Sample[], { sample: { t }, fromSide }: Crossing): Sample[] {
  const samples = sliceAround(segment, t, 0, EXIT_END_S).filter(
    ({ twaDeg }) => twaDeg !== null && classifyTackSide(twaDeg) !== fromSide,
  );
  return sliceAround(samples, samples.at(-1)?.t ?? t, TURN_END_S - EXIT_END_S, 0);
}

/**
 * Returns null if the boat was not sailing before `crossing`. A slow recovery is measured only
 * until the turn at `nextT` starts, so that it includes none of that turn's loss.
 */
export function measureManoeuvre(
  segment: Sample[],
  crossing: Crossing,
  nextT: number,
): Measurements | null {
  const { t, twdDeg } = crossing.sample;
  if (twdDeg === null) return null;
  const entrySamples = selectEntrySamples(segment, t);
  const exitSamples = selectExitSamples(segment, crossing);
  const entry = measureCourse(entrySamples);
  const exit = measureCourse(exitSamples);
  if (!entry || !exit || entry.speedKn < MIN_SAILING_SPEED_KN) return null;

  const speeds = measureSpeeds(segment, t, entry.speedKn);
  const nextTurnStartS = (nextT - t) / 1000 + TURN_START_S;
  const samples = sliceManoeuvre(segment, {
    t,
    recoveryS: Math.min(speeds.recoveryS, nextTurnStartS),
  });
  const groundEntry = convertToGround(entry, entrySamples);
  const groundExit = convertToGround(exit, exitSamples);
  return {
    ...speeds,
    turnAngleDeg: calculateSeparationDeg(entry.headingDeg, exit.headingDeg),
    distanceLostM: isWindwardOrLeewardTurn(entry, exit, twdDeg)
      ? measureDistanceLostM(samples, groundEntry, groundExit, speeds.recoveryS)
      : null,
  };
}
