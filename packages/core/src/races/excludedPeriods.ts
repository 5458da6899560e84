import type { Sample } from '../track/sample';
import { subtractRange } from '../track/timeRanges';
import { sliceByTime } from '../track/timeSeries';
import type { CourseInput, ExcludedPeriod, PeriodCorrection } from './types';

function applyCorrection(
  periods: ExcludedPeriod[],
  { startT, endT, isSailing }: PeriodCorrection,
): ExcludedPeriod[] {
  const otherPeriods = subtractRange(periods, { startT, endT });
  return isSailing ? otherPeriods : [...otherPeriods, { startT, endT, reason: 'sailor' }];
}

/**
 * Assigns `isSailing` to every sample, and returns the corrected periods in order of time. A race
 * with a recorded finish was sailed throughout.
 */
export function assignSailingFlags(
  samples: Sample[],
  detectedPeriods: ExcludedPeriod[],
  { races = [], periodCorrections = [] }: CourseInput,
): ExcludedPeriod[] {
  const timedRaces = races.flatMap(({ gunT, finishT }) =>
    finishT === null ? [] : { startT: gunT, endT: finishT, isSailing: true },
  );
  const periods = [...timedRaces, ...periodCorrections].reduce(applyCorrection, detectedPeriods);
  for (const sample of samples) sample.isSailing = true;
  for (const period of periods) {
    for (const sample of sliceByTime(samples, period)) sample.isSailing = false;
  }
  return [...periods].sort((first, second) => first.startT - second.startT);
}
