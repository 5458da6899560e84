import { calculateStatistics } from '../legs/statistics';
import type { Sample } from '../track/sample';

const MIN_TWA_DEG = 30;
const BIN_WIDTH_DEG = 10;
const BIN_COUNT = 16;
/** Less time than this is a boat that turned through the angle, and did not sail at it. */
const MIN_BIN_DURATION_S = 20;

export interface SpeedAtTwa {
  /** The middle of a bin of |TWA|. */
  twaDeg: number;
  /** Null when the boat spent too little time in the bin. */
  sogKn: number | null;
}

/** Returns the mean speed in steady sailing for each 10° of |TWA| from 30° to 180°. */
export function calculateSpeedByTwa(samples: Sample[]): SpeedAtTwa[] {
  const bins = Array.from({ length: BIN_COUNT }, (): Sample[] => []);
  for (const sample of samples) {
    if (!sample.isSteady || sample.twaDeg === null) continue;
    const binIndex = Math.round((Math.abs(sample.twaDeg) - MIN_TWA_DEG) / BIN_WIDTH_DEG);
    if (binIndex >= 0) bins[binIndex].push(sample);
  }
  return bins.map(calculateStatistics).map(({ durationS, avgSog }, binIndex) => ({
    twaDeg: MIN_TWA_DEG + binIndex * BIN_WIDTH_DEG,
    sogKn: durationS >= MIN_BIN_DURATION_S ? avgSog : null,
  }));
}
