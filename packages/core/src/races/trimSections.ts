import { calculateBearingDeg, calculateDistanceAlongM, calculateDistanceM } from '../geometry';
import { findMaxBy, findMinBy, MINUTE_MS } from '../math';
import type { Steps } from '../steps/runToCompletion';
import { findIndexAtOrAfter, sliceByTime } from '../track/timeSeries';
import { calculateFoldedDistanceM, calculateUnderwayMs, type FoldedPoint } from './foldedTrack';
import { isBeat, isFastFirstLeg, sliceSection, splitIntoSections, type Section } from './sections';

/** A boat that makes less of its leg's usual progress is waiting for a start, or has finished. */
export const MIN_RACING_SPEED_RATIO = 0.55;
/** A keelboat nears the line at over half of its speed on the beat. */
const MIN_GUN_SPEED_RATIO = 0.65;
/** The shortest usual starting sequence. */
export const MIN_SEQUENCE_DURATION_MS = 3 * MINUTE_MS;
/** A fraction of the longest leg. A gate, a finishing line and the start are seldom further apart. */
export const MAX_RETURN_DISTANCE_RATIO = 0.2;
/** Course setters seldom lay a shorter leg, however fast the boats. */
const MIN_LEG_DISTANCE_M = 230;
/** `MIN_LEG_DISTANCE_M` at 13 kn. */
const MAX_FAST_BOAT_LEG_MS = 35_000;
/** Slow sailing further than this from either end of a leg is a lull. */
const MAX_TRIMMED_FRACTION = 0.15;
/** A fraction of a beat's mean VMG. A boat that holds its position on the line makes less. */
const MAX_WAITING_VMG_RATIO = 0.2;

/** Excludes lulls and gaps, unless they take most of the time, as on a day of drifting. */
function calculateProgressRateMPerMs(
  points: FoldedPoint[],
  getProgressM: (point: FoldedPoint) => number,
): number {
  const first = points[0];
  const last = points[points.length - 1];
  const isDrifting = calculateUnderwayMs(first, last) < (last.t - first.t) / 2;
  let progressM = 0;
  let durationMs = 0;
  for (let index = 1; index < points.length; index += 1) {
    const from = points[index - 1];
    const to = points[index];
    if (to.idleMs > from.idleMs && !isDrifting) continue;
    progressM += getProgressM(to) - getProgressM(from);
    durationMs += to.t - from.t;
  }
  return progressM / durationMs;
}

/**
 * Removes the time at each end of `section` in which `getProgressM` grows at less than
 * `minRateRatio` of its rate in the middle.
 */
function trimByProgress(
  section: Section,
  minRateRatio: number,
  getProgressM: (point: FoldedPoint) => number,
): Section {
  const { points, start, end } = section;
  const totalM = getProgressM(end);
  const findPointAt = (fraction: number): FoldedPoint =>
    points.findLast((point) => getProgressM(point) <= totalM * fraction) ?? start;
  const first = findPointAt(MAX_TRIMMED_FRACTION);
  const last = findPointAt(1 - MAX_TRIMMED_FRACTION);
  if (first.t >= last.t) return section;

  const middle = sliceByTime(points, { startT: first.t, endT: last.t });
  const rateMPerMs = calculateProgressRateMPerMs(middle, getProgressM);
  // This falls while the boat is below the minimum rate and rises while it is above, so its minimum
  // and maximum bound the racing.
  const getExcessProgressM = (point: FoldedPoint): number =>
    getProgressM(point) - minRateRatio * rateMPerMs * (point.t - point.calmMs - start.t);
  const firstPoints = sliceByTime(points, { startT: start.t, endT: first.t });
  const lastPoints = sliceByTime(points, { startT: last.t, endT: end.t });
  return sliceSection(points, {
    startT: findMinBy(firstPoints, getExcessProgressM).t,
    endT: findMaxBy(lastPoints, getExcessProgressM).t,
  });
}

