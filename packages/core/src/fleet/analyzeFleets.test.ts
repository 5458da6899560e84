import { simulateFleet } from '@luffline/dev/sampleData/simulateFleet';
import {
  analyzeFirstRace,
  buildFollower,
  buildLeader,
  buildMember,
  buildNeighbour,
  LEFT_BEAT,
  listRoundingsS,
  matchApproximately,
} from '@test/support/buildFleet';
import {
  BEAT,
  buildRaceRecord,
  changeSpeed,
  getTrackTime,
  insertGap,
  RUN,
  TWO_LAPS,
} from '@test/support/buildRace';
import { buildTrack, ORIGIN, START_T } from '@test/support/buildTrack';

import { calculateDestination } from '../geometry';
import { analyzeFleets } from './analyzeFleets';
import { getDefaultReference } from './gains';

const RETIRED_BOAT = buildMember('retired', changeSpeed([...BEAT, ...RUN, BEAT[0]], 5.5));

/** After a reaching start at 120 s, the 6 kn boat rounds a mark every 80 s. */
function buildShortCourseFleet(speedsKn, input = {}) {
  const lap = [90, 210, 330].map((headingDeg) => ({ durationS: 80, headingDeg }));
  const wait = { durationS: 120, headingDeg: 90, speedKn: 1.2 };
  return speedsKn.map((speedKn) =>
    buildMember(`${speedKn} kn`, [wait, ...changeSpeed([...lap, ...lap], speedKn), wait], input),
  );
}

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

describe('the course', () => {
  test('gives each boat its own roundings', () => {
    const race = analyzeFirstRace([buildLeader(), buildFollower()]);

    expect(listRoundingsS(race, 'follower')).toEqual(matchApproximately([360, 612, 972]));
  });

  test('has a rounding that was sailed without a signal', () => {
    const trackPoints = insertGap(buildFollower().input.trackPoints, 320, 420);

    const race = analyzeFirstRace([buildLeader(), buildFollower({ trackPoints }), RETIRED_BOAT]);

    expect(listRoundingsS(race, 'follower')).toEqual(matchApproximately([360, 612, 972]));
  });

  test('has a gate where two boats round apart in opposite directions', () => {
    const buildGateBoat = (sessionId, headingDeg, beat) =>
      buildMember(sessionId, [...beat, { durationS: 210, headingDeg }, ...beat, ...RUN]);

    const { marks } = analyzeFirstRace([
      buildGateBoat('east', 177, BEAT),
      buildGateBoat('west', 183, LEFT_BEAT),
    ]);

    expect(marks[1].positions).toHaveLength(2);
  });

  test('has the roundings of a boat whose recording begins on the first beat', () => {
    const trackPoints = buildFollower().input.trackPoints.slice(200);

    const race = analyzeFirstRace([
      buildLeader(),
      buildNeighbour(20),
      buildFollower({ trackPoints }),
    ]);

    expect(listRoundingsS(race, 'follower')).toEqual(matchApproximately([360, 612, 972]));
  });

  test('of two boats is unchanged by a third that retires', () => {
    const trackPoints = buildNeighbour(40).input.trackPoints.slice(0, 700);
    const pair = [buildNeighbour(20), buildFollower()];

    const race = analyzeFirstRace([buildMember('retired', BEAT, { trackPoints }), ...pair]);

    expect(listRoundingsS(race, 'follower')).toEqual(
      listRoundingsS(analyzeFirstRace(pair), 'follower'),
    );
  });

  test('is found after a reaching start with legs too short for one track to show', () => {
    const race = analyzeFirstRace(buildShortCourseFleet([6, 6.4, 6.8, 7.2, 7.6]));

    expect(listRoundingsS(race, '6 kn')).toEqual(matchApproximately([200, 280, 360, 440, 520]));
  });

  test('with short legs is found from three boats and a gun', () => {
    const race = analyzeFirstRace(
      buildShortCourseFleet([6, 6.8, 7.6], { races: [buildRaceRecord(120)] }),
    );

    expect(listRoundingsS(race, '6 kn')).toEqual(matchApproximately([200, 280, 360, 440, 520]));
  });

  test('names a leg on one tack at 65° a reach', () => {
    const lap = [65, 185, 305].map((headingDeg) => ({ durationS: 80, headingDeg }));
    const members = [6, 7.6].map((speedKn) =>
      buildMember(`${speedKn} kn`, changeSpeed([...lap, ...lap], speedKn), {
        races: [buildRaceRecord(0)],
        isWindExact: true,
      }),
    );

    expect(analyzeFirstRace(members).legs[0].name).toEqual({ kind: 'reach', number: 1 });
  });

  test('has no mark where boats in a procession gybe', () => {
    const members = simulateFleet(8, Date.UTC(2026, 5, 13, 11), 1).map(({ trackPoints }, index) =>
      buildMember(`${index}`, BEAT, { trackPoints, windRecords: [] }),
    );

    expect(analyzeFirstRace(members).legs.map(({ name }) => name.kind)).toEqual([
      'beat',
      'run',
      'beat',
      'run',
    ]);
  });
});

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

  test('name the side of the faster boat', () => {
    expect(analyzeFirstRace([buildLeader(), buildFollower()]).legs[0].sides.favouredSide).toBe(
      'right',
    );
  });
});

