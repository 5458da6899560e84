import { min } from 'simple-statistics';

import type { Sample } from '../analysis/types';
import {
  calculateBearingDeg,
  calculateDistanceM,
  interpolateDeg,
  METRES_PER_SECOND_PER_KN,
  normalizeSignedDeg,
} from '../geometry';
import { calculateMean, smoothSpeedsKn } from '../track/means';
import { sliceAround, splitRuns } from '../track/timeSeries';

/** A change between two straight courses, found without knowing the wind. */
export interface Turn {
  t: number;
  bisectorDeg: number;
  angleDeg: number;
  /** The fraction of speed lost in the turn, in [0, 1]. */
  speedLoss: number;
}

export function findTurns(segment: Sample[]): Turn[] {
  const candidates: Omit<Turn, 'speedLoss'>[] = [];
  for (let t = segment[0].t + 20_000; t < segment[segment.length - 1].t - 15_000; t += 5000) {
    const [before, after] = [
      sliceAround(segment, t, -30, -10),
      sliceAround(segment, t, 10, 30),
    ].map((samples) => {
      const last = samples[samples.length - 1];
      return samples.length > 1 &&
        calculateDistanceM(samples[0], last) >
          (1.5 * METRES_PER_SECOND_PER_KN * (last.t - samples[0].t)) / 1000
        ? calculateBearingDeg(samples[0], last)
        : null;
    });
    if (before === null || after === null) continue;
    const angleDeg = Math.abs(normalizeSignedDeg(after - before));
    if (angleDeg > 55)
      candidates.push({ t, angleDeg, bisectorDeg: interpolateDeg(before, after, 0.5) });
  }
  return splitRuns(candidates, (previous, next) => next.t - previous.t > 5000)
    .map((run) => run[run.length >>> 1])
    .filter(({ angleDeg }) => angleDeg < 130)
    .map((turn) => {
      const entrySpeedKn = calculateMean(
        sliceAround(segment, turn.t, -30, -10),
        ({ sogKn }) => sogKn,
      );
      const minSpeedKn = min(smoothSpeedsKn(sliceAround(segment, turn.t, -10, 30), 3));
      return { ...turn, speedLoss: entrySpeedKn ? Math.max(0, 1 - minSpeedKn / entrySpeedKn) : 0 };
    });
}