/** Removes the waiting at each end of `section`, which leaves the part sailed at racing speed. */
function trimSlowEnds(section: Section): Section {
  const { start } = section;
  // Reaching along the line before a start is fast, but gains nothing to windward.
  const getProgressM = isBeat(section)
    ? (point: FoldedPoint): number => point.upwindM - start.upwindM
    : (point: FoldedPoint): number => calculateFoldedDistanceM(start, point);
  return trimByProgress(section, MIN_RACING_SPEED_RATIO, getProgressM);
}

/** A reaching start makes one section with the reaching before it. This returns its first leg. */
function findFastFirstLeg(section: Section): Section | null {
  const { start, end } = section;
  const bearingDeg = calculateBearingDeg(start, end);
  const leg = trimByProgress(section, MIN_RACING_SPEED_RATIO, (point) =>
    calculateDistanceAlongM(start, point, bearingDeg),
  );
  return isFastFirstLeg(leg) ? leg : null;
}

/** Returns the end of the last three minutes of `beat` without progress, unless a calm caused them. */
function findWaitEnd({ points, start, end }: Section): FoldedPoint | undefined {
  const vmgMPerMs = (end.upwindM - start.upwindM) / (end.t - start.t);
  const maxProgressM = MAX_WAITING_VMG_RATIO * vmgMPerMs * MIN_SEQUENCE_DURATION_MS;
  return points.findLast(({ t, upwindM, calmMs }) => {
    const index = findIndexAtOrAfter(points, t - MIN_SEQUENCE_DURATION_MS) - 1;
    if (index < 0 || calmMs - points[index].calmMs > MIN_SEQUENCE_DURATION_MS / 2) return false;
    return upwindM - points[index].upwindM < maxProgressM;
  });
}

/**
 * A boat that beats to the line, waits and starts makes one section. This removes the part before
 * such a wait, which differs from a lull by being where another of `beats` began.
 */
function trimApproachToLine(beat: Section, beats: Section[]): Section {
  const waitEnd = findWaitEnd(beat);
  if (!waitEnd) return beat;
  const waitStartT = waitEnd.t - MIN_SEQUENCE_DURATION_MS;
  const remainder = sliceSection(beat.points, { startT: waitStartT, endT: beat.endT });
  const maxDistanceM = remainder.lengthM * MAX_RETURN_DISTANCE_RATIO;
  const isAtLine = beats.some(
    (other) => other !== beat && calculateDistanceM(other.start, waitEnd) < maxDistanceM,
  );
  return isAtLine ? trimSlowEnds(remainder) : beat;
}

/** Returns when the boat had both its VMG and its speed, since luffing gains without speed. */
export function detectGunT(firstLeg: Section): number {
  if (!isBeat(firstLeg)) return firstLeg.startT;
  const beat = trimByProgress(
    firstLeg,
    MIN_GUN_SPEED_RATIO,
    ({ upwindM }) => upwindM - firstLeg.start.upwindM,
  );
  return trimByProgress(beat, MIN_GUN_SPEED_RATIO, ({ sailedM }) => sailedM - beat.start.sailedM)
    .startT;
}

/** Returns the least time in which the boat sailed `MIN_LEG_DISTANCE_M`. */
function measureShortestLegMs(points: FoldedPoint[]): number {
  let shortestMs = Infinity;
  let startIndex = 0;
  for (const { t, sailedM } of points) {
    for (; sailedM - points[startIndex].sailedM >= MIN_LEG_DISTANCE_M; startIndex += 1) {
      shortestMs = Math.min(shortestMs, t - points[startIndex].t);
    }
  }
  return shortestMs;
}

/** Returns the sections of a folded track, each without the waiting before and after it. */
export function* listTrimmedSections(points: FoldedPoint[]): Steps<Section[]> {
  const shortestLegMs = measureShortestLegMs(points);
  const isFastBoat = shortestLegMs <= MAX_FAST_BOAT_LEG_MS;
  const sections = (yield* splitIntoSections(points, shortestLegMs)).map(
    (section) => (isFastBoat ? findFastFirstLeg(section) : null) ?? trimSlowEnds(section),
  );
  yield;
  const beats = sections.filter(isBeat);
  return sections.map((section) =>
    isBeat(section) ? trimApproachToLine(section, beats) : section,
  );
}
