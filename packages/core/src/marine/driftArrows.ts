import { calculateDistanceM, createLocalProjection, type Position } from '../geometry';
import { createCurrentResolver, type Velocity } from './currentResolver';
import type { DriftArrows, MarineRecord } from './types';

const DURATIONS_MIN = [1, 2, 5, 10, 20, 30, 60, 120, 360];

// Fractions of the track's extent.
const MIN_SPACING_RATIO = 0.2;
const MAX_LENGTH_RATIO = 0.25;

/** Approximates the greatest distance between two points of a non-empty track, in linear time. */
function calculateExtentM(track: readonly Position[]): number {
  const findFurthest = (origin: Position): Position =>
    track.reduce((furthest, point) =>
      calculateDistanceM(origin, point) > calculateDistanceM(origin, furthest) ? point : furthest,
    );
  const end = findFurthest(track[0]);
  return calculateDistanceM(end, findFurthest(end));
}

/**
 * Returns well-spaced arrows along `track`, each showing the current when the boat passed there.
 * Null when `records` give no current for any part of it.
 */
export function createDriftArrows(
  track: readonly (Position & { t: number })[],
  records: readonly MarineRecord[],
): DriftArrows | null {
  if (track.length === 0) return null;
  const resolveCurrent = createCurrentResolver(records);
  const extentM = calculateExtentM(track);

  const samples: { from: Position; current: Velocity }[] = [];
  for (const { t, lat, lon } of track) {
    const current = resolveCurrent(t);
    const isClear = samples.every(
      ({ from }) => calculateDistanceM(from, { lat, lon }) > MIN_SPACING_RATIO * extentM,
    );
    if (current && isClear) samples.push({ from: { lat, lon }, current });
  }
  if (samples.length === 0) return null;

  const maxSpeed = Math.max(
    ...samples.map(({ current }) => Math.hypot(current.east, current.north)),
  );
  const durationMin =
    DURATIONS_MIN.findLast((minutes) => maxSpeed * minutes * 60 <= MAX_LENGTH_RATIO * extentM) ??
    DURATIONS_MIN[0];
  const arrows = samples.map(({ from, current }) => {
    const offset = { x: current.east * durationMin * 60, y: current.north * durationMin * 60 };
    return { from, to: createLocalProjection(from).unproject(offset) };
  });
  return { durationMin, arrows };
}
