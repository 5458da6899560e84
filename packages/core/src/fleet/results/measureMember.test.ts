import { buildRaceRecord, getTrackTime } from '@test/support/buildRace';
import { buildTrack, NORTHERLY_WIND } from '@test/support/buildTrack';
import { joinBoards } from '@test/support/reviewSteps';

import { analyzeSession } from '../../analysis/analyzeSession';
import { runToCompletion } from '../../steps/runToCompletion';
import { measureMember } from './measureMember';

test('does not offset one tack’s loss with another’s gain', () => {
  const boards = [315, 45, 315].map((headingDeg) => ({ durationS: 120, headingDeg, speedKn: 5.5 }));
  const analysis = analyzeSession({
    trackPoints: buildTrack(joinBoards(boards)),
    windRecords: NORTHERLY_WIND,
    polar: null,
    races: [buildRaceRecord(0, { finishT: getTrackTime(359) })],
  });
  const [firstTack, secondTack] = analysis.report.manoeuvres;
  firstTack.distanceLostM = 10;
  secondTack.distanceLostM = -10;

  const [race] = runToCompletion(measureMember('session-1', analysis));

  expect(race.legs[0].manoeuvreLossS).toBeCloseTo(5, 0);
});
