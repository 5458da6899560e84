import { analyzeFirstRace, buildFollower, buildLeader } from '@test/support/buildFleet';
import { getTrackTime } from '@test/support/buildRace';

import { findNearestByTime } from '../track/timeSeries';
import { createLeadSeries } from './leadSeries';

const members = [buildFollower(), buildLeader()];
const race = analyzeFirstRace(members);
const tracks = members.map(({ sessionId, input }) => ({ sessionId, samples: input.trackPoints }));

function findLeadM(sessionId: string, rivalId: string | null, offsetS: number) {
  return findNearestByTime(
    createLeadSeries(race, tracks, sessionId, rivalId),
    getTrackTime(offsetS),
  )?.leadM;
}

test('is positive for the boat that is ahead', () => {
  expect(findLeadM('leader', 'follower', 100)).toBeCloseTo(36, -1);
});

test('is negative for the boat that is behind', () => {
  expect(findLeadM('follower', 'leader', 100)).toBeCloseTo(-36, -1);
});

test('excludes the boat itself from mid-fleet', () => {
  expect(findLeadM('follower', null, 100)).toBeCloseTo(-36, -1);
});

test('is null once the rival has finished', () => {
  expect(findLeadM('follower', 'leader', 1100)).toBeNull();
});