describe('an entry on one boat serves all:', () => {
  test('a gun', () => {
    const race = analyzeFirstRace([buildLeader(), buildFollower({ races: [buildRaceRecord(20)] })]);

    expect(race.boats.map(({ legs }) => legs[0].startT)).toEqual([
      getTrackTime(20),
      getTrackTime(20),
    ]);
  });

  test.each([
    [0, 30],
    [10, 23],
  ])('a line, which a bow %i m ahead of the receiver is %i m from', (bowOffsetM, expectedM) => {
    const middle = calculateDestination(ORIGIN, 30, 0);
    const line = {
      pin: calculateDestination(middle, 100, 270),
      boatEnd: calculateDestination(middle, 100, 90),
      isDownwindStart: false,
    };

    const race = analyzeFirstRace([
      buildLeader({ bowOffsetM }),
      buildFollower({ races: [buildRaceRecord(0, { line })] }),
    ]);

    expect(race.boats[0].start.distanceM).toBeCloseTo(expectedM, 0);
  });

  test('an exact wind', () => {
    const windRecords = [{ t: START_T, twdDeg: 8, twsKn: 15, source: 'manual' }];

    const [{ report }] = analyzeFleets([
      buildLeader(),
      buildFollower({ windRecords, isWindExact: true }),
    ]);

    expect(report.windSeries[5]).toMatchObject({ twdDeg: 8, twsKn: 15 });
  });

  test('an added mark', () => {
    const { t, lat, lon } = buildLeader().input.trackPoints[400];
    const markCorrections = [{ id: 'added', kind: 'added', t, positions: [{ lat, lon }] }];

    const race = analyzeFirstRace([buildLeader({ markCorrections }), buildFollower()]);

    expect(listRoundingsS(race, 'follower')).toEqual(matchApproximately([360, 480, 612, 972]));
  });

  test('a removed mark', () => {
    const markCorrections = [
      { id: 'removed', kind: 'removed', t: getTrackTime(300), positions: [] },
    ];

    const race = analyzeFirstRace([buildLeader({ markCorrections }), buildFollower()]);

    expect(listRoundingsS(race, 'follower')).toEqual(matchApproximately([612, 972]));
  });

  test('a dismissal', () => {
    const dismissedRaces = [{ startT: START_T, endT: getTrackTime(1020) }];

    expect(
      analyzeFleets([buildLeader({ dismissedRaces }), buildFollower(), RETIRED_BOAT])[0].report
        .races,
    ).toEqual([]);
  });
});
