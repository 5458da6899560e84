import { calculateDeclinationDeg, createCompassMonitor } from '../../attitude/compass';
import { calculateLeewardHeelDeg } from '../../attitude/heelSign';
import { normalizeDeg } from '../../geometry';
import { getMiddleItem } from '../../math';
import { calculateTrueWind, type BoatMotion } from '../../nmea/trueWind';
import { sanitizeChannelValue, TRACK_CHANNELS } from '../../track/channels';
import type { HeadingSource, TrackPoint } from '../../track/types';
import { calculateVelocity } from '../../track/velocity';
import type { FileContent } from '../fileContent';
import type { TrackFormat } from '../types';
import {
  calculateIntervalMedian,
  listMovingIntervals,
  measureCourseOffsetDeg,
  measureSpeedRatio,
  type MovingInterval,
} from './movingIntervals';

/** Knots, km/h or mph in place of metres per second are at least 94% too high. */
const MAX_SPEED_ERROR_RATIO = 0.5;
const MAX_COURSE_ERROR_DEG = 30;
const MIN_SPIKE_SPEED_KN = 20;
const MIN_SPIKE_SPEED_RATIO = 3;
/** A smaller offset is within the error of the comparison, and for a compass, of its alignment. */
const MIN_MAGNETIC_OFFSETS_DEG = { cogDeg: 1.5, headingDeg: 6 };
/** One step of the passes that do more than compare a value. */
const STEP_POINT_COUNT = 10_000;

/** Whether the direction is usually far from the course that the positions give. */
function contradictsCourse(intervals: MovingInterval[], channel: 'cogDeg' | 'headingDeg'): boolean {
  const errorDeg = calculateIntervalMedian(intervals, (interval) => {
    const offsetDeg = measureCourseOffsetDeg(interval, channel);
    return offsetDeg && Math.abs(offsetDeg);
  });
  return errorDeg !== null && errorDeg > MAX_COURSE_ERROR_DEG;
}

/** Some programs write speed in another unit, or 0 for an unknown speed or course. */
function discardInconsistentVelocities(points: TrackPoint[], intervals: MovingInterval[]): void {
  if (Math.abs((measureSpeedRatio(intervals) ?? 1) - 1) > MAX_SPEED_ERROR_RATIO) {
    for (const point of points) point.sogKn = null;
  }
  if (contradictsCourse(intervals, 'cogDeg')) {
    for (const point of points) point.cogDeg = null;
  }
  for (const interval of intervals) {
    const maxSpeedKn = Math.max(MIN_SPIKE_SPEED_KN, interval.speedKn * MIN_SPIKE_SPEED_RATIO);
    for (const point of interval.points) {
      if (point.sogKn === null || (point.sogKn > 0 && point.sogKn <= maxSpeedKn)) continue;
      point.sogKn = null;
      point.cogDeg = null;
    }
  }
}

/** Some programs write 0 throughout for an instrument that is not connected. */
function discardAbsentInstruments(points: TrackPoint[]): void {
  const isAlwaysZero = (channel: 'stwKn' | 'twsKn'): boolean =>
    getMiddleItem(points)[channel] === 0 && points.every((point) => !point[channel]);
  if (isAlwaysZero('stwKn')) {
    for (const point of points) point.stwKn = null;
  }
  if (isAlwaysZero('twsKn')) {
    for (const point of points) Object.assign(point, { twdDeg: null, twsKn: null });
  }
}

/** A log whose course is off its own positions by the local variation has magnetic directions. */
function convertMagneticDirections(points: TrackPoint[], intervals: MovingInterval[]): void {
  const channel = points.some(({ cogDeg }) => cogDeg !== null) ? 'cogDeg' : 'headingDeg';
  const offsetDeg = calculateIntervalMedian(intervals, (interval) =>
    measureCourseOffsetDeg(interval, channel),
  );
  if (offsetDeg === null || Math.abs(offsetDeg) < MIN_MAGNETIC_OFFSETS_DEG[channel]) return;
  const declinationDeg = calculateDeclinationDeg(getMiddleItem(points));
  if (Math.abs(offsetDeg - declinationDeg) > Math.abs(declinationDeg) / 2) return;
  const convertDeg = (magneticDeg: number | null): number | null =>
    magneticDeg === null ? null : normalizeDeg(magneticDeg + declinationDeg);
  for (const point of points) {
    point.cogDeg = convertDeg(point.cogDeg);
    point.headingDeg = convertDeg(point.headingDeg);
    point.twdDeg = convertDeg(point.twdDeg);
  }
}

