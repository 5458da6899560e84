import { analyzeSession, reviewSession, type CourseInput, type ReviewInput } from '@luffline/core';
import { SIMULATOR_POLAR } from '@luffline/dev/simulator';

import { addLoggedWind, buildTrack, buildTurn, START_T, type TrackStep } from './buildTrack';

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

/** Reviews `steps` in 12 kn of wind against the simulator's polar. */
export function reviewSteps(
  steps: TrackStep[],
  {
    twdDeg = 0,
    fixIntervalS = 1,
    loggedTwaDeg,
    races,
    ...input
  }: Partial<ReviewInput> &
    CourseInput & { twdDeg?: number; fixIntervalS?: number; loggedTwaDeg?: number } = {},
) {
  const trackPoints = buildTrack(steps).filter((_, index) => index % fixIntervalS === 0);
  const analysis = analyzeSession({
    trackPoints: loggedTwaDeg ? addLoggedWind(trackPoints, loggedTwaDeg) : trackPoints,
    windRecords: [{ t: START_T, twdDeg, twsKn: 12, source: 'manual' }],
    polar: SIMULATOR_POLAR,
    races,
  });
  return reviewSession({ analysis, polar: SIMULATOR_POLAR, ...input });
}

export function listFindings(...parameters: Parameters<typeof reviewSteps>) {
  return reviewSteps(...parameters).findings.map(({ finding }) => finding);
}

/** Returns marine records that cover the first 30 minutes of a track. */
export function buildCurrent(currentSpeedKn: number, currentDirDeg: number) {
  return [{ t: START_T, waveHeightM: null, currentSpeedKn, currentDirDeg, source: 'model' }];
}
