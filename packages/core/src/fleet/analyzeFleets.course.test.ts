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
import { BEAT, buildRaceRecord, changeSpeed, insertGap, RUN } from '@test/support/buildRace';

const RETIRED_BOAT = buildMember('retired', changeSpeed([...BEAT, ...RUN, BEAT[0]], 5.5));

/** After a reaching start at 120 s, the 6 kn boat rounds a mark every 80 s. */
function buildShortCourseFleet(speedsKn, input = {}) {
  const lap = [90, 210, 330].map((headingDeg) => ({ durationS: 80, headingDeg }));
  const wait = { durationS: 120, headingDeg: 90, speedKn: 1.2 };
  return speedsKn.map((speedKn) =>
    buildMember(`${speedKn} kn`, [wait, ...changeSpeed([...lap, ...lap], speedKn), wait], input),
  );
}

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
