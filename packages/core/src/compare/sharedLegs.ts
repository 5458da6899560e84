import type { Sample, SessionAnalysis } from '../analysis/types';
import { calculateDistanceAlongM, calculateDistanceM, METRES_PER_NM } from '../geometry';
import { calculateStatistics } from '../legs/statistics';
import { findBoatState } from '../replay/boatState';
import { sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { detectCorners } from './corners';
import { calculateLegAxis } from './legAxis';
import { detectMarks } from './marks';
import { calculateMidpoint, mapPair, requireBoth } from './pairs';
import type { Checkpoint, Corner, Pair, SharedLeg } from './types';

/** Excludes a spacer leg and the turns before a start. */
const MIN_LEG_LENGTH_M = 200;
/** A shorter reach before any other leg is the approach to the start line. */
const MIN_FIRST_REACH_LENGTH_M = 500;
/** Distance sailed, as a multiple of the leg's length. A beat is about 1.5. */
const MAX_DETOUR_RATIO = 2.2;
/** A boat that comes back by this distance has finished its leg. */
const MIN_RETURN_DISTANCE_M = 50;

function findCheckpointAt(tracks: Pair<Sample[]>, t: number): Checkpoint | null {
  return requireBoth(mapPair(tracks, (samples) => findBoatState(samples, t)));
}

function sliceLeg(tracks: Pair<Sample[]>, start: Checkpoint, end: Checkpoint): Pair<Sample[]> {
  return mapPair(tracks, (samples, index) =>
    sliceByTime(samples, { startT: start[index].t, endT: end[index].t }),
  );
}

function calculateLegLengthM(start: Checkpoint, end: Checkpoint): number {
  return calculateDistanceM(calculateMidpoint(start), calculateMidpoint(end));
}

/** Whether both boats sailed from `start` to `end` as they would in a race. */
function isLeg(tracks: Pair<Sample[]>, start: Checkpoint, end: Checkpoint): boolean {
  const lengthM = calculateLegLengthM(start, end);
  if (lengthM < MIN_LEG_LENGTH_M) return false;
  return sliceLeg(tracks, start, end).every((samples) => {
    const sailedM = calculateStatistics(samples).distanceNm * METRES_PER_NM;
    return sailedM > 0 && sailedM <= lengthM * MAX_DETOUR_RATIO;
  });
}

/** Returns the time of the last corner of either boat on its way to `end`, or `-Infinity`. */
function findApproachT(corners: Pair<Corner[]>, end: Checkpoint): number {
  const approachTs = mapPair(end, (arrival, index) => {
    const lastCorner = corners[index].findLast(
      (corner) => corner.t < arrival.t && calculateDistanceM(corner, arrival) >= MIN_LEG_LENGTH_M,
    );
    return lastCorner?.t ?? -Infinity;
  });
  return Math.max(...approachTs);
}

/** Returns the boat where it stopped sailing away from `origin`. */
function findFurthestSample(samples: Sample[], origin: Sample): Sample {
  let furthest = { sample: origin, distanceM: 0 };
  for (const sample of sliceByTime(samples, { startT: origin.t, endT: Infinity })) {
    const distanceM = calculateDistanceM(origin, sample);
    if (distanceM < furthest.distanceM - MIN_RETURN_DISTANCE_M) break;
    if (distanceM > furthest.distanceM) furthest = { sample, distanceM };
  }
  return furthest.sample;
}

/** Returns the boats as they crossed the last line, square to the leg, that both reached. */
function findFinish(tracks: Pair<Sample[]>, start: Checkpoint): Checkpoint | null {
  const ends = mapPair(tracks, (samples, index) => findFurthestSample(samples, start[index]));
  const { bearingDeg } = calculateLegAxis(start, ends);
  const nearerEnd = ends[calculateDistanceAlongM(ends[0], ends[1], bearingDeg) > 0 ? 0 : 1];
  const isBeforeLine = (sample: Sample): boolean =>
    calculateDistanceAlongM(sample, nearerEnd, bearingDeg) >= 0;
  const crossings = mapPair(
    sliceLeg(tracks, start, ends),
    (samples) => samples.findLast(isBeforeLine) ?? null,
  );
  return requireBoth(crossings);
}

/**
 * Infers the course that two boats raced within `timeRange`. Both analyses must use the same wind.
 * Time that the boats spent otherwise, such as before the start, belongs to no leg.
 */
export function detectSharedLegs(
  analyses: Pair<SessionAnalysis>,
  timeRange: TimeRange,
): SharedLeg[] {
  const tracks = mapPair(analyses, ({ samples }) => sliceByTime(samples, timeRange));
  const hasWind = analyses.every(({ report }) => report.wind !== null);
  if (!hasWind || tracks.some((samples) => samples.length === 0)) return [];
  const corners = mapPair(analyses, ({ report }, index) =>
    detectCorners(tracks[index], report.manoeuvres),
  );
  const legs: SharedLeg[] = [];
  let lastCheckpoint = findCheckpointAt(tracks, Math.max(tracks[0][0].t, tracks[1][0].t));

  function addLeg(end: Checkpoint, endsAtMark: boolean): void {
    const previous = legs.at(-1);
    const approachT = findApproachT(corners, end);
    const isApproachNew = !previous || previous.end.every(({ t }) => t < approachT);
    const approach = isApproachNew ? findCheckpointAt(tracks, approachT) : null;
    const start = [lastCheckpoint, approach].find((option) => option && isLeg(tracks, option, end));
    if (!start) return;
    const axis = calculateLegAxis(start, end);
    const isFirstReach = !previous && axis.type === 'reach';
    if (isFirstReach && calculateLegLengthM(start, end) < MIN_FIRST_REACH_LENGTH_M) return;

    const gapS = Math.round((end[1].t - end[0].t) / 1000);
    // The boats are level at the gun, so the first leg includes the start.
    const isContinuous = !previous || start === previous.end;
    const gainS = isContinuous ? gapS - (previous?.gapS ?? 0) : null;
    legs.push({ ...axis, start, end, endsAtMark, gapS, gainS });
    lastCheckpoint = end;
  }

  for (const mark of detectMarks(tracks, corners)) addLeg(mark, true);
  const finish = lastCheckpoint && findFinish(tracks, lastCheckpoint);
  if (finish) addLeg(finish, false);
  return legs;
}
