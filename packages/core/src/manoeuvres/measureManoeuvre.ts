import type { Sample } from '../analysis/types';
import { calculateDistanceAlongM, METRES_PER_SECOND_PER_KN, normalizeSignedDeg } from '../geometry';
import { calculateMean, calculateMeanHeadingDeg } from '../track/means';
import { findNearestByTime, sliceAround } from '../track/timeSeries';
import { MIN_SAILING_SPEED_KN } from '../track/velocity';
import { calculateTwaDeg, calculateVmgKn, classifyPointOfSail } from '../wind/windAngles';
import { gradeSpeedKept } from './grade';
import { createSpeedTrace } from './speedTrace';
import type { Manoeuvre } from './types';

/** Offsets from the time that the boat crosses the wind. */
export const ENTRY_START_S = -20;
export const TURN_START_S = -10;
export const TURN_END_S = 20;
const EXIT_END_S = 30;

/** A `recoveryS` of this value means "this long or longer". */
export const MAX_RECOVERY_S = 60;
const RECOVERED_SPEED_RATIO = 0.9;

type SpeedMeasurements = Pick<
  Manoeuvre,
  'entrySpeedKn' | 'minSpeedKn' | 'speedKeptPct' | 'recoveryS' | 'grade'
>;
type Measurements = SpeedMeasurements & Pick<Manoeuvre, 'turnAngleDeg' | 'distanceLostM'>;

/** Mean values on one side of a turn. */
interface Course {
  speedKn: number;
  headingDeg: number;
  twaDeg: number;
}

function measureCourse(samples: Sample[], twdDeg: number): Course | null {
  const speedKn = calculateMean(samples, ({ sogKn }) => sogKn);
  const headingDeg = calculateMeanHeadingDeg(samples);
  if (speedKn === null || headingDeg === null) return null;
  return { speedKn, headingDeg, twaDeg: calculateTwaDeg(headingDeg, twdDeg) };
}

function measureSpeeds(segment: Sample[], t: number, entrySpeedKn: number): SpeedMeasurements {
  const trace = createSpeedTrace(segment, t, TURN_START_S, MAX_RECOVERY_S);
  const slowest = trace
    .filter(({ offsetS }) => offsetS <= TURN_END_S)
    .reduce((minimum, point) => (point.sogKn < minimum.sogKn ? point : minimum));
  const recoveredSpeedKn = entrySpeedKn * RECOVERED_SPEED_RATIO;
  const recovered = trace.find(
    ({ offsetS, sogKn }) => offsetS >= Math.max(slowest.offsetS, 0) && sogKn >= recoveredSpeedKn,
  );
  const speedKeptPct = Math.min(100, Math.round((100 * slowest.sogKn) / entrySpeedKn));
  return {
    entrySpeedKn,
    minSpeedKn: slowest.sogKn,
    speedKeptPct,
    recoveryS:
      slowest.sogKn >= recoveredSpeedKn ? 0 : Math.round(recovered?.offsetS ?? MAX_RECOVERY_S),
    grade: gradeSpeedKept(speedKeptPct),
  };
}

/** Returns the distance along the wind that `entry` would have made, less the distance made. */
function measureDistanceLostM(samples: Sample[], entry: Course, twdDeg: number): number {
  const first = samples[0];
  const last = samples[samples.length - 1];
  const entryVmgKn = calculateVmgKn(entry.speedKn, entry.twaDeg);
  const expectedM = (entryVmgKn * METRES_PER_SECOND_PER_KN * (last.t - first.t)) / 1000;
  return Math.sign(entryVmgKn) * (expectedM - calculateDistanceAlongM(first, last, twdDeg));
}

/** Returns the samples from the start of the turn until both the turn and the recovery end. */
export function sliceManoeuvre(
  samples: Sample[],
  { t, recoveryS }: Pick<Manoeuvre, 't' | 'recoveryS'>,
): Sample[] {
  return sliceAround(samples, t, TURN_START_S, Math.max(TURN_END_S, recoveryS));
}

/** Like `sliceAround`, but an empty window gives the sample nearest to it. */
function sliceOrFindNearest(segment: Sample[], t: number, startS: number, endS: number): Sample[] {
  const samples = sliceAround(segment, t, startS, endS);
  const nearest = findNearestByTime(segment, t + ((startS + endS) / 2) * 1000);
  return samples.length === 0 && nearest ? [nearest] : samples;
}

/** Returns null if the boat was not sailing before `crossing`, which is a sample of `segment`. */
export function measureManoeuvre(segment: Sample[], crossing: Sample): Measurements | null {
  const { t, twdDeg } = crossing;
  if (twdDeg === null) return null;
  const entry = measureCourse(sliceOrFindNearest(segment, t, ENTRY_START_S, TURN_START_S), twdDeg);
  const exit = measureCourse(sliceOrFindNearest(segment, t, TURN_END_S, EXIT_END_S), twdDeg);
  if (!entry || !exit || entry.speedKn < MIN_SAILING_SPEED_KN) return null;

  const speeds = measureSpeeds(segment, t, entry.speedKn);
  const isSamePointOfSail = classifyPointOfSail(entry.twaDeg) === classifyPointOfSail(exit.twaDeg);
  const samples = sliceManoeuvre(segment, { t, recoveryS: speeds.recoveryS });
  return {
    ...speeds,
    turnAngleDeg: Math.abs(normalizeSignedDeg(exit.headingDeg - entry.headingDeg)),
    distanceLostM: isSamePointOfSail ? measureDistanceLostM(samples, entry, twdDeg) : null,
  };
}
