import { calculateSeparationDeg, RADIANS_PER_DEG } from '../geometry';
import { getMiddleItem } from '../math';
import type { Sample } from '../track/sample';
import { splitByDuration } from '../track/timeSeries';
import { SMOOTHING_WINDOW_S } from '../track/velocity';

/** The boat's motion over 5 s, or over one fix of a sparser track. */
export interface MotionSample {
  t: number;
  headingDeg: number;
  /** 0 while the boat is not sailing. */
  speedKn: number;
  eastKn: number;
  northKn: number;
}

/** Reduces one segment to the resolution at which the wind is read from it. */
export function createMotionSamples(segment: Sample[]): MotionSample[] {
  const motions: MotionSample[] = [];
  for (const samples of splitByDuration(segment, SMOOTHING_WINDOW_S)) {
    const { t, smoothedHeadingDeg: headingDeg, isSailing } = getMiddleItem(samples);
    if (headingDeg === null) continue;
    let sumKn = 0;
    for (let index = 0; index < samples.length; index += 1) sumKn += samples[index].sogKn ?? 0;
    const speedKn = isSailing ? sumKn / samples.length : 0;
    const eastKn = speedKn * Math.sin(headingDeg * RADIANS_PER_DEG);
    const northKn = speedKn * Math.cos(headingDeg * RADIANS_PER_DEG);
    motions.push({ t, headingDeg, speedKn, eastKn, northKn });
  }
  return motions;
}

/** Returns how many of `motions` span `durationS` on average, and at least 1. */
export function countSamplesIn(motions: MotionSample[], durationS: number): number {
  if (motions.length < 2) return 1;
  const intervalS = (motions[motions.length - 1].t - motions[0].t) / 1000 / (motions.length - 1);
  return Math.max(Math.round(durationS / intervalS), 1);
}

export function countSamplesNear(
  motions: MotionSample[],
  courseDeg: number,
  radiusDeg: number,
): number {
  return motions.filter(
    ({ headingDeg }) => calculateSeparationDeg(headingDeg, courseDeg) <= radiusDeg,
  ).length;
}
