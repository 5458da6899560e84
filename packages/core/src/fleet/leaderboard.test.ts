import { analyzeFirstRace, buildFollower, buildLeader } from '@test/support/buildFleet';
import { getTrackTime } from '@test/support/buildRace';

import { createLadder, createLeaderboard } from './leaderboard';

const members = [buildFollower(), buildLeader()];
const race = analyzeFirstRace(members);
const tracks = members.map(({ sessionId, input }) => ({ sessionId, samples: input.trackPoints }));

test('measures the lead along the wind between boats on opposite tacks', () => {
  expect(createLeaderboard(race, tracks, getTrackTime(100))).toMatchObject([
    { sessionId: 'leader', behindM: 0 },
    { sessionId: 'follower', behindM: expect.closeTo(36, -1) },
  ]);
});

test('keeps a finished boat ahead of one that is racing', () => {
  expect(createLeaderboard(race, tracks, getTrackTime(1100))).toMatchObject([
    { sessionId: 'leader', status: 'finished' },
    { sessionId: 'follower', status: 'racing', legIndex: 3 },
  ]);
});

test('draws a ladder line every 100 m of a 655 m beat', () => {
  expect(createLadder(race.legs[0], 100)).toHaveLength(7);
});
