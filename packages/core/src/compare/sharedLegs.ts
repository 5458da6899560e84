import type { SessionAnalysis } from '../analysis/types';
import { calculateDistanceM } from '../geometry';
import type { Leg } from '../legs/types';
import { findMinBy, MINUTE_MS } from '../math';
import { findBoatState } from '../replay/boatState';
import type { Sample } from '../track/sample';
import { sliceAround, splitRuns } from '../track/timeSeries';
import { findFinish } from './finish';
import { calculateLegAxis } from './legAxis';
import { calculateMidpoint, mapPair, requireBoth } from './pairs';
import type { Checkpoint, Pair, SharedLeg } from './types';

/** Allows for a spacer mark, and for the two sides of a gate. */
const MAX_MARK_SEPARATION_M = 150;
const SAME_MARK_DISTANCE_M = 40;
const PASSAGE_DISTANCE_M = 10;
const MAX_APPROACH_S = 120;
const MAX_GAP_MS = 30 * MINUTE_MS;
/** Boats that sailed apart have no common way of this length. */
const MIN_LEG_LENGTH_M = 100;

/** The end of one leg of each boat, at the same position. The start has the indexes -1. */
interface SharedMark {
  legIndexes: Pair<number>;
  checkpoint: Checkpoint;
}

function listLegCounts(from: SharedMark, to: SharedMark): Pair<number> {
  return mapPair(to.legIndexes, (legIndex, index) => legIndex - from.legIndexes[index]);
}

/**
 * A boat that alters course for a mark ends its leg early, and then passes through the other boat's
 * rounding. At a gate it does not, and keeps its own.
 */
function findPassage(samples: Sample[], own: Sample, other: Sample): Sample {
  if (calculateDistanceM(own, other) <= SAME_MARK_DISTANCE_M) return own;
  const getDistanceM = (sample: Sample): number => calculateDistanceM(sample, other);
  const closest = findMinBy([own, ...sliceAround(samples, own.t, 0, MAX_APPROACH_S)], getDistanceM);
  return getDistanceM(closest) <= PASSAGE_DISTANCE_M ? closest : own;
}

/** Pairs the leg ends that both boats have at one position, in an order that holds for both. */
function matchMarks(tracks: Pair<Sample[]>, courses: Pair<Leg[]>): SharedMark[] {
  const [firstEnds, secondEnds] = mapPair(courses, (legs, boatIndex) =>
    legs.slice(0, -1).map(({ endT }) => findBoatState(tracks[boatIndex], endT)),
  );
  const candidates = firstEnds.flatMap((first, firstIndex) =>
    secondEnds.flatMap((second, secondIndex): SharedMark[] =>
      first &&
      second &&
      Math.abs(first.t - second.t) <= MAX_GAP_MS &&
      calculateDistanceM(first, second) <= MAX_MARK_SEPARATION_M
        ? [{ legIndexes: [firstIndex, secondIndex], checkpoint: [first, second] }]
        : [],
    ),
  );
  // Taking the pair that is complete first keeps each lap with the same lap of the other boat.
  const getCompletionT = ({ checkpoint }: SharedMark): number =>
    Math.max(checkpoint[0].t, checkpoint[1].t);
  candidates.sort((left, right) => getCompletionT(left) - getCompletionT(right));

  const marks: SharedMark[] = [];
  for (const candidate of candidates) {
    const last = marks.at(-1);
    if (!last || listLegCounts(last, candidate).every((count) => count > 0)) marks.push(candidate);
  }
  return marks.map(({ legIndexes, checkpoint }) => ({
    legIndexes,
    checkpoint: mapPair(checkpoint, (own, index) =>
      findPassage(tracks[index], own, checkpoint[1 - index]),
    ),
  }));
}

function calculateGapS([first, second]: Checkpoint): number {
  return Math.round((second.t - first.t) / 1000);
}

/** False across a mark that a gap hid, where each boat sailed more than one leg. */
function isOneLeg(from: SharedMark, to: SharedMark): boolean {
  const [start, end] = [from, to].map(({ checkpoint }) => calculateMidpoint(checkpoint));
  return listLegCounts(from, to).includes(1) && calculateDistanceM(start, end) >= MIN_LEG_LENGTH_M;
}

function compareCourses(tracks: Pair<Sample[]>, courses: Pair<Leg[]>): SharedLeg[] {
  // The boats are level at the gun, so the first leg's gain includes the start.
  const startT = Math.max(
    ...courses.map((legs) => legs[0].startT),
    ...tracks.map((samples) => samples[0].t),
  );
  const start = requireBoth(mapPair(tracks, (samples) => findBoatState(samples, startT)));
  const marks = matchMarks(tracks, courses).filter(({ checkpoint }) =>
    checkpoint.every(({ t }) => t > startT),
  );
  const points: SharedMark[] = start ? [{ legIndexes: [-1, -1], checkpoint: start }] : [];
  points.push(...marks);
  const last = points.at(-1);
  if (!last) return [];

  const legIndexes = mapPair(last.legIndexes, (legIndex) => legIndex + 1);
  const lastLegs = mapPair(courses, (legs, index) => legs[legIndexes[index]]);
  const finish = findFinish(tracks, last.checkpoint, lastLegs);
  if (finish) points.push({ legIndexes, checkpoint: finish });

  return points.slice(1).flatMap((to, index) => {
    const from = points[index];
    if (!isOneLeg(from, to)) return [];
    const { name, raceNumber } = courses[0][to.legIndexes[0]];
    return {
      ...calculateLegAxis(from.checkpoint, to.checkpoint),
      name,
      raceNumber,
      startT: Math.min(...from.checkpoint.map(({ t }) => t)),
      endT: Math.max(...to.checkpoint.map(({ t }) => t)),
      start: from.checkpoint,
      end: to.checkpoint,
      endsAtMark: marks.includes(to),
      gapS: calculateGapS(to.checkpoint),
      gainS: calculateGapS(to.checkpoint) - calculateGapS(from.checkpoint),
    };
  });
}

function areConcurrent(first: Leg[], second: Leg[]): boolean {
  return (
    first[0].startT < second[second.length - 1].endT &&
    second[0].startT < first[first.length - 1].endT
  );
}

/**
 * Pairs the legs of two boats' analyses, race by race. A shared leg has the name of the first
 * boat's leg that ends with it, and continues past a mark that only one boat has.
 */
export function matchSharedLegs(analyses: Pair<SessionAnalysis>): SharedLeg[] {
  const tracks = mapPair(analyses, ({ samples }) => samples);
  const [firstCourses, secondCourses] = mapPair(analyses, ({ report }) =>
    splitRuns(report.legs, (previous, next) => previous.raceNumber !== next.raceNumber),
  );
  return firstCourses.flatMap((first) => {
    const second = secondCourses.find((legs) => areConcurrent(first, legs));
    return second ? compareCourses(tracks, [first, second]) : [];
  });
}
