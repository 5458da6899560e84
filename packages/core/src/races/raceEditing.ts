import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
  type Position,
} from '../geometry';
import { clampValue, findMaxBy, findMinBy, MINUTE_MS } from '../math';
import type { StartLine } from '../start/types';
import type { Sample } from '../track/sample';
import { subtractRange } from '../track/timeRanges';
import { findTimeInterval, splitRuns } from '../track/timeSeries';
import type { TimedPosition, TimeRange } from '../track/types';

/** A position that the sailor touched on a map. */
export interface TouchedPosition {
  position: Position;
  /** The ground that the fingertip covered, at the map's zoom. */
  radiusM: number;
}

const MIN_RANGE_DURATION_MS = 10_000;
const SUGGESTED_LINE_LENGTH_M = 150;
/** Further from the wind than a boat sails on a beat or a close reach. */
const MIN_DOWNWIND_START_TWA_DEG = 100;

/** Returns the longest part of `trackRange` outside `occupiedRanges`, or all of it if none is. */
export function findLongestFreeRange(
  trackRange: TimeRange,
  occupiedRanges: TimeRange[],
): TimeRange {
  const freeRanges = occupiedRanges
    .reduce((ranges, occupiedRange) => subtractRange(ranges, occupiedRange), [trackRange])
    .filter(({ startT, endT }) => endT - startT >= MIN_RANGE_DURATION_MS);
  if (freeRanges.length === 0) return trackRange;
  return findMaxBy(freeRanges, ({ startT, endT }) => endT - startT);
}

/** Moves one boundary towards `t`. It stops at the ends of `trackRange`, and short of the other. */
export function moveRangeBoundary(
  { startT, endT }: TimeRange,
  boundary: keyof TimeRange,
  t: number,
  trackRange: TimeRange,
): TimeRange {
  // The gun is before the track when the recording began late.
  const minT = Math.min(trackRange.startT, startT);
  return boundary === 'startT'
    ? { startT: clampValue(t, minT, endT - MIN_RANGE_DURATION_MS), endT }
    : { startT, endT: clampValue(t, startT + MIN_RANGE_DURATION_MS, trackRange.endT) };
}

/** Returns the time of closest approach on each pass under the fingertip, nearest pass first. */
export function listPassTimes(
  track: TimedPosition[],
  { position, radiusM }: TouchedPosition,
): number[] {
  const offsets = track.map((point) => ({
    t: point.t,
    distanceM: calculateDistanceM(position, point),
  }));
  const getDistanceM = ({ distanceM }: { distanceM: number }): number => distanceM;
  const isNear = ({ distanceM }: { distanceM: number }): boolean => distanceM <= radiusM;
  return splitRuns(offsets, (previous, next) => isNear(previous) !== isNear(next))
    .filter((run) => isNear(run[0]))
    .map((run) => findMinBy(run, getDistanceM))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ t }) => t);
}

/**
 * Returns the time of the pass that is closest in time to `previousT`, so that a dragged point stays
 * on its lap. Without a pass, it returns that of the nearest point. `track` must not be empty.
 */
export function findDroppedT(
  track: TimedPosition[],
  touch: TouchedPosition,
  previousT: number,
): number {
  const passTimes = listPassTimes(track, touch);
  return passTimes.length > 0
    ? findMinBy(passTimes, (t) => Math.abs(t - previousT))
    : findMinBy(track, (point) => calculateDistanceM(touch.position, point)).t;
}

/**
 * Returns a line through the boat's position at the gun, square to the wind or, without a wind, to
 * the next minute's course. The committee boat is at the starboard end. `samples` must not be empty.
 */
export function suggestStartLine(samples: Sample[], gunT: number): StartLine {
  const gunSample = findTimeInterval(samples, gunT).to;
  const laterSample = findTimeInterval(samples, gunT + MINUTE_MS).to;
  const isDownwindStart = Math.abs(laterSample.twaDeg ?? 0) > MIN_DOWNWIND_START_TWA_DEG;
  const courseSideDeg =
    gunSample.twdDeg === null
      ? calculateBearingDeg(gunSample, laterSample)
      : gunSample.twdDeg + (isDownwindStart ? 180 : 0);
  return {
    pin: calculateDestination(gunSample, SUGGESTED_LINE_LENGTH_M / 2, courseSideDeg - 90),
    boatEnd: calculateDestination(gunSample, SUGGESTED_LINE_LENGTH_M / 2, courseSideDeg + 90),
    isDownwindStart,
  };
}
