import { max, min } from 'simple-statistics';

import type { Sample } from '../track/sample';
import { interpolateDeg, normalizeSignedDeg } from '../geometry';
import { getMiddleItem } from '../math';
import { smoothSpeedsKn } from '../track/means';
import { sliceAround, splitByDuration, splitRuns } from '../track/timeSeries';
import {
  calculateVelocity,
  MIN_SAILING_SPEED_KN,
  SMOOTHING_WINDOW_S,
  type Velocity,
} from '../track/velocity';

/** Over the ground, from a metre-class keelboat to a catamaran in light air. */
const MIN_TACKING_ANGLE_DEG = 55;
const MAX_TACKING_ANGLE_DEG = 130;
/** The entry and exit courses are measured this far from the middle of the turn. */
const COURSE_START_S = 10;
const COURSE_END_S = 30;
const SEARCH_INTERVAL_S = 5;
/** A heavy boat loses little in a tack, and a sparse track shows only part of the loss. */
const MIN_SPEED_LOSS_FRACTION = 0.05;

/** A change between two courses, found without knowing the wind. */
export interface Turn {
  t: number;
  bisectorDeg: number;
  /** Positive clockwise. */
  angleDeg: number;
  /** The fraction lost of the lower of the entry and exit speeds. */
  speedLossFraction: number;
}

interface CourseChange {
  t: number;
  entry: Velocity;
  exit: Velocity;
  angleDeg: number;
}

export function isTackingAngle(angleDeg: number): boolean {
  return Math.abs(angleDeg) >= MIN_TACKING_ANGLE_DEG && Math.abs(angleDeg) <= MAX_TACKING_ANGLE_DEG;
}

/** Returns the change of course across each 5 s position of `segment`. */
function measureCourseChanges(segment: Sample[]): CourseChange[] {
  const samples = splitByDuration(segment, SEARCH_INTERVAL_S).map((run) => run[0]);
  if (samples.length < 2) return [];
  const intervalS = (samples[samples.length - 1].t - samples[0].t) / 1000 / (samples.length - 1);
  const innerOffset = Math.max(Math.round(COURSE_START_S / intervalS), 1);
  const outerOffset = Math.max(Math.round(COURSE_END_S / intervalS), 2);
  const changes: CourseChange[] = [];
  for (let index = outerOffset; index < samples.length - outerOffset; index += 1) {
    const entry = calculateVelocity(samples[index - outerOffset], samples[index - innerOffset]);
    const exit = calculateVelocity(samples[index + innerOffset], samples[index + outerOffset]);
    const angleDeg = normalizeSignedDeg(exit.courseDeg - entry.courseDeg);
    changes.push({ t: samples[index].t, entry, exit, angleDeg });
  }
  return changes;
}

/** Returns 1 for a clockwise turn, -1 for an anticlockwise turn and 0 for no turn. */
function getTurnSign({ angleDeg }: CourseChange): number {
  return Math.abs(angleDeg) < MIN_TACKING_ANGLE_DEG ? 0 : Math.sign(angleDeg);
}

/** Returns the turns with the angle and speed loss of a tack. Some are gybes or mark roundings. */
export function findTurns(segment: Sample[]): Turn[] {
  const runs = splitRuns(
    measureCourseChanges(segment),
    (previous, next) => getTurnSign(previous) !== getTurnSign(next),
  );
  return runs.flatMap((run) => {
    const { t, entry, exit, angleDeg } = getMiddleItem(run);
    if (!isTackingAngle(angleDeg)) return [];
    const samples = sliceAround(segment, t, -COURSE_START_S, COURSE_END_S);
    const turnSpeedsKn = smoothSpeedsKn(samples, SMOOTHING_WINDOW_S);
    const speedKn = Math.min(entry.speedKn, exit.speedKn);
    // The second test rejects a moored boat, whose positions move but whose speed is near 0.
    if (speedKn < MIN_SAILING_SPEED_KN || max(turnSpeedsKn) < MIN_SAILING_SPEED_KN) return [];
    const speedLossFraction = 1 - min(turnSpeedsKn) / speedKn;
    const bisectorDeg = interpolateDeg(entry.courseDeg, exit.courseDeg, 0.5);
    return speedLossFraction < MIN_SPEED_LOSS_FRACTION
      ? []
      : { t, bisectorDeg, angleDeg, speedLossFraction };
  });
}
