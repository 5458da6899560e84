import { buildReport } from '@test/support/buildRace';
import { addLoggedWind, buildBeat, buildTrack, START_T } from '@test/support/buildTrack';
import { alternateBoards, joinBoards } from '@test/support/reviewSteps';

import { findNearestByTime } from '../track/timeSeries';

/** Each of four boards is lifted by `liftDeg` for 600 s, and each tack is made in a northerly. */
function buildLiftedBeat(liftDeg) {
  const buildBoard = (headingDeg, liftedHeadingDeg) => [
    { durationS: 80, headingDeg },
    { durationS: 600, headingDeg: liftedHeadingDeg },
    { durationS: 80, headingDeg },
  ];
  const boards = alternateBoards(buildBoard(315, 315 + liftDeg), buildBoard(45, 45 - liftDeg));
  return buildTrack(joinBoards(boards.slice(0, 4)));
}

function analyzeLoggedShifts(liftDeg) {
  return buildReport(addLoggedWind(buildLiftedBeat(liftDeg))).shifts;
}

test('has no shifts with too few tacks to follow the track', () => {
  expect(buildReport(buildTrack(buildBeat(2))).shifts).toBeNull();
});

test('measures the tacking angle', () => {
  expect(buildReport(buildTrack(buildBeat(3))).shifts.tackingAngleDeg).toBeCloseTo(90);
});

test.each([
  ['starboard', 10, 380],
  ['port', -10, 1150],
])('reads a lift on %s tack as a shift of %d°', (_side, expectedDeg, elapsedS) => {
  const [{ timeline }] = buildReport(buildLiftedBeat(10)).shifts.beats;

  const { shiftDeg } = findNearestByTime(timeline, START_T + elapsedS * 1000);

  expect(shiftDeg).toBeCloseTo(expectedDeg, -0.3);
});

test('gives no gain or lifted share from the boat’s own courses', () => {
  expect(buildReport(buildLiftedBeat(10)).shifts).toMatchObject({
    legGains: [],
    liftedTackPct: null,
  });
});

describe('with a logged wind', () => {
  test.each([
    [100, 10],
    [0, -10],
  ])('measures %d percent on the lifted tack from lifts of %d°', (expectedPct, liftDeg) => {
    expect(analyzeLoggedShifts(liftDeg).liftedTackPct).toBe(expectedPct);
  });

  // 2,400 s at 6 kn is 7,408 m, at 35° or 55° to the mean wind instead of 45°.
  test.each([
    [830, 10],
    [-990, -10],
  ])('measures a gain of %d m from lifts of %d°', (expectedM, liftDeg) => {
    expect(analyzeLoggedShifts(liftDeg).legGains[0].gainM).toBeCloseTo(expectedM, -1);
  });

  test('has no lifted share in a steady wind', () => {
    expect(analyzeLoggedShifts(0).liftedTackPct).toBeNull();
  });

  test('has no gain for a beat of which half was logged', () => {
    const trackPoints = buildLiftedBeat(10);
    const halfLogged = [...addLoggedWind(trackPoints.slice(0, 1500)), ...trackPoints.slice(1500)];

    expect(buildReport(halfLogged).shifts.legGains).toEqual([]);
  });
});
