import { calculateMean, clampValue } from '../math';
import type { HeelTrimPoint } from '../report/types';
import { mapInSteps, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';

const MIN_INTERVAL_MS = 30_000;
/** About one interval for each point of a phone's width. */
const MAX_INTERVAL_COUNT = 360;

/** Divides the duration of `samples` into equal intervals. `t` is the middle of each. */
function createChartIntervals(samples: Sample[]): (TimeRange & { t: number })[] {
  const firstT = samples[0].t;
  const durationMs = samples[samples.length - 1].t - firstT;
  const intervalCount = clampValue(Math.floor(durationMs / MIN_INTERVAL_MS), 1, MAX_INTERVAL_COUNT);
  const getTime = (index: number): number =>
    firstT + Math.round((durationMs * index) / intervalCount);
  return Array.from({ length: intervalCount }, (_, index) => ({
    startT: getTime(index),
    t: getTime(index + 0.5),
    endT: getTime(index + 1),
  }));
}

/** A plain mean over an interval that holds a tack would show the boat upright. */
function calculateHeelDeg(samples: Sample[]): number | null {
  const signedDeg = calculateMean(samples, ({ heelDeg }) => heelDeg);
  const magnitudeDeg = calculateMean(samples, ({ heelDeg }) => heelDeg && Math.abs(heelDeg));
  if (signedDeg === null || magnitudeDeg === null) return null;
  return signedDeg < 0 ? -magnitudeDeg : magnitudeDeg;
}

export function* createHeelTrimSeries(samples: Sample[]): Steps<HeelTrimPoint[]> {
  yield;
  if (samples.every(({ heelDeg, pitchDeg }) => heelDeg === null && pitchDeg === null)) return [];
  return yield* mapInSteps(createChartIntervals(samples), (interval) => {
    const intervalSamples = sliceByTime(samples, interval);
    return {
      t: interval.t,
      heelDeg: calculateHeelDeg(intervalSamples),
      pitchDeg: calculateMean(intervalSamples, ({ pitchDeg }) => pitchDeg),
    };
  });
}
