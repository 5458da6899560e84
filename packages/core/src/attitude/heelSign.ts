import type { TrackPoint } from '../track/types';
import { MIN_SAILING_SPEED_KN } from '../track/velocity';
import { calculateTwaDeg } from '../wind/windAngles';

/** On a beat or a close reach the boat heels to leeward. Further off the wind it may not. */
const MAX_HEELED_TWA_DEG = 90;
/** A smaller heel can be the crew's weight or the sensor's offset. */
const MIN_HEEL_DEG = 5;
/** By this many, the readings of windward heel must outnumber those of leeward heel. */
const MIN_WINDWARD_MAJORITY_COUNT = 10;

/** Detects, while the boat sails, a heel sensor that reports heel to port as positive. */
export interface HeelSignMonitor {
  addReading(reading: Pick<TrackPoint, 'sogKn' | 'cogDeg' | 'twdDeg' | 'heelDeg'>): void;
  isReversed(): boolean;
}

/** Negative is to windward. Returns null at a `twaDeg` where a boat can heel to either side. */
export function calculateLeewardHeelDeg(heelDeg: number, twaDeg: number): number | null {
  return Math.abs(twaDeg) > MAX_HEELED_TWA_DEG ? null : heelDeg * Math.sign(twaDeg);
}

export function createHeelSignMonitor(): HeelSignMonitor {
  let windwardMajorityCount = 0;
  return {
    isReversed: () => windwardMajorityCount >= MIN_WINDWARD_MAJORITY_COUNT,
    addReading({ sogKn, cogDeg, twdDeg, heelDeg }) {
      if (cogDeg === null || twdDeg === null || heelDeg === null) return;
      if ((sogKn ?? 0) < MIN_SAILING_SPEED_KN || Math.abs(heelDeg) < MIN_HEEL_DEG) return;
      const leewardHeelDeg = calculateLeewardHeelDeg(heelDeg, calculateTwaDeg(cogDeg, twdDeg));
      if (leewardHeelDeg !== null) windwardMajorityCount += leewardHeelDeg < 0 ? 1 : -1;
    },
  };
}
