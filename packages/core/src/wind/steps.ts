import { RADIANS_PER_DEG } from '../geometry';
import { getMiddleItem } from '../math';
import type { Sample } from '../track/sample';
import { splitByDuration } from '../track/timeSeries';
import { SMOOTHING_WINDOW_S } from '../track/velocity';

/** The boat's motion over 5 s, or over one fix of a sparser track. */
export interface Step {
  t: number;
  headingDeg: number;
  /** 0 while the boat is not sailing. */
  speedKn: number;
  eastKn: number;
  northKn: number;
}

/** Reduces one segment to the resolution at which the wind is read from it. */
export function measureSteps(segment: Sample[]): Step[] {
  const steps: Step[] = [];
  for (const samples of splitByDuration(segment, SMOOTHING_WINDOW_S)) {
    const { t, smoothedHeadingDeg: headingDeg, isSailing } = getMiddleItem(samples);
    if (headingDeg === null) continue;
    let sumKn = 0;
    for (let index = 0; index < samples.length; index += 1) sumKn += samples[index].sogKn ?? 0;
    const speedKn = isSailing ? sumKn / samples.length : 0;
    const eastKn = speedKn * Math.sin(headingDeg * RADIANS_PER_DEG);
    const northKn = speedKn * Math.cos(headingDeg * RADIANS_PER_DEG);
    steps.push({ t, headingDeg, speedKn, eastKn, northKn });
  }
  return steps;
}

/** Returns how many of `steps` span `durationS` on average, and at least 1. */
export function countStepsIn(steps: Step[], durationS: number): number {
  if (steps.length < 2) return 1;
  const intervalS = (steps[steps.length - 1].t - steps[0].t) / 1000 / (steps.length - 1);
  return Math.max(Math.round(durationS / intervalS), 1);
}
