import {
  analyzeFirstRace,
  buildFollower,
  buildLeader,
  buildMember,
} from '@test/support/buildFleet';
import { BEAT, RUN } from '@test/support/buildRace';
import { buildTrack, ORIGIN } from '@test/support/buildTrack';

import { calculateDestination } from '../geometry';
import { analyzeFleets } from './analyzeFleets';
import { getDefaultReference } from './gains';

describe('a boat that retires', () => {
  /** Sails `steps` 40 m to the east of the leader. */
  function buildRetiredBoat(steps) {
    const origin = calculateDestination(ORIGIN, 40, 90);
    return buildMember('retired', steps, { trackPoints: buildTrack(steps, { origin }) });
  }

  /** At 6 kn, a boat sails 3.1 m in each second of `remainingS`. */
  function shortenLastRun(remainingS) {
    return [...BEAT, ...RUN, ...BEAT, { durationS: 210 - remainingS, headingDeg: 180 }];
  }

  function analyzeWithPair(members) {
    return analyzeFirstRace([...members, buildLeader(), buildFollower()]);
  }

  function listPairTimes({ boats }) {
    return boats
      .filter(({ sessionId }) => sessionId !== 'retired')
      .map(({ legs }) => legs.map(({ endT }) => endT));
  }

  test.each([10, 25])("%i s before the finish changes none of a pair's times", (remainingS) => {
    const race = analyzeWithPair([buildRetiredBoat(shortenLastRun(remainingS))]);

    expect(listPairTimes(race)).toEqual(listPairTimes(analyzeWithPair([])));
  });

  test('by turning away 77 m before the finish is not ranked', () => {
    const steps = [...shortenLastRun(25), { durationS: 60, headingDeg: 80, speedKn: 2 }];

    expect(analyzeWithPair([buildRetiredBoat(steps)]).boats[2]).toMatchObject({
      sessionId: 'retired',
      rank: null,
    });
  });

  test("does not change a pair's wind", () => {
    const pair = [buildLeader(), buildFollower()];
    const veeredBeat = [55, 325, 55, 325].map((headingDeg) => ({ durationS: 50, headingDeg }));

    const [{ report }] = analyzeFleets([buildRetiredBoat(veeredBeat), ...pair]);

    expect(report.windSeries).toEqual(analyzeFleets(pair)[0].report.windSeries);
  });

  test('on the first beat is listed last, without a rank', () => {
    expect(analyzeWithPair([buildRetiredBoat([BEAT[0]])]).boats).toMatchObject([
      { sessionId: 'leader', rank: 1 },
      { sessionId: 'follower', rank: 2 },
      { sessionId: 'retired', rank: null, legs: [] },
    ]);
  });

  test('on the first beat leaves a pair compared with each other', () => {
    const race = analyzeWithPair([buildRetiredBoat([BEAT[0]])]);

    expect(getDefaultReference(race, 'leader')).toEqual({ sessionId: 'follower' });
  });

  test('before the start is not listed', () => {
    const reaches = [90, 270, 90, 270].map((headingDeg) => ({ durationS: 60, headingDeg }));

    expect(analyzeWithPair([buildRetiredBoat(reaches)]).boats).toHaveLength(2);
  });
});
