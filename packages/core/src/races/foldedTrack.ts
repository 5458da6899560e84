import { calculateDistanceM, createLocalProjection, RADIANS_PER_DEG } from '../geometry';
import { MINUTE_MS } from '../math';
import type { Sample } from '../track/sample';
import { findNearestByTime, splitRuns } from '../track/timeSeries';
import type { TimedPosition } from '../track/types';

// The folded track mirrors starboard tack onto port. Tacks and gybes vanish from it, so each leg is
// one straight line, and it turns only where the direction made good changes.

const POINT_INTERVAL_MS = 5000;
const MAX_STEP_DURATION_MS = 65_000;
/** About 1 kn. */
const MAX_IDLE_SPEED_M_PER_MS = 0.0005;
/** Further than a boat drifts in a stationary period. */
const MIN_TOW_DISTANCE_M = 500;
/** More than the error of a position. */
const MIN_CALM_PROGRESS_M = 10;
/** The cosine of 65°, the lowest course of a beat. */
const MIN_CALM_UPWIND_RATIO = 0.42;
/** The VMG for this long before a stop is compared with that for this long after it. */
const CALM_MARGIN_MS = MINUTE_MS;
const MIN_CALM_ENTRY_VMG_RATIO = 0.75;

/** Each distance and duration is a running total from the first point. */
export interface FoldedPoint extends TimedPosition {
  /** Decreases downwind. */
  upwindM: number;
  /** Increases on either tack. */
  acrossM: number;
  sailedM: number;
  /** The time for which the boat was under 1 kn or had no fixes. */
  idleMs: number;
  /** The part of `idleMs` in which the boat was under 1 kn. It may have sailed on through a gap. */
  stoppedMs: number;
  /** The part of `idleMs` in which the boat still worked to windward, so it was not waiting. */
  calmMs: number;
}

/**
 * Whether the stop between `from` and `to` interrupted a beat, and the boat still worked to
 * windward. A dinghy that creeps up to a start line was not beating at speed just before.
 */
function isCalm(points: FoldedPoint[], from: FoldedPoint, to: FoldedPoint): boolean {
  const upwindM = to.upwindM - from.upwindM;
  const distanceM = calculateDistanceM(from, to);
  const isGap = distanceM > (to.t - from.t) * MAX_IDLE_SPEED_M_PER_MS;
  const isBeating = upwindM >= Math.max(MIN_CALM_PROGRESS_M, distanceM * MIN_CALM_UPWIND_RATIO);
  if (isGap || !isBeating) return false;
  const before = findNearestByTime(points, from.t - CALM_MARGIN_MS) ?? from;
  const after = findNearestByTime(points, to.t + CALM_MARGIN_MS) ?? to;
  const afterM = Math.abs(after.upwindM - to.upwindM);
  return from.upwindM - before.upwindM >= afterM * MIN_CALM_ENTRY_VMG_RATIO;
}

function assignCalmDurations(points: FoldedPoint[]): void {
  let calmMs = 0;
  let index = 0;
  while (index < points.length) {
    let endIndex = index;
    while (points[endIndex + 1]?.idleMs > points[endIndex].idleMs) endIndex += 1;
    const stopStart = points[index];
    const isStopCalm = endIndex > index && isCalm(points, stopStart, points[endIndex]);
    for (; index <= endIndex; index += 1) {
      points[index].calmMs = calmMs + (isStopCalm ? points[index].t - stopStart.t : 0);
    }
    calmMs = points[endIndex].calmMs;
  }
}

/** Returns a point for every 5 s that has a wind. A period that is not sailing adds no distance. */
export function foldTrack(samples: Sample[]): FoldedPoint[] {
  if (samples.length === 0) return [];
  const { project } = createLocalProjection(samples[0]);
  const lastSample = samples[samples.length - 1];
  const points: FoldedPoint[] = [];
  let previous = project(samples[0]);
  let previousT = samples[0].t - POINT_INTERVAL_MS;
  let upwindM = 0;
  let acrossM = 0;
  let sailedM = 0;
  let idleMs = 0;
  let stoppedMs = 0;
  for (let index = 0; index < samples.length; index += 1) {
    const sample = samples[index];
    const stepMs = sample.t - previousT;
    if (stepMs < POINT_INTERVAL_MS && sample !== lastSample) continue;
    const { t, lat, lon, twdDeg, isSailing } = sample;
    const current = project(sample);
    const eastM = current.x - previous.x;
    const northM = current.y - previous.y;
    previous = current;
    previousT = t;
    if (twdDeg === null || !isSailing) continue;
    const sine = Math.sin(twdDeg * RADIANS_PER_DEG);
    const cosine = Math.cos(twdDeg * RADIANS_PER_DEG);
    upwindM += eastM * sine + northM * cosine;
    acrossM += Math.abs(eastM * cosine - northM * sine);
    const stepM = Math.sqrt(eastM * eastM + northM * northM);
    sailedM += stepM;
    const isStopped = stepM < stepMs * MAX_IDLE_SPEED_M_PER_MS;
    if (isStopped) stoppedMs += stepMs;
    if (isStopped || stepMs > MAX_STEP_DURATION_MS) idleMs += stepMs;
    points.push({ t, lat, lon, upwindM, acrossM, sailedM, idleMs, stoppedMs, calmMs: 0 });
  }
  assignCalmDurations(points);
  return points;
}

/** Splits `points` wherever the boat travelled without sailing, as it does under tow. */
export function splitAtTows(points: FoldedPoint[]): FoldedPoint[][] {
  return splitRuns(
    points,
    (from, to) =>
      to.t - from.t > MAX_STEP_DURATION_MS &&
      calculateDistanceM(from, to) - (to.sailedM - from.sailedM) >= MIN_TOW_DISTANCE_M,
  );
}

/** Excludes lulls and gaps. */
export function calculateUnderwayMs(from: FoldedPoint, to: FoldedPoint): number {
  return to.t - from.t - (to.idleMs - from.idleMs);
}

export function calculateFoldedDistanceM(from: FoldedPoint, to: FoldedPoint): number {
  const upwindM = to.upwindM - from.upwindM;
  const acrossM = to.acrossM - from.acrossM;
  return Math.sqrt(upwindM * upwindM + acrossM * acrossM);
}

/** Returns the mean |TWA| over the ground, weighted by distance, so that drifting has no effect. */
export function calculateFoldedTwaDeg(from: FoldedPoint, to: FoldedPoint): number {
  return Math.atan2(to.acrossM - from.acrossM, to.upwindM - from.upwindM) / RADIANS_PER_DEG;
}

/** Returns how much longer the folded path from `from` to `to` is when it passes through `via`. */
export function calculateDetourM(from: FoldedPoint, via: FoldedPoint, to: FoldedPoint): number {
  return (
    calculateFoldedDistanceM(from, via) +
    calculateFoldedDistanceM(via, to) -
    calculateFoldedDistanceM(from, to)
  );
}
