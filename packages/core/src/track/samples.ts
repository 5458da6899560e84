import type { Sample } from '../analysis/types';
import {
  calculateDirectionDeg,
  calculateOffset,
  METRES_PER_SECOND_PER_KN,
  RADIANS_PER_DEG,
} from '../geometry';
import { cleanTrack } from './cleanTrack';
import type { HeadingSource, TrackPoint } from './types';

export const SMOOTHING_WINDOW_S = 5;

/** Calls `visit` for each item with the inclusive index range of the window centred on it. */
export function visitWindows(
  items: { t: number }[],
  windowS: number,
  visit: (index: number, firstIndex: number, lastIndex: number) => void,
): void {
  const radiusMs = windowS * 500;
  let firstIndex = 0;
  let lastIndex = 0;
  for (let index = 0; index < items.length; index += 1) {
    const { t } = items[index];
    while (items[firstIndex].t < t - radiusMs) firstIndex += 1;
    while (lastIndex + 1 < items.length && items[lastIndex + 1].t <= t + radiusMs) lastIndex += 1;
    visit(index, firstIndex, lastIndex);
  }
}

function deriveMissingVelocities(segment: Sample[]): void {
  if (segment.length < 2) return;
  visitWindows(segment, SMOOTHING_WINDOW_S, (index, firstIndex, lastIndex) => {
    const sample = segment[index];
    if (sample.sogKn !== null && sample.cogDeg !== null) return;
    // A window that holds one fix uses the step that leads to it.
    const toIndex = Math.max(lastIndex, 1);
    const from = segment[Math.min(firstIndex, toIndex - 1)];
    const to = segment[toIndex];
    const { x, y } = calculateOffset(from, to);
    const distanceM = Math.sqrt(x * x + y * y);
    sample.sogKn ??= distanceM / ((to.t - from.t) / 1000) / METRES_PER_SECOND_PER_KN;
    if (distanceM > 0) sample.cogDeg ??= calculateDirectionDeg(x, y);
    sample.headingDeg ??= sample.cogDeg;
  });
}

function smoothHeadings(segment: Sample[]): void {
  const easts = new Float64Array(segment.length);
  const norths = new Float64Array(segment.length);
  segment.forEach(({ headingDeg }, index) => {
    if (headingDeg === null) return;
    easts[index] = Math.sin(headingDeg * RADIANS_PER_DEG);
    norths[index] = Math.cos(headingDeg * RADIANS_PER_DEG);
  });
  visitWindows(segment, SMOOTHING_WINDOW_S, (index, firstIndex, lastIndex) => {
    if (segment[index].headingDeg === null) return;
    let east = 0;
    let north = 0;
    for (let windowIndex = firstIndex; windowIndex <= lastIndex; windowIndex += 1) {
      east += easts[windowIndex];
      north += norths[windowIndex];
    }
    segment[index].smoothedHeadingDeg = calculateDirectionDeg(east, north);
  });
}

/** Returns the samples of each continuous segment, with every wind-dependent field unset. */
export function createSampleSegments(
  trackPoints: TrackPoint[],
  headingSource: HeadingSource,
): Sample[][] {
  return cleanTrack(trackPoints).map((points, segmentIndex) => {
    const segment = points.map((point, index): Sample => ({
      t: point.t,
      lat: point.lat,
      lon: point.lon,
      segmentIndex,
      durationS: index === 0 ? 0 : (point.t - points[index - 1].t) / 1000,
      sogKn: point.sogKn,
      cogDeg: point.cogDeg,
      headingDeg: headingSource === 'compass' ? (point.headingDeg ?? point.cogDeg) : point.cogDeg,
      smoothedHeadingDeg: null,
      heelDeg: point.heelDeg,
      pitchDeg: point.pitchDeg,
      twdDeg: null,
      twsKn: null,
      twaDeg: null,
      vmgKn: null,
      pctPolar: null,
      vmgTarget: null,
      isTargetEstimated: false,
      isSteady: false,
    }));
    deriveMissingVelocities(segment);
    smoothHeadings(segment);
    return segment;
  });
}
