import { analyzeSession, normalizeDeg, reviewSession, type Finding } from '@luffline/core';

import { simulateSail, SIMULATOR_POLAR, type SailOptions } from '../../simulator';

export interface Trial extends Partial<SailOptions> {
  /** Added to the wind direction that the sailor enters. */
  twdErrorDeg?: number;
}

/** Returns the findings of a simulated race whose line was pinged. */
export function reviewSimulatedSail({ twdErrorDeg = 0, ...options }: Trial): Finding[] {
  const { trackPoints, meanWind, gunT, startLine } = simulateSail(options);
  const windRecords = [{ ...meanWind, twdDeg: normalizeDeg(meanWind.twdDeg + twdErrorDeg) }];
  const line = { ...startLine, isDownwindStart: false };
  const races = [{ id: 'race', gunT, finishT: null, sequenceStartT: null, line }];
  const analysis = analyzeSession({ trackPoints, windRecords, races, polar: SIMULATOR_POLAR });
  const { findings } = reviewSession({ analysis, polar: SIMULATOR_POLAR });
  return findings.map(({ finding }) => finding);
}
