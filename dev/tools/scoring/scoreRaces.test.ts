import { getTrackTime, TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, NORTHERLY_WIND } from '@test/support/buildTrack';

import { scoreTimedFleet } from './scoreRaces';

test('counts a boat at a mark only if a leg ends within 20 s of its timed rounding', () => {
  const details = { name: 'Tern', windRecords: NORTHERLY_WIND, races: [], markCorrections: [] };
  const boats = { Tern: { roundingTs: [320, 531].map(getTrackTime), finishT: getTrackTime(1020) } };

  const score = scoreTimedFleet([{ ...details, points: buildTrack(TWO_LAPS) }], {
    gunT: getTrackTime(0),
    boats,
  });

  expect(score.marks).toEqual([
    { boatCount: 1, medianErrorS: 20 },
    { boatCount: 0, medianErrorS: 21 },
  ]);
});
