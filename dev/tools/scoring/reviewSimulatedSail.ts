import { analyzeSession, createDebrief, normalizeDeg, type Debrief } from '@luffline/core';

import { simulateSail, SIMULATOR_POLAR, type SailOptions } from '../../simulator';

export interface Trial extends Partial<SailOptions> {
  /** Added to the wind direction that the sailor enters. */
  twdErrorDeg?: number;
}

/** Returns the debrief of a simulated race whose line was pinged. */
export function reviewSimulatedSail({ twdErrorDeg = 0, ...options }: Trial): Debrief {
  const { trackPoints, meanWind, gunT, startLine } = simulateSail(options);
  const windRecords = [{ ...meanWind, twdDeg: normalizeDeg(meanWind.twdDeg + twdErrorDeg) }];
  const line = { ...startLine, isDownwindStart: false };
  const races = [{ id: 'race', gunT, finishT: null, sequenceStartT: null, line }];
  const { report } = analyzeSession({ trackPoints, windRecords, races, polar: SIMULATOR_POLAR });
  return createDebrief(report).debrief;
}

/** Returns the kind of the loss or finding that the debrief recommends practising. */
export function getPracticeKind({ practice }: Debrief): string | undefined {
  return practice?.source === 'finding' ? practice.finding.kind : practice?.kind;
}
