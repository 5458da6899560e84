import type { MeasuredTurn } from '../manoeuvres/types';
import type { Sample } from '../track/sample';
import { subtractRange } from '../track/timeRanges';
import { sliceByTime } from '../track/timeSeries';
import {
  detectStationaryPeriods,
  detectTowsAndMotoring,
  detectVehiclePeriods,
  joinPeriods,
} from './detectExcludedPeriods';
import { createTrackIntervals, type TrackInterval } from './trackIntervals';
import type { CourseInput, ExcludedPeriod, PeriodCorrection } from './types';

// Periods are excluded in two passes. A drive must be excluded before the wind is estimated, and a
// tow can be detected only after the samples have their wind.

/** The result of the first pass, which the second extends. */
interface StopsAndDrives {
  samples: Sample[];
  intervals: TrackInterval[];
  periods: ExcludedPeriod[];
}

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
function assignSailingFlags(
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

/** Assigns `isSailing` to `samples` from their positions alone. */
export function excludeStopsAndDrives(samples: Sample[], input: CourseInput): StopsAndDrives {
  const intervals = createTrackIntervals(samples);
  const periods = [...detectStationaryPeriods(intervals), ...detectVehiclePeriods(intervals)];
  assignSailingFlags(samples, joinPeriods(periods, intervals), input);
  return { samples, intervals, periods };
}

/** Assigns `isSailing` again, and returns the excluded periods of both passes. */
export function excludeTowsAndMotoring(
  { samples, intervals, periods }: StopsAndDrives,
  turns: MeasuredTurn[],
  isWindMeasured: boolean,
  input: CourseInput,
): ExcludedPeriod[] {
  const poweredPeriods = detectTowsAndMotoring(intervals, turns, isWindMeasured);
  return assignSailingFlags(
    samples,
    joinPeriods([...periods, ...poweredPeriods], intervals),
    input,
  );
}
