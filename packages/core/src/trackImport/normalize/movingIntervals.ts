import { median } from 'simple-statistics';

import { normalizeSignedDeg } from '../../geometry';
import { getMiddleItem } from '../../math';
import { splitByDuration } from '../../track/timeSeries';
import type { TrackPoint } from '../../track/types';
import { calculateVelocity, MIN_SAILING_SPEED_KN, type Velocity } from '../../track/velocity';

/** Half a minute under way, with the velocity that its positions give. */
export interface MovingInterval extends Velocity {
  points: TrackPoint[];
  middlePoint: TrackPoint;
}

const INTERVAL_DURATION_S = 30;
const MIN_INTERVAL_COUNT = 4;

/** The positions are the evidence against which every logged speed and direction is checked. */
export function listMovingIntervals(trackPoints: TrackPoint[]): MovingInterval[] {
  return splitByDuration(trackPoints, INTERVAL_DURATION_S)
    .map((points) => {
      const { speedKn, courseDeg } = calculateVelocity(points[0], points[points.length - 1]);
      return { speedKn, courseDeg, points, middlePoint: getMiddleItem(points) };
    })
    .filter(({ speedKn }) => speedKn >= MIN_SAILING_SPEED_KN);
}

/** Returns the median of the values that are not null, or null if there are too few. */
export function calculateIntervalMedian(
  intervals: MovingInterval[],
  getValue: (interval: MovingInterval) => number | null,
): number | null {
  const values = intervals.map(getValue).filter((value) => value !== null);
  return values.length >= MIN_INTERVAL_COUNT ? median(values) : null;
}

/** Returns the logged speed over ground as a multiple of the speed that the positions give. */
export function measureSpeedRatio(intervals: MovingInterval[]): number | null {
  return calculateIntervalMedian(intervals, ({ middlePoint: { sogKn }, speedKn }) =>
    sogKn === null ? null : sogKn / speedKn,
  );
}

/** Returns the angle from a logged direction to the course that the positions give. */
export function measureCourseOffsetDeg(
  { middlePoint, courseDeg }: MovingInterval,
  channel: 'cogDeg' | 'headingDeg' | 'twdDeg',
): number | null {
  const directionDeg = middlePoint[channel];
  return directionDeg === null ? null : normalizeSignedDeg(courseDeg - directionDeg);
}
