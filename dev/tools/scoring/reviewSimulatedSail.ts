import {
  analyzeSession,
  createStartReport,
  normalizeDeg,
  reviewSession,
  type Finding,
} from '@luffline/core';

import { simulateSail, SIMULATOR_POLAR, type SailOptions } from '../../simulator';

export interface Trial extends Partial<SailOptions> {
  /** Added to the wind direction that the sailor enters. */
  twdErrorDeg?: number;
}

/** Returns the findings of a simulated race whose line was pinged. */
export function reviewSimulatedSail({ twdErrorDeg = 0, ...options }: Trial): Finding[] {
  const { trackPoints, meanWind, gunT, startLine } = simulateSail(options);
  const windRecords = [{ ...meanWind, twdDeg: normalizeDeg(meanWind.twdDeg + twdErrorDeg) }];
  const analysis = analyzeSession({ trackPoints, windRecords, polar: SIMULATOR_POLAR });
  const line = { ...startLine, isDownwindStart: false };
  const start = createStartReport({ gunT, line, samples: analysis.samples });
  const races = [{ timeRange: { startT: gunT, endT: Infinity }, start }];
  const { findings } = reviewSession({ analysis, polar: SIMULATOR_POLAR, races });
  return findings.map(({ finding }) => finding);
}
