import {
  analyzeFirstRace,
  buildFollower,
  buildLeader,
  buildMember,
  listRoundingsS,
  matchApproximately,
} from '@test/support/buildFleet';
import { BEAT, buildRaceRecord, changeSpeed, getTrackTime, RUN } from '@test/support/buildRace';
import { ORIGIN, START_T } from '@test/support/buildTrack';

import { calculateDestination } from '../geometry';
import { analyzeFleets } from './analyzeFleets';

const RETIRED_BOAT = buildMember('retired', changeSpeed([...BEAT, ...RUN, BEAT[0]], 5.5));

describe('an entry on one boat applies to the fleet:', () => {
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
