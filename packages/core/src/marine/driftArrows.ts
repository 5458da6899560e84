import { calculateDistanceM, createLocalProjection, type Position } from '../geometry';
import { findMaxBy } from '../math';
import type { TimedPosition } from '../track/types';
import { createCurrentResolver, type CurrentVector } from './currentResolver';
import type { DriftArrows, MarineRecord } from './types';

const DURATIONS_MIN = [1, 2, 5, 10, 20, 30, 60, 120, 360];

// Fractions of the track's extent.
const MIN_SPACING_RATIO = 0.2;
const MAX_LENGTH_RATIO = 0.25;

/** Approximates the greatest distance between two points of a non-empty track, in linear time. */
function calculateExtentM(track: readonly Position[]): number {
  const findFurthestPoint = (origin: Position): Position =>
    findMaxBy(track, (point) => calculateDistanceM(origin, point));
  const end = findFurthestPoint(track[0]);
  return calculateDistanceM(end, findFurthestPoint(end));
}

/**
 * Returns well-spaced arrows along `track`, each showing the current when the boat passed there.
 * Null when `records` give no current for any part of it.
 */
export function createDriftArrows(
  track: readonly TimedPosition[],
  records: readonly MarineRecord[],
): DriftArrows | null {
  if (track.length === 0) return null;
  const resolveCurrent = createCurrentResolver(records);
  const extentM = calculateExtentM(track);

  const origins: { from: Position; current: CurrentVector }[] = [];
  for (const { t, lat, lon } of track) {
    const current = resolveCurrent(t);
    const hasMinSpacing = origins.every(
      ({ from }) => calculateDistanceM(from, { lat, lon }) > MIN_SPACING_RATIO * extentM,
    );
    if (current && hasMinSpacing) origins.push({ from: { lat, lon }, current });
  }
  if (origins.length === 0) return null;

  const maxSpeedMps = Math.max(
    ...origins.map(({ current }) => Math.hypot(current.eastMps, current.northMps)),
  );
  const durationMin =
    DURATIONS_MIN.findLast((minutes) => maxSpeedMps * minutes * 60 <= MAX_LENGTH_RATIO * extentM) ??
    DURATIONS_MIN[0];
  const arrows = origins.map(({ from, current }) => {
    const offset = {
      x: current.eastMps * durationMin * 60,
      y: current.northMps * durationMin * 60,
    };
    return { from, to: createLocalProjection(from).unproject(offset) };
  });
  return { durationMin, arrows };
}