/** As in a recording, a compass that deviates from the course for a minute is rejected. */
export function* selectHeadingSource(
  points: TrackPoint[],
  intervals: MovingInterval[] = listMovingIntervals(points),
): Generator<void, HeadingSource> {
  if (!hasCompassHeadings(points)) return 'course';
  const monitor = createCompassMonitor();
  let stepPointCount = 0;
  for (const { points: intervalPoints, speedKn, courseDeg } of intervals) {
    for (const { t, sogKn, cogDeg, headingDeg } of intervalPoints) {
      if (headingDeg === null) continue;
      monitor.addReading({ t, sogKn: sogKn ?? speedKn, cogDeg: cogDeg ?? courseDeg, headingDeg });
    }
    stepPointCount += intervalPoints.length;
    if (stepPointCount < STEP_POINT_COUNT) continue;
    stepPointCount = 0;
    yield;
  }
  return monitor.isCompassRejected() ? 'course' : 'compass';
}

function hasCompassHeadings(points: TrackPoint[]): boolean {
  return points.some(({ headingDeg, cogDeg }) => headingDeg !== null && headingDeg !== cogDeg);
}

/** Where the log has no speed or course, the neighbouring positions give them. */
function getMotion(points: TrackPoint[], index: number): BoatMotion {
  const point = points[index];
  if (point.sogKn !== null && point.cogDeg !== null) return point;
  const { speedKn, courseDeg } = calculateVelocity(
    points[index - 1] ?? point,
    points[index + 1] ?? point,
  );
  return { stwKn: point.stwKn, sogKn: point.sogKn ?? speedKn, cogDeg: point.cogDeg ?? courseDeg };
}

function* deriveTrueWind(
  points: TrackPoint[],
  intervals: MovingInterval[],
  { relativeWinds }: FileContent,
): Generator<void> {
  if (relativeWinds.size === 0) return;
  // The vane turns with the hull, so an occasionally wrong compass is preferred to the course.
  const hasCompass = !contradictsCourse(intervals, 'headingDeg');
  const monitor = createCompassMonitor();
  for (let index = 0; index < points.length; index += 1) {
    if (index % STEP_POINT_COUNT === 0) yield;
    const point = points[index];
    const wind = relativeWinds.get(point);
    if (!wind) continue;
    const { t, headingDeg } = point;
    const motion = getMotion(points, index);
    const compassDeg = hasCompass && !monitor.isCompassFaulty() ? headingDeg : null;
    const { twdDeg, twsKn } = calculateTrueWind(wind, compassDeg, motion);
    if (headingDeg !== null)
      monitor.addReading({ t, headingDeg, sogKn: motion.sogKn, cogDeg: motion.cogDeg });
    point.twdDeg ??= sanitizeChannelValue(twdDeg, TRACK_CHANNELS.twdDeg);
    point.twsKn ??= sanitizeChannelValue(twsKn, TRACK_CHANNELS.twsKn);
  }
}

/** The sign of heel depends on how the sensor is installed. Port tack must heel to starboard. */
function orientHeel(points: TrackPoint[], intervals: MovingInterval[]): void {
  const leewardHeelDeg = calculateIntervalMedian(intervals, (interval) => {
    const twaDeg = measureCourseOffsetDeg(interval, 'twdDeg');
    const { heelDeg } = interval.middlePoint;
    return twaDeg === null || heelDeg === null ? null : calculateLeewardHeelDeg(heelDeg, twaDeg);
  });
  if (leewardHeelDeg === null || leewardHeelDeg >= 0) return;
  for (const point of points) point.heelDeg &&= -point.heelDeg;
}

/**
 * Corrects or clears the logged values that contradict the positions, and completes the true wind.
 * The analysis derives a speed or course that is null.
 */
export function* reconcileChannels(
  points: TrackPoint[],
  content: FileContent,
  format: TrackFormat,
): Generator<void, HeadingSource> {
  const intervals = listMovingIntervals(points);
  yield;
  discardAbsentInstruments(points);
  // Every other format defines its directions as true.
  if (format === 'csv') convertMagneticDirections(points, intervals);
  yield;
  discardInconsistentVelocities(points, intervals);
  yield;
  const headingSource = yield* selectHeadingSource(points, intervals);
  yield* deriveTrueWind(points, intervals, content);
  orientHeel(points, intervals);
  return headingSource;
}
