import {
  calculateMean,
  getMiddleItem,
  splitByDuration,
  splitRuns,
  type TrackVertex,
} from '@luffline/core';

import type { ChartPoint } from './types';

/** About one point for every two screen points of a phone-wide chart. */
const INTERVAL_COUNT = 150;

/** Returns the mean speed in each interval of a track, with a gap wherever it is not sailing. */
export function createSpeedPoints(vertices: TrackVertex[]): ChartPoint[] {
  if (vertices.length === 0) return [];
  const durationS = (vertices[vertices.length - 1].t - vertices[0].t) / 1000;
  const intervalS = Math.max(1, durationS / INTERVAL_COUNT);
  const segments = splitRuns(
    vertices,
    (from, to) => from.segmentIndex !== to.segmentIndex || from.isSailing !== to.isSailing,
  ).filter(([first]) => first.isSailing);
  return segments.flatMap((segment, segmentIndex) => {
    const points = splitByDuration(segment, intervalS).map((interval) => ({
      x: getMiddleItem(interval).t,
      y: calculateMean(interval, ({ sogKn }) => sogKn),
    }));
    return segmentIndex === 0 ? points : [{ x: segment[0].t - 1, y: null }, ...points];
  });
}
