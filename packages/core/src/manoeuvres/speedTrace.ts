import type { Sample } from '../track/sample';
import { smoothSpeedsKn } from '../track/means';
import { findNearestByTime, sliceAround } from '../track/timeSeries';
import type { SpeedTracePoint } from './types';

const SPEED_WINDOW_S = 3;

/**
 * Returns the 3 s mean speed around `t`, within the segment that holds `t`. Minimum speed and
 * recovery are read from the same series, so they agree with a chart of it.
 */
export function createSpeedTrace(
  samples: Sample[],
  t: number,
  startOffsetS = -10,
  endOffsetS = 30,
): SpeedTracePoint[] {
  const segmentIndex = findNearestByTime(samples, t)?.segmentIndex;
  const nearbySamples = sliceAround(
    samples,
    t,
    startOffsetS - SPEED_WINDOW_S,
    endOffsetS + SPEED_WINDOW_S,
  ).filter((sample) => sample.segmentIndex === segmentIndex);
  return smoothSpeedsKn(nearbySamples, SPEED_WINDOW_S)
    .map((sogKn, index) => ({ offsetS: (nearbySamples[index].t - t) / 1000, sogKn }))
    .filter(({ offsetS }) => offsetS >= startOffsetS && offsetS <= endOffsetS);
}
