import {
  analyzeSession,
  countSessionSpeeds,
  createPolarLearner,
  runToCompletion,
  createPolarLookup,
  type SessionInput,
} from '@luffline/core';

import { SIMULATOR_POLAR } from '../../simulator';

export type LearningSession = Pick<SessionInput, 'trackPoints' | 'windRecords'>;

/** Learns one polar from `sessions`, and returns each filled bin's error from `SIMULATOR_POLAR`. */
export function measurePolarErrorsPct(sessions: LearningSession[]): number[] {
  const learner = createPolarLearner();
  for (const session of sessions) {
    const analysis = analyzeSession({ ...session, polar: null });
    learner.addCounts(runToCompletion(countSessionSpeeds(analysis)));
  }

  const { twsBins, twaBins, targets } = learner.buildPolar().grid;
  const { getTarget } = createPolarLookup(SIMULATOR_POLAR);
  return targets.flatMap((row, twaIndex) =>
    row.flatMap((learnedKn, twsIndex) => {
      const expected = getTarget(twsBins[twsIndex], twaBins[twaIndex]);
      return learnedKn && expected ? 100 * Math.abs(learnedKn / expected.speedKn - 1) : [];
    }),
  );
}
