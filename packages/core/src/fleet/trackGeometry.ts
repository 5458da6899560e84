import { interpolatePosition, type Position } from '../geometry';
import { findTimeInterval } from '../track/timeSeries';
import type { TimedPosition } from '../track/types';

/** Interpolates across a gap too, and returns the nearer end outside `track`. */
export function findPositionAt(track: readonly TimedPosition[], t: number): Position {
  const { from, to, fraction } = findTimeInterval(track, t);
  return interpolatePosition(from, to, fraction);
}
