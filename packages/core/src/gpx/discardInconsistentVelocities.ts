import { median } from 'simple-statistics';

import { calculateSeparationDeg } from '../geometry';
import { getMiddleItem } from '../math';
import { isSpeedSpike } from '../track/cleanTrack';
import { splitByDuration } from '../track/timeSeries';
import type { TrackPoint } from '../track/types';
import { calculateVelocity, MIN_SAILING_SPEED_KN } from '../track/velocity';

const COMPARISON_DURATION_S = 30;
const MIN_COMPARISON_COUNT = 4;
/** Knots, km/h or mph in place of metres per second are at least 94% too high. */
const MAX_SPEED_ERROR_RATIO = 0.5;
const MAX_COURSE_ERROR_DEG = 30;

function isMedianAbove(errors: number[], maxError: number): boolean {
  return errors.length >= MIN_COMPARISON_COUNT && median(errors) > maxError;
}

/** `meanSpeedKn` is the speed of a moving boat, from the positions of `points`. */
function discardDropoutsAndSpikes(points: TrackPoint[], meanSpeedKn: number): void {
  for (const point of points) {
    if (point.sogKn === 0 || (point.sogKn !== null && isSpeedSpike(point.sogKn, meanSpeedKn))) {
      point.sogKn = null;
      point.cogDeg = null;
    }
  }
}

/**
 * Some programs write speed in another unit, or 0 for an unknown speed or course. Sets a value or a
 * whole column to null if it contradicts the positions, so that the analysis derives it instead.
 */
export function discardInconsistentVelocities(trackPoints: TrackPoint[]): void {
  const speedErrorRatios: number[] = [];
  const courseErrorsDeg: number[] = [];
  for (const points of splitByDuration(trackPoints, COMPARISON_DURATION_S)) {
    const { speedKn, courseDeg } = calculateVelocity(points[0], points[points.length - 1]);
    if (speedKn < MIN_SAILING_SPEED_KN) continue;
    const { sogKn, cogDeg } = getMiddleItem(points);
    if (sogKn !== null) speedErrorRatios.push(Math.abs(sogKn - speedKn) / speedKn);
    if (cogDeg !== null) courseErrorsDeg.push(calculateSeparationDeg(cogDeg, courseDeg));
    discardDropoutsAndSpikes(points, speedKn);
  }
  if (isMedianAbove(speedErrorRatios, MAX_SPEED_ERROR_RATIO)) {
    for (const point of trackPoints) point.sogKn = null;
  }
  if (isMedianAbove(courseErrorsDeg, MAX_COURSE_ERROR_DEG)) {
    for (const point of trackPoints) point.cogDeg = null;
  }
}
