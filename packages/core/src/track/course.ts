import type { Sample } from './sample';
import { calculateMean, getMiddleItem } from '../math';
import { calculateMeanHeadingDeg } from './means';
import { sliceByTime } from './timeSeries';

/** Mean values over a period of sailing. */
export interface Course {
  /** The middle of the period. */
  t: number;
  durationS: number;
  headingDeg: number;
  speedKn: number;
}

export function selectSteadySamples(samples: Sample[], startT: number, endT: number): Sample[] {
  return sliceByTime(samples, { startT, endT }).filter(({ isSteady }) => isSteady);
}

export function measureCourse(samples: Sample[]): Course | null {
  const headingDeg = calculateMeanHeadingDeg(samples);
  const speedKn = calculateMean(samples, ({ sogKn }) => sogKn);
  if (headingDeg === null || speedKn === null) return null;
  const durationS = samples.reduce((sumS, sample) => sumS + sample.durationS, 0);
  return { t: getMiddleItem(samples).t, durationS, headingDeg, speedKn };
}
