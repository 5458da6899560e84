import type { SessionAnalysis } from '../analysis/types';
import type { Sample } from '../track/sample';
import { calculateDistanceM, METRES_PER_NM } from '../geometry';
import { calculateStatistics } from '../legs/statistics';
import { findBoatState } from '../replay/boatState';
import { sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { detectCorners } from './corners';
import { findFinish } from './finish';
import { calculateLegAxis } from './legAxis';
import { detectMarks, ROUNDING_WINDOW_S } from './marks';
import { calculateMidpoint, mapPair, requireBoth } from './pairs';
import type { Checkpoint, Corner, Pair, SharedLeg } from './types';

interface Boats {
  tracks: Pair<Sample[]>;
  corners: Pair<Corner[]>;
}

/** Excludes a spacer leg and the turns before a start. */
const MIN_LEG_LENGTH_M = 200;
/** A shorter reach before any other leg is the approach to the start line. */
const MIN_FIRST_REACH_LENGTH_M = 500;
/** Distance sailed, as a multiple of the leg's length. A beat is about 1.5. */
const MAX_DETOUR_RATIO = 2.2;

function findCheckpointAt(tracks: Pair<Sample[]>, t: number): Checkpoint | null {
  return requireBoth(mapPair(tracks, (samples) => findBoatState(samples, t)));
}

function calculateLegLengthM(start: Checkpoint, end: Checkpoint): number {
  return calculateDistanceM(calculateMidpoint(start), calculateMidpoint(end));
}

/** Returns a boat's corners after `departure` and before `arrival`, without those of either turn. */
function listCornersBetween(
  corners: Corner[],
  departure: Sample | null,
  arrival: Sample,
): Corner[] {
  const startT = departure ? departure.t + ROUNDING_WINDOW_S * 1000 : -Infinity;
  return sliceByTime(corners, { startT, endT: arrival.t }).filter(
    (corner) => calculateDistanceM(corner, arrival) >= MIN_LEG_LENGTH_M,
  );
}

/** Whether each boat sailed from `start` to `end` without a corner, or without a long detour. */
function isLeg({ tracks, corners }: Boats, start: Checkpoint, end: Checkpoint): boolean {
  const lengthM = calculateLegLengthM(start, end);
  if (lengthM < MIN_LEG_LENGTH_M) return false;
  return tracks.every((samples, index) => {
    const legSamples = sliceByTime(samples, { startT: start[index].t, endT: end[index].t });
    if (legSamples.length === 0) return false;
    if (listCornersBetween(corners[index], start[index], end[index]).length === 0) return true;
    return calculateStatistics(legSamples).distanceNm * METRES_PER_NM <= lengthM * MAX_DETOUR_RATIO;
  });
}

/** Returns `origin` if a leg leads from it to `end`, and otherwise tries the boats' last corner. */
function findLegStart(boats: Boats, origin: Checkpoint | null, end: Checkpoint): Checkpoint | null {
  if (origin && isLeg(boats, origin, end)) return origin;
  const lastCornerTs = mapPair(boats.corners, (corners, index) => {
    const departure = origin && origin[index];
    return listCornersBetween(corners, departure, end[index]).at(-1)?.t ?? -Infinity;
  });
  const start = findCheckpointAt(boats.tracks, Math.max(...lastCornerTs));
  return start && isLeg(boats, start, end) ? start : null;
}

function createLeg(
  start: Checkpoint,
  end: Checkpoint,
  previous?: SharedLeg,
): Omit<SharedLeg, 'endsAtMark'> {
  const gapS = Math.round((end[1].t - end[0].t) / 1000);
  // The boats are level at the gun, so the first leg's gain includes the start.
  const isStartGapKnown = !previous || start === previous.end;
  return {
    ...calculateLegAxis(start, end),
    number: (previous?.number ?? 0) + 1,
    startT: Math.min(start[0].t, start[1].t),
    endT: Math.max(end[0].t, end[1].t),
    start,
    end,
    gapS,
    gainS: isStartGapKnown ? gapS - (previous?.gapS ?? 0) : null,
  };
}

function isApproachToLine({ number, type, start, end, endsAtMark }: SharedLeg): boolean {
  const isFirstReach = number === 1 && type === 'reach' && endsAtMark;
  return isFirstReach && calculateLegLengthM(start, end) < MIN_FIRST_REACH_LENGTH_M;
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
  let origin = findCheckpointAt(tracks, Math.max(tracks[0][0].t, tracks[1][0].t));

  function addLeg(end: Checkpoint, endsAtMark: boolean): void {
    const start = findLegStart({ tracks, corners }, origin, end);
    const leg = start && { ...createLeg(start, end, legs.at(-1)), endsAtMark };
    if (!leg || isApproachToLine(leg)) return;
    legs.push(leg);
    origin = end;
  }

  for (const mark of detectMarks(tracks, corners)) addLeg(mark, true);
  const finish = origin && findFinish(tracks, origin);
  if (finish) addLeg(finish, false);
  return legs;
}
