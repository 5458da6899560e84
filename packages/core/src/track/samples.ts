import { calculateDirectionDeg, RADIANS_PER_DEG } from '../geometry';
import { ITEMS_PER_STEP, runToCompletion, type Steps } from '../steps/runToCompletion';
import { cleanTrackInSteps } from './cleanTrack';
import { deriveMissingVelocities } from './deriveVelocities';
import type { Sample } from './sample';
import { findWindows } from './timeSeries';
import type { HeadingSource, TrackPoint } from './types';
import { SMOOTHING_WINDOW_S } from './velocity';
import { calibrateWaterSpeeds, discardImplausibleWaterSpeeds } from './waterSpeed';

function* assignSmoothedValues(segment: Sample[]): Steps<void> {
  const easts = new Float64Array(segment.length);
  const norths = new Float64Array(segment.length);
  for (let index = 0; index < segment.length; index += 1) {
    if (index % ITEMS_PER_STEP === 0) yield;
    const { headingDeg } = segment[index];
    if (headingDeg === null) continue;
    const headingRadians = headingDeg * RADIANS_PER_DEG;
    easts[index] = Math.sin(headingRadians);
    norths[index] = Math.cos(headingRadians);
  }
  yield;

  const { firstIndices, lastIndices } = findWindows(segment, SMOOTHING_WINDOW_S);
  for (let index = 0; index < segment.length; index += 1) {
    if (index % ITEMS_PER_STEP === 0) yield;
    const sample = segment[index];
    const firstIndex = firstIndices[index];
    const lastIndex = lastIndices[index];
    let sogSumKn = 0;
    let east = 0;
    let north = 0;
    for (let windowIndex = firstIndex; windowIndex <= lastIndex; windowIndex += 1) {
      sogSumKn += segment[windowIndex].sogKn ?? 0;
      east += easts[windowIndex];
      north += norths[windowIndex];
    }
    sample.smoothedSogKn = sogSumKn / (lastIndex - firstIndex + 1);
    if (sample.headingDeg !== null) sample.smoothedHeadingDeg = calculateDirectionDeg(east, north);
  }
}

function* createSamples(
  points: TrackPoint[],
  segmentIndex: number,
  headingSource: HeadingSource,
): Steps<Sample[]> {
  const samples: Sample[] = [];
  for (let index = 0; index < points.length; index += 1) {
    const point = points[index];
    samples.push({
      t: point.t,
      lat: point.lat,
      lon: point.lon,
      segmentIndex,
      durationS: index === 0 ? 0 : (point.t - points[index - 1].t) / 1000,
      sogKn: point.sogKn,
      smoothedSogKn: 0,
      stwKn: point.stwKn,
      cogDeg: point.cogDeg,
      headingDeg: headingSource === 'compass' ? (point.headingDeg ?? point.cogDeg) : point.cogDeg,
      smoothedHeadingDeg: null,
      heelDeg: point.heelDeg,
      pitchDeg: point.pitchDeg,
      twdDeg: point.twdDeg,
      twsKn: point.twsKn,
      twaDeg: null,
      vmgKn: null,
      pctPolar: null,
      vmgTarget: null,
      isTargetEstimated: false,
      isSailing: true,
      isSteady: false,
    });
    if (index % ITEMS_PER_STEP === 0) yield;
  }
  return samples;
}

/** Returns the samples of each continuous segment, with the wind that the points logged. */
export function* createSampleSegmentsInSteps(
  trackPoints: TrackPoint[],
  headingSource: HeadingSource,
): Steps<Sample[][]> {
  const segments: Sample[][] = [];
  for (const points of yield* cleanTrackInSteps(trackPoints)) {
    const segment = yield* createSamples(points, segments.length, headingSource);
    yield* deriveMissingVelocities(segment);
    yield* discardImplausibleWaterSpeeds(segment);
    yield* assignSmoothedValues(segment);
    segments.push(segment);
  }
  yield* calibrateWaterSpeeds(segments);
  return segments;
}

export function createSampleSegments(
  trackPoints: TrackPoint[],
  headingSource: HeadingSource,
): Sample[][] {
  return runToCompletion(createSampleSegmentsInSteps(trackPoints, headingSource));
}
