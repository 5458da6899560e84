import { calculateOffset, createLocalProjection, type Position } from '../geometry';
import { findIndexAtOrAfter, sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';

function interpolateVertex<Vertex extends Position & { t: number }>(
  vertices: readonly Vertex[],
  t: number,
): Vertex {
  const index = findIndexAtOrAfter(vertices, t);
  const from = vertices[Math.max(index - 1, 0)];
  const to = vertices[Math.min(index, vertices.length - 1)];
  if (from === to || to.t === t) return to;
  const fraction = (t - from.t) / (to.t - from.t);
  const { x, y } = calculateOffset(from, to);
  return {
    ...to,
    ...createLocalProjection(from).unproject({ x: x * fraction, y: y * fraction }),
    t,
  };
}

/** Returns the part of a simplified, non-empty track in a time range, with a vertex at each end. */
export function clipTrack<Vertex extends Position & { t: number }>(
  vertices: readonly Vertex[],
  { startT, endT }: TimeRange,
): Vertex[] {
  const innerVertices = sliceByTime(vertices, { startT: startT + 1, endT: endT - 1 });
  return [interpolateVertex(vertices, startT), ...innerVertices, interpolateVertex(vertices, endT)];
}
