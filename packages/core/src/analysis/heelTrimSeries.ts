import { calculateMean } from '../math';
import type { HeelTrimPoint } from '../report/types';
import { createChartIntervals } from '../track/chartIntervals';
import type { Sample } from '../track/sample';
import { sliceByTime } from '../track/timeSeries';

/** A plain mean over an interval that holds a tack would show the boat upright. */
function calculateHeelDeg(samples: Sample[]): number | null {
  const signedDeg = calculateMean(samples, ({ heelDeg }) => heelDeg);
  const magnitudeDeg = calculateMean(samples, ({ heelDeg }) => heelDeg && Math.abs(heelDeg));
  if (signedDeg === null || magnitudeDeg === null) return null;
  return signedDeg < 0 ? -magnitudeDeg : magnitudeDeg;
}

export function createHeelTrimSeries(samples: Sample[]): HeelTrimPoint[] {
  if (samples.every(({ heelDeg, pitchDeg }) => heelDeg === null && pitchDeg === null)) return [];
  return createChartIntervals(samples).map((interval) => {
    const intervalSamples = sliceByTime(samples, interval);
    return {
      t: interval.t,
      heelDeg: calculateHeelDeg(intervalSamples),
      pitchDeg: calculateMean(intervalSamples, ({ pitchDeg }) => pitchDeg),
    };
  });
}
