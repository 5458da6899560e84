import { analyzeSession, createDebrief, normalizeDeg, type Debrief } from '@luffline/core';

import { runSimulation, SIMULATOR_POLAR, type SimulationOptions } from '../../simulator';

export interface Trial extends Partial<SimulationOptions> {
  /** Added to the wind direction that the sailor enters. */
  twdErrorDeg?: number;
}

/** Returns the debrief of a simulated race whose line was pinged. */
export function reviewSimulation({ twdErrorDeg = 0, ...options }: Trial): Debrief {
  const { trackPoints, meanWind, gunT, startLine } = runSimulation(options);
  const windRecords = [{ ...meanWind, twdDeg: normalizeDeg(meanWind.twdDeg + twdErrorDeg) }];
  const line = { ...startLine, isDownwindStart: false };
  const races = [{ id: 'race', gunT, finishT: null, sequenceStartT: null, line }];
  const { report } = analyzeSession({ trackPoints, windRecords, races, polar: SIMULATOR_POLAR });
  return createDebrief(report).debrief;
}

/** Returns the kind of the loss or finding that the debrief recommends practising. */
export function getPracticeKind({ practice }: Debrief): string | undefined {
  if (practice?.source === 'courseSide') return practice.worstBeat.kind;
  return practice?.source === 'finding' ? practice.finding.kind : practice?.kind;
}
