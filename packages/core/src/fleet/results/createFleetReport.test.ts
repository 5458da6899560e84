import {
  analyzeFirstRace,
  buildFollower,
  buildLeader,
  buildNeighbour,
} from '@test/support/buildFleet';
import { insertGap } from '@test/support/buildRace';

import { calculateLegGains } from '../gains';

describe('a boat without a signal for the whole of its first run', () => {
  const trackPoints = insertGap(buildFollower().input.trackPoints, 350, 625);
  const race = analyzeFirstRace([
    buildLeader(),
    buildNeighbour(20),
    buildFollower({ trackPoints }),
  ]);

  test('finishes', () => {
    expect(race.boats[2]).toMatchObject({ sessionId: 'follower', rank: 3 });
  });

  test('gains no distance on that run', () => {
    expect(calculateLegGains(race, 'follower', 'median')[1].gainsByCauseS.distance).toBe(0);
  });
});
