import { createLocalProjection, RADIANS_PER_DEG, type Position } from '@luffline/core';

import type { CoursePoint, MarkName } from './types';

export const MARKS: Record<MarkName, CoursePoint> = {
  windward: { rightM: 0, upwindM: 1200 },
  leeward: { rightM: 0, upwindM: 80 },
};
export const PIN_END: CoursePoint = { rightM: -75, upwindM: -5 };
export const BOAT_END: CoursePoint = { rightM: 75, upwindM: 5 };

export type CourseProjection = (point: CoursePoint) => Position;

export function createCourseProjection(origin: Position, twdDeg: number): CourseProjection {
  const projection = createLocalProjection(origin);
  const sine = Math.sin(twdDeg * RADIANS_PER_DEG);
  const cosine = Math.cos(twdDeg * RADIANS_PER_DEG);
  return ({ rightM, upwindM }) =>
    projection.unproject({
      x: rightM * cosine + upwindM * sine,
      y: upwindM * cosine - rightM * sine,
    });
}
