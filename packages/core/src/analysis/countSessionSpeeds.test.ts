import { analyzeTrack } from '@test/support/buildRace';
import { buildTrack } from '@test/support/buildTrack';

import { createPolarLearner } from '../polar';
import { runToCompletion } from '../steps/runToCompletion';
import { countSessionSpeeds } from './countSessionSpeeds';

const PORT = { durationS: 120, headingDeg: 40, speedKn: 5 };
const STARBOARD = { ...PORT, headingDeg: 320 };

test('does not credit the speed of sailing low to the close-hauled angle', () => {
  const sailingLow = { ...PORT, headingDeg: 50, speedKn: 6 };
  const boards = Array(4).fill([PORT, STARBOARD]).flat();
  const learner = createPolarLearner();

  learner.addCounts(
    runToCompletion(
      countSessionSpeeds(analyzeTrack(buildTrack([...boards, sailingLow, STARBOARD, ...boards]))),
    ),
  );

  // The rows are 30°, 40° and 50°.
  expect(learner.buildPolar().grid.targets.slice(0, 3)).toEqual([[null], [5], [6]]);
});
