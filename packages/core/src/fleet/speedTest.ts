import {
  calculateBearingDeg,
  calculateCircularMeanDeg,
  calculateDistanceAlongM,
  METRES_PER_SECOND_PER_KN,
} from '../geometry';
import { calculateStatistics } from '../legs/statistics';
import type { SailingStatistics } from '../legs/types';
import { calculateMean } from '../math';
import { findBoatState } from '../replay/boatState';
import { sliceByTime } from '../track/timeSeries';
import type { TimeRange } from '../track/types';
import { calculateMeanWind } from '../wind/meanWind';
import type { PointOfSail } from '../wind/types';
import { classifyPointOfSail } from '../wind/windAngles';
import type { FleetTrack } from './types';

export interface SpeedTestBoat extends SailingStatistics {
  sessionId: string;
  /** To windward, to leeward, or on a reach along the boats' mean course. */
  madeGoodM: number;
  /** The best boat's `madeGoodM` less this boat's. */
  lostM: number;
}

export interface SpeedTest {
  /** Null without a wind. */
  pointOfSail: PointOfSail | null;
  /** Best first. A boat without a fix at both ends of the period is absent. */
  boats: SpeedTestBoat[];
}

/** Compares the boats' speed, angle, VMG and heel over one period. */
export function runSpeedTest(tracks: FleetTrack[], period: TimeRange): SpeedTest {
  const runs = tracks.flatMap(({ sessionId, samples: allSamples }) => {
    const from = findBoatState(allSamples, period.startT);
    const to = findBoatState(allSamples, period.endT);
    const samples = sliceByTime(allSamples, { ...period, startT: period.startT + 1 });
    if (!from || !to || samples.length === 0) return [];
    return { sessionId, from, to, samples, statistics: calculateStatistics(samples) };
  });
  if (runs.length === 0) return { pointOfSail: null, boats: [] };

  const twaDeg = calculateMean(runs, ({ statistics }) => statistics.avgTwaDeg);
  const pointOfSail = twaDeg === null ? null : classifyPointOfSail(twaDeg);
  const { twdDeg } = calculateMeanWind(runs[0].samples);
  let axisDeg = calculateCircularMeanDeg(runs.map(({ from, to }) => calculateBearingDeg(from, to)));
  if (twdDeg !== null && pointOfSail === 'upwind') axisDeg = twdDeg;
  if (twdDeg !== null && pointOfSail === 'downwind') axisDeg = twdDeg + 180;

  // VMG comes from the same two positions as `madeGoodM`, so that both rank the boats alike.
  const metresPerKn = (METRES_PER_SECOND_PER_KN * (period.endT - period.startT)) / 1000;
  const boats = runs
    .map(({ sessionId, from, to, statistics }) => ({
      sessionId,
      ...statistics,
      avgVmg: twdDeg === null ? null : calculateDistanceAlongM(from, to, twdDeg) / metresPerKn,
      madeGoodM: calculateDistanceAlongM(from, to, axisDeg ?? 0),
    }))
    .sort((first, second) => second.madeGoodM - first.madeGoodM);
  return {
    pointOfSail,
    boats: boats.map((boat) => ({ ...boat, lostM: boats[0].madeGoodM - boat.madeGoodM })),
  };
}
