import {
  analyzeSession,
  createDebrief,
  type DebriefOptions,
  type SessionInput,
  type TrackPoint,
} from '@luffline/core';

import { buildTrack, buildTurn, START_T, type TrackStep } from './buildTrack';

/** Joins `boards` with turns. A board is one step or several. */
export function joinBoards(
  boards: (TrackStep | TrackStep[])[],
  getTurnSpeedKn = (_turnIndex: number) => 4.6,
) {
  const steps: TrackStep[] = [];
  boards.forEach((board, index) => {
    const boardSteps = [board].flat();
    const previousStep = steps.at(-1);
    if (previousStep) {
      steps.push(
        ...buildTurn(previousStep.headingDeg, boardSteps[0].headingDeg, getTurnSpeedKn(index - 1)),
      );
    }
    steps.push(...boardSteps);
  });
  return steps;
}

/** Returns ten boards, which make nine turns. */
export function alternateBoards<Board>(first: Board, second: Board) {
  return Array.from({ length: 10 }, (_, index) => (index % 2 === 0 ? first : second));
}

interface ReviewOptions extends DebriefOptions, Partial<SessionInput> {
  twdDeg?: number;
  /** Adds instrument values to the points, or removes some of them. */
  editTrack?(trackPoints: TrackPoint[]): TrackPoint[];
}

/** Returns the debrief of `steps` in 12 kn of wind, for a boat without a polar by default. */
export function reviewSteps(
  steps: TrackStep[],
  { twdDeg = 0, editTrack = (trackPoints) => trackPoints, ...options }: ReviewOptions = {},
) {
  const { report } = analyzeSession({
    trackPoints: editTrack(buildTrack(steps)),
    windRecords: [{ t: START_T, twdDeg, twsKn: 12, source: 'manual' }],
    polar: null,
    ...options,
  });
  const { debrief, events } = createDebrief(report, options);
  return { ...debrief, events, report };
}

/** Returns marine records that cover the first 30 minutes of a track. */
export function buildCurrent(currentSpeedKn: number, currentDirDeg: number) {
  return [{ t: START_T, waveHeightM: null, currentSpeedKn, currentDirDeg, source: 'model' }];
}
