import {
  analyzeFirstRace,
  buildFollower,
  buildLeader,
  buildMember,
  buildNeighbour,
} from '@test/support/buildFleet';
import { BEAT, changeSpeed, insertGap, RUN, TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, ORIGIN } from '@test/support/buildTrack';

import { calculateDestination } from '../geometry';
import { analyzeFleets } from './analyzeFleets';

const RETIRED_BOAT = buildMember('retired', changeSpeed([...BEAT, ...RUN, BEAT[0]], 5.5));

describe('grouping', () => {
  test('makes no fleet of boats 5 km apart', () => {
    expect(analyzeFleets([buildLeader(), buildNeighbour(5000)])).toEqual([]);
  });

  test('makes no fleet of two receivers on one boat', () => {
    expect(analyzeFleets([buildLeader(), buildNeighbour(4)])).toEqual([]);
  });

  test('excludes a boat on the next course from the race', () => {
    const { boats } = analyzeFirstRace([buildNeighbour(400), buildLeader(), buildFollower()]);

    expect(boats.map(({ sessionId }) => sessionId)).toEqual(['leader', 'follower']);
  });

  test('excludes a powerboat that drives straight up each beat from the race', () => {
    const lap = [{ durationS: 212, headingDeg: 0 }, ...RUN];

    const { boats } = analyzeFirstRace([
      buildMember('coach', [...lap, ...lap]),
      buildLeader(),
      buildFollower(),
    ]);

    expect(boats.map(({ sessionId }) => sessionId)).toEqual(['leader', 'follower']);
  });
});

describe('results', () => {
  test('are identical for any order of the sessions', () => {
    const members = [buildLeader(), buildNeighbour(20)];

    expect(analyzeFirstRace([...members].reverse())).toEqual(analyzeFirstRace(members));
  });

  test('count the distance sailed without a signal', () => {
    const trackPoints = insertGap(buildFollower().input.trackPoints, 120, 240);

    const { boats } = analyzeFirstRace([buildLeader(), buildFollower({ trackPoints })]);

    expect(boats[1].legs[0].sailedM).toBeCloseTo(926, -2);
  });

  test('attribute a start two minutes late to the start', () => {
    const origin = calculateDestination(ORIGIN, 5, 180);
    const steps = [{ durationS: 120, headingDeg: 45, speedKn: 0 }, ...TWO_LAPS];
    const lateBoat = buildMember('late', steps, { trackPoints: buildTrack(steps, { origin }) });

    const { boats } = analyzeFirstRace([buildLeader(), buildFollower(), lateBoat]);

    expect(boats.find(({ sessionId }) => sessionId === 'late').legs[0].startLossS).toBeCloseTo(
      122,
      -1,
    );
  });

  test('rank the finishers, and list a retired boat last', () => {
    expect(analyzeFirstRace([RETIRED_BOAT, buildFollower(), buildLeader()]).boats).toMatchObject([
      { sessionId: 'leader', rank: 1 },
      { sessionId: 'follower', rank: 2 },
      { sessionId: 'retired', rank: null },
    ]);
  });

  test('do not rank a boat that turned back before the last mark', () => {
    const shortLap = [...BEAT, ...RUN].map((step) => ({
      ...step,
      durationS: step.durationS * 0.7,
    }));

    const race = analyzeFirstRace([
      buildMember('short', [...BEAT, ...RUN, ...shortLap]),
      buildFollower(),
      buildLeader(),
    ]);

    expect(race.boats.at(-1)).toMatchObject({ sessionId: 'short', rank: null });
  });

  test('count the rank gained on a leg', () => {
    const { boats } = analyzeFirstRace([RETIRED_BOAT, buildFollower(), buildLeader()]);

    expect(boats[1].legs.map(({ rankGain }) => rankGain)).toEqual([null, 0, 1, 0]);
  });
});
