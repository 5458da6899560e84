import { median } from 'simple-statistics';

import { measureCourse, type Course } from '../track/course';
import type { Sample } from '../track/sample';
import { sliceAround } from '../track/timeSeries';
import { isTackingAngle } from '../wind/turns';
import type { Manoeuvre } from './types';

const COURSE_WINDOW_S = 30;
const MIN_COURSE_DURATION_S = 15;

/** A tack with the steady sailing just before and after it. */
export interface MeasuredTack extends Manoeuvre {
  entry: Course;
  exit: Course;
}

/** `before` and `after` are the steady samples on each side. Returns null if either is too short. */
export function measureTack(
  tack: Manoeuvre,
  before: Sample[],
  after: Sample[],
): MeasuredTack | null {
  if (before.length === 0 || after.length === 0 || !isTackingAngle(tack.turnAngleDeg)) return null;
  const entryEndT = before[before.length - 1].t;
  const entry = measureCourse(sliceAround(before, entryEndT, -COURSE_WINDOW_S, 0));
  const exit = measureCourse(sliceAround(after, after[0].t, 0, COURSE_WINDOW_S));
  if (!entry || !exit) return null;
  const isMeasurable = Math.min(entry.durationS, exit.durationS) >= MIN_COURSE_DURATION_S;
  return isMeasurable ? { ...tack, entry, exit } : null;
}

/** Returns half of the median tacking angle. `tacks` must not be empty. */
export function calculateCloseHauledTwaDeg(tacks: MeasuredTack[]): number {
  return median(tacks.map(({ turnAngleDeg }) => turnAngleDeg)) / 2;
}
