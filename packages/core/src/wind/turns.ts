import { max, min } from 'simple-statistics';

import {
  calculateDirectionDeg,
  calculateSeparationDeg,
  interpolateDeg,
  normalizeSignedDeg,
} from '../geometry';
import { getMiddleItem } from '../math';
import type { Steps } from '../steps/runToCompletion';
import { smoothSpeedsKn } from '../track/means';
import type { Sample } from '../track/sample';
import { sliceAround, splitRuns } from '../track/timeSeries';
import { MIN_SAILING_SPEED_KN, SMOOTHING_WINDOW_S, type Velocity } from '../track/velocity';
import { countSamplesIn, type MotionSample } from './motionSamples';

const MIN_TURN_ANGLE_DEG = 30;
/** Over the ground, from a metre-class keelboat to a catamaran in light air. */
const MIN_TACKING_ANGLE_DEG = 55;
const MAX_TACKING_ANGLE_DEG = 130;
/** The entry and exit courses are measured this far from the middle of the turn. */
const COURSE_START_S = 10;
const COURSE_END_S = 30;
/** The middle of a turn is that of the samples that show this fraction of its largest angle. */
const PEAK_ANGLE_FRACTION = 0.7;
/** A heavy boat loses little in a tack, and a sparse track shows only part of the loss. */
const MIN_TACK_SPEED_LOSS_FRACTION = 0.05;
/** A turn with one side much faster than the other has a reach on that side. */
const MAX_TACK_SPEED_RATIO = 1.5;

/** A change between two courses, found without knowing the wind. */
export interface Turn {
  t: number;
  bisectorDeg: number;
  /** Positive clockwise. */
  angleDeg: number;
  /** The fraction lost of the lower of the entry and exit speeds. */
  speedLossFraction: number;
  /** The higher of the entry and exit speeds, divided by the lower. */
  speedRatio: number;
}

interface CourseChange {
  index: number;
  entry: Velocity;
  exit: Velocity;
  angleDeg: number;
}

export function isTackingAngle(angleDeg: number): boolean {
  return Math.abs(angleDeg) >= MIN_TACKING_ANGLE_DEG && Math.abs(angleDeg) <= MAX_TACKING_ANGLE_DEG;
}

/** Whether `turn` has the angle and speed loss of a tack. Some gybes and roundings do too. */
export function resemblesTack({ angleDeg, speedLossFraction, speedRatio }: Turn): boolean {
  return (
    isTackingAngle(angleDeg) &&
    speedLossFraction >= MIN_TACK_SPEED_LOSS_FRACTION &&
    speedRatio < MAX_TACK_SPEED_RATIO
  );
}

/** Whether the boat's heading came within `toleranceDeg` of `directionDeg` during `turn`. */
export function passesDirection(turn: Turn, directionDeg: number, toleranceDeg = 0): boolean {
  const separationDeg = calculateSeparationDeg(turn.bisectorDeg, directionDeg);
  return separationDeg < Math.abs(turn.angleDeg) / 2 + toleranceDeg;
}

export function selectTurnsNear(turns: Turn[], directionDeg: number, radiusDeg: number): Turn[] {
  return turns.filter(
    ({ bisectorDeg }) => calculateSeparationDeg(bisectorDeg, directionDeg) <= radiusDeg,
  );
}

/** Returns the mean velocity of the `sampleCount` samples that start at each index. */
function measureCourses(motions: MotionSample[], sampleCount: number): Velocity[] {
  const courses: Velocity[] = [];
  for (let startIndex = 0; startIndex + sampleCount <= motions.length; startIndex += 1) {
    let eastKn = 0;
    let northKn = 0;
    for (let index = startIndex; index < startIndex + sampleCount; index += 1) {
      eastKn += motions[index].eastKn;
      northKn += motions[index].northKn;
    }
    const speedKn = Math.sqrt(eastKn * eastKn + northKn * northKn) / sampleCount;
    courses.push({ speedKn, courseDeg: calculateDirectionDeg(eastKn, northKn) });
  }
  return courses;
}

/** Returns 1 for a clockwise turn, -1 for an anticlockwise turn and 0 for no turn. */
function getTurnSign({ angleDeg }: CourseChange): number {
  return Math.abs(angleDeg) < MIN_TURN_ANGLE_DEG ? 0 : Math.sign(angleDeg);
}

function findMiddleChange(changes: CourseChange[]): CourseChange {
  const minAngleDeg = PEAK_ANGLE_FRACTION * max(changes.map(({ angleDeg }) => Math.abs(angleDeg)));
  return getMiddleItem(changes.filter(({ angleDeg }) => Math.abs(angleDeg) >= minAngleDeg));
}

/** Returns the turns between two courses under way. `motions` are those of `segment`. */
export function* findTurns(segment: Sample[], motions: MotionSample[]): Steps<Turn[]> {
  const innerOffset = countSamplesIn(motions, COURSE_START_S);
  const outerOffset = countSamplesIn(motions, COURSE_END_S);
  const courses = measureCourses(motions, outerOffset - innerOffset + 1);
  const changes: CourseChange[] = [];
  for (let index = outerOffset; index < motions.length - outerOffset; index += 1) {
    const entry = courses[index - outerOffset];
    const exit = courses[index + innerOffset];
    const angleDeg = normalizeSignedDeg(exit.courseDeg - entry.courseDeg);
    changes.push({ index, entry, exit, angleDeg });
  }
  yield;

  return splitRuns(changes, (previous, next) => getTurnSign(previous) !== getTurnSign(next))
    .filter(([first]) => getTurnSign(first) !== 0)
    .map(findMiddleChange)
    .flatMap(({ index, entry, exit, angleDeg }) => {
      const speedKn = Math.min(entry.speedKn, exit.speedKn);
      if (speedKn < MIN_SAILING_SPEED_KN) return [];
      const { t } = motions[index];
      const samples = sliceAround(segment, t, -COURSE_START_S, COURSE_END_S);
      return {
        t,
        bisectorDeg: interpolateDeg(entry.courseDeg, exit.courseDeg, 0.5),
        angleDeg,
        speedLossFraction: 1 - min(smoothSpeedsKn(samples, SMOOTHING_WINDOW_S)) / speedKn,
        speedRatio: Math.max(entry.speedKn, exit.speedKn) / speedKn,
      };
    });
}
