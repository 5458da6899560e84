import { interpolateDeg } from '../geometry';
import { interpolateValue } from '../math';

/**
 * The plain mean of the first `windowS` seconds of values, and after that an exponential mean with
 * that time constant. It keeps no samples.
 */
export interface DampedMean {
  /** Returns the new mean. `durationS` must be positive. */
  addValue(value: number, durationS: number): number;
  /** Null before the first value. */
  getMean(): number | null;
  getDurationS(): number;
}

export function createDampedMean(kind: 'direction' | 'scalar', windowS: number): DampedMean {
  const interpolate = kind === 'direction' ? interpolateDeg : interpolateValue;
  let mean: number | null = null;
  let totalDurationS = 0;
  return {
    getMean: () => mean,
    getDurationS: () => totalDurationS,
    addValue(value, durationS) {
      totalDurationS += durationS;
      const fraction = Math.min(durationS / Math.min(totalDurationS, windowS), 1);
      mean = interpolate(mean ?? value, value, fraction);
      return mean;
    },
  };
}
