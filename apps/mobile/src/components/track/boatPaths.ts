import { normalizeSignedDeg, RADIANS_PER_DEG, type Sample } from '@luffline/core';

import type { MercatorProjection } from './mercator';
import type { Point } from './types';

/**
 * A track in projected units, for worklets. A typed array reaches the UI thread as one buffer,
 * whereas an array of samples would be copied and scanned property by property.
 */
export interface BoatPath {
  ts: Float64Array;
  xs: Float32Array;
  ys: Float32Array;
  /** Clockwise from the top of the view. They are not wrapped, so they interpolate linearly. */
  anglesDeg: Float32Array;
  segmentIndices: Uint32Array;
}

export interface BoatPose extends Point {
  angleDeg: number;
  /** Of the last sample at or before the pose. */
  sampleIndex: number;
  /** False in a gap and outside the track. */
  hasFix: boolean;
}

/** A projected point is multiplied by `scale`, and then moved by `x` and `y` screen points. */
export interface ScreenTransform extends Point {
  scale: number;
}

/** The outline of a hull of length 1 that points to the top of the view. */
const HULL_OUTLINE: Point[] = [
  { x: 0, y: -0.55 },
  { x: 0.14, y: -0.3 },
  { x: 0.21, y: 0.05 },
  { x: 0.17, y: 0.45 },
  { x: -0.17, y: 0.45 },
  { x: -0.21, y: 0.05 },
  { x: -0.14, y: -0.3 },
];

/** A sample without a heading keeps that of the previous one. */
export function createBoatPath(samples: Sample[], projection: MercatorProjection): BoatPath {
  const path: BoatPath = {
    ts: new Float64Array(samples.length),
    xs: new Float32Array(samples.length),
    ys: new Float32Array(samples.length),
    anglesDeg: new Float32Array(samples.length),
    segmentIndices: new Uint32Array(samples.length),
  };
  let angleDeg = 0;
  samples.forEach((sample, index) => {
    const { x, y } = projection.project(sample);
    if (sample.smoothedHeadingDeg !== null) {
      angleDeg += normalizeSignedDeg(
        sample.smoothedHeadingDeg - projection.upBearingDeg - angleDeg,
      );
    }
    path.ts[index] = sample.t;
    path.xs[index] = x;
    path.ys[index] = y;
    path.anglesDeg[index] = angleDeg;
    path.segmentIndices[index] = sample.segmentIndex;
  });
  return path;
}

/** Interpolates across a gap too, and returns the nearer end outside `path`. */
export function findPose(path: BoatPath, t: number): BoatPose {
  'worklet';
  const { ts, segmentIndices } = path;
  let low = 0;
  let high = ts.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (ts[middle] <= t) low = middle;
    else high = middle - 1;
  }
  const isBetweenSamples = t > ts[low] && low < ts.length - 1;
  const next = isBetweenSamples ? low + 1 : low;
  const fraction = isBetweenSamples ? (t - ts[low]) / (ts[next] - ts[low]) : 0;
  const interpolateValue = (values: Float32Array): number =>
    values[low] + (values[next] - values[low]) * fraction;
  return {
    x: interpolateValue(path.xs),
    y: interpolateValue(path.ys),
    angleDeg: interpolateValue(path.anglesDeg),
    sampleIndex: low,
    hasFix: isBetweenSamples ? segmentIndices[low] === segmentIndices[next] : t === ts[low],
  };
}

export function transformPoint({ x, y }: Point, transform: ScreenTransform): Point {
  'worklet';
  return { x: x * transform.scale + transform.x, y: y * transform.scale + transform.y };
}

function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data for a hull of `length` screen points, which is empty without a fix. */
export function createHullPathData(
  path: BoatPath,
  t: number,
  length: number,
  transform: ScreenTransform,
): string {
  'worklet';
  const pose = findPose(path, t);
  if (!pose.hasFix) return '';
  const center = transformPoint(pose, transform);
  const sine = length * Math.sin(pose.angleDeg * RADIANS_PER_DEG);
  const cosine = length * Math.cos(pose.angleDeg * RADIANS_PER_DEG);
  const points = HULL_OUTLINE.map(({ x, y }) =>
    formatPoint({ x: center.x + x * cosine - y * sine, y: center.y + x * sine + y * cosine }),
  );
  return `M${points.join('L')}z`;
}

/** Returns SVG path data for the `durationMs` before `t`, back to the last gap at most. */
export function createTailPathData(
  path: BoatPath,
  t: number,
  durationMs: number,
  transform: ScreenTransform,
): string {
  'worklet';
  const { xs, ys, segmentIndices } = path;
  const head = findPose(path, t);
  if (!head.hasFix) return '';
  const end = findPose(path, t - durationMs);
  const isJoined = (index: number): boolean =>
    segmentIndices[index] === segmentIndices[head.sampleIndex];
  const points: Point[] = [head];
  for (let index = head.sampleIndex; index > end.sampleIndex && isJoined(index); index -= 1) {
    points.push({ x: xs[index], y: ys[index] });
  }
  if (isJoined(end.sampleIndex)) points.push(end);
  return `M${points.map((point) => formatPoint(transformPoint(point, transform))).join('L')}`;
}
