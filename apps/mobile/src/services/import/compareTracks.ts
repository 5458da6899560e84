import {
  calculateDistanceM,
  findTimeInterval,
  getDurationMs,
  getTrackRange,
  interpolatePosition,
  sliceByTime,
  type Position,
  type TrackPoint,
} from '@luffline/core';

export type TrackRelation = 'unrelated' | 'sameSession' | 'differentBoats';

const MAX_SAMPLE_COUNT = 60;
/** Two receivers on one boat differ by their errors and its length. */
const MAX_SAME_BOAT_DISTANCE_M = 25;
/** Rivals are that close at the dock, the start and the marks, but not for most of a track. */
const MIN_SAME_BOAT_FRACTION = 0.75;
const MAX_INTERPOLATED_INTERVAL_MS = 90_000;

function findPosition(points: TrackPoint[], t: number): Position | null {
  const { from, to, fraction } = findTimeInterval(points, t);
  return to.t - from.t > MAX_INTERPOLATED_INTERVAL_MS
    ? null
    : interpolatePosition(from, to, fraction);
}

/** Compares the positions of two tracks at the times that they share. */
export function compareTracks(first: TrackPoint[], second: TrackPoint[]): TrackRelation {
  if (first.length === 0 || second.length === 0) return 'unrelated';
  const startT = Math.max(first[0].t, second[0].t);
  const endT = Math.min(first[first.length - 1].t, second[second.length - 1].t);
  const sharedPoints = sliceByTime(first, { startT, endT });
  const stride = Math.ceil(sharedPoints.length / MAX_SAMPLE_COUNT);
  const distancesM = sharedPoints
    .filter((_, index) => index % stride === 0)
    .flatMap((point) => {
      const position = findPosition(second, point.t);
      return position ? calculateDistanceM(point, position) : [];
    });
  if (distancesM.length === 0) return 'unrelated';

  const closeCount = distancesM.filter((distanceM) => distanceM <= MAX_SAME_BOAT_DISTANCE_M).length;
  if (closeCount < MIN_SAME_BOAT_FRACTION * distancesM.length) return 'differentBoats';

  // Consecutive files from one logger can overlap by a few seconds.
  const shorterMs = Math.min(
    getDurationMs(getTrackRange(first)),
    getDurationMs(getTrackRange(second)),
  );
  return endT - startT >= shorterMs / 2 ? 'sameSession' : 'unrelated';
}
