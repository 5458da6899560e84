import { calculateOffset, createLocalProjection } from '../geometry';
import { findTimeInterval, sliceByTime } from '../track/timeSeries';
import type { TimedPosition, TimeRange } from '../track/types';

function interpolateVertex<Vertex extends TimedPosition>(
  vertices: readonly Vertex[],
  t: number,
): Vertex {
  const { from, to, fraction } = findTimeInterval(vertices, t);
  if (from === to || to.t === t) return to;
  const { x, y } = calculateOffset(from, to);
  return {
    ...to,
    ...createLocalProjection(from).unproject({ x: x * fraction, y: y * fraction }),
    t,
  };
}

/** Returns the part of a simplified, non-empty track in a time range, with a vertex at each end. */
export function clipTrack<Vertex extends TimedPosition>(
  vertices: readonly Vertex[],
  { startT, endT }: TimeRange,
): Vertex[] {
  const innerVertices = sliceByTime(vertices, { startT: startT + 1, endT: endT - 1 });
  return [interpolateVertex(vertices, startT), ...innerVertices, interpolateVertex(vertices, endT)];
}
