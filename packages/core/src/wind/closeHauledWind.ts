import type { Sample } from '../track/sample';
import {
  calculateCircularMeanDeg,
  calculateSeparationDeg,
  normalizeDeg,
  normalizeSignedDeg,
} from '../geometry';
import type { Manoeuvre } from '../manoeuvres/types';
import { calculateMean } from '../math';
import { measureCourse, selectSteadySamples, type Course } from '../track/course';
import { sliceByTime, splitByDuration } from '../track/timeSeries';
import { isTackingAngle } from './turns';

const COURSE_DURATION_S = 10;
/** A tacking angle is measured over 30 to 60 s of steady sailing on each side. */
const MIN_COURSE_COUNT = 3;
const MAX_COURSE_COUNT = 6;
/** A larger change from the heading beside a tack means that the boat left close-hauled. */
const MAX_HEADING_CHANGE_DEG = 20;

/** The wind that a close-hauled course implies. */
export interface WindReading extends Course {
  twaDeg: number;
  twdDeg: number;
}

/** The close-hauled heading on one side of a tack, and half of that tack's angle. */
interface TackReference {
  headingDeg: number;
  twaDeg: number;
}

export function calculateMeanTwdDeg(readings: WindReading[]): number | null {
  return calculateCircularMeanDeg(readings.map(({ twdDeg }) => twdDeg));
}

function measureCourses(samples: Sample[]): Course[] {
  return splitByDuration(samples, COURSE_DURATION_S).flatMap((run) => measureCourse(run) ?? []);
}

function calculateReferenceHeadingDeg(courses: Course[]): number | null {
  if (courses.length < MIN_COURSE_COUNT) return null;
  return calculateCircularMeanDeg(courses.map(({ headingDeg }) => headingDeg));
}

/** Each tack gives its own angle, because the angle widens as the wind drops. */
function measureReferences(
  before: Course[],
  after: Course[],
): Record<'entry' | 'exit', TackReference> | null {
  const entryDeg = calculateReferenceHeadingDeg(before.slice(-MAX_COURSE_COUNT));
  const exitDeg = calculateReferenceHeadingDeg(after.slice(0, MAX_COURSE_COUNT));
  if (entryDeg === null || exitDeg === null) return null;
  const angleDeg = normalizeSignedDeg(exitDeg - entryDeg);
  if (!isTackingAngle(angleDeg)) return null;
  return {
    entry: { headingDeg: entryDeg, twaDeg: -angleDeg / 2 },
    exit: { headingDeg: exitDeg, twaDeg: angleDeg / 2 },
  };
}

function isCloseHauled(course: Course, reference?: TackReference): boolean {
  if (!reference) return false;
  return calculateSeparationDeg(course.headingDeg, reference.headingDeg) <= MAX_HEADING_CHANGE_DEG;
}

/** With a tack at only one end, a board is close-hauled only until it first leaves that heading. */
function selectCloseHauled(
  courses: Course[],
  start?: TackReference,
  end?: TackReference,
): Course[] {
  const closeHauledFlags = courses.map(
    (course) => isCloseHauled(course, start) || isCloseHauled(course, end),
  );
  if (start && end) return courses.filter((_, index) => closeHauledFlags[index]);
  if (!closeHauledFlags.includes(false)) return courses;
  return start
    ? courses.slice(0, closeHauledFlags.indexOf(false))
    : courses.slice(closeHauledFlags.lastIndexOf(false) + 1);
}

export function createReading(course: Course, twaDeg: number): WindReading {
  const { t, durationS, speedKn, headingDeg } = course;
  return { t, durationS, speedKn, headingDeg, twaDeg, twdDeg: normalizeDeg(headingDeg - twaDeg) };
}

function createReadings(
  courses: Course[],
  start?: TackReference,
  end?: TackReference,
): WindReading[] {
  const twaDeg = calculateMean([start, end], (reference) => reference?.twaDeg ?? null);
  if (twaDeg === null) return [];
  return selectCloseHauled(courses, start, end).map((course) => createReading(course, twaDeg));
}

/** Returns a reading for each 10 s of close-hauled sailing that leads to or from a tack. */
export function measureCloseHauledWind(segment: Sample[], manoeuvres: Manoeuvre[]): WindReading[] {
  const range = { startT: segment[0].t, endT: segment[segment.length - 1].t };
  const turns = sliceByTime(manoeuvres, range);
  // A board is the sailing between two manoeuvres: `turns[index]` ends `boards[index]`.
  const boards = [range.startT, ...turns.map(({ t }) => t)].map((startT, index) => {
    if (turns[index - 1]?.type !== 'tack' && turns[index]?.type !== 'tack') return [];
    return measureCourses(selectSteadySamples(segment, startT, turns[index]?.t ?? range.endT));
  });
  const tacks = turns.map(({ type }, index) =>
    type === 'tack' ? measureReferences(boards[index], boards[index + 1]) : null,
  );
  return boards.flatMap((courses, index) =>
    createReadings(courses, tacks[index - 1]?.exit, tacks[index]?.entry),
  );
}
