import { simulateSail } from '@luffline/dev/simulator';

import { buildBeat, buildCourse, buildTrack, START_T } from '@test/support/buildTrack';
import { buildReport } from '@test/support/buildTrackReport';
import { alternateBoards, joinBoards } from '@test/support/reviewSteps';

import { findNearestByTime } from '../track/timeSeries';

/** Returns a 90° tack in a northerly, with 180 s on a different heading before and after it. */
function buildShiftedBeat(starboardHeadingDeg, portHeadingDeg) {
  return [
    { durationS: 180, headingDeg: starboardHeadingDeg },
    { durationS: 30, headingDeg: 315 },
    ...buildBeat(1),
    { durationS: 30, headingDeg: 45 },
    { durationS: 180, headingDeg: portHeadingDeg },
  ];
}

const LIFTED_BEAT = buildShiftedBeat(325, 35);

function analyzeShifts(steps) {
  return buildReport(buildTrack(steps)).shifts;
}

function getShiftDeg(steps, elapsedS) {
  return findNearestByTime(analyzeShifts(steps).timeline, START_T + elapsedS * 1000).shiftDeg;
}

test('has no shifts without a tack', () => {
  expect(analyzeShifts(buildCourse([140, 220]))).toBeNull();
});

test('measures the tacking angle', () => {
  expect(analyzeShifts(buildCourse([320, 40])).tackingAngleDeg).toBeCloseTo(80);
});

test('reads a lift on starboard tack as a veer', () => {
  expect(getShiftDeg(LIFTED_BEAT, 90)).toBeCloseTo(10, 0);
});

test('reads a lift on port tack as a back', () => {
  expect(getShiftDeg(LIFTED_BEAT, 480)).toBeCloseTo(-10, 0);
});

test('leaves the timeline blank after the boat bears away', () => {
  expect(getShiftDeg(buildShiftedBeat(315, 68), 480)).toBeNull();
});

describe('lifted tack', () => {
  /** Each board is lifted by `liftDeg` for 180 s, and each tack is made in a steady northerly. */
  function buildLiftedBeat(liftDeg, boardCount = 5) {
    const buildBoard = (headingDeg, liftedHeadingDeg) => [
      { durationS: 80, headingDeg },
      { durationS: 180, headingDeg: liftedHeadingDeg },
      { durationS: 80, headingDeg },
    ];
    const boards = alternateBoards(buildBoard(315, 315 + liftDeg), buildBoard(45, 45 - liftDeg));
    return joinBoards(boards.slice(0, boardCount));
  }

  test.each([
    [100, 10],
    [0, -10],
  ])('measures %d percent from lifts of %d°', (expectedPct, liftDeg) => {
    expect(analyzeShifts(buildLiftedBeat(liftDeg)).liftedTackPct).toBe(expectedPct);
  });

  // Before the approach, 720 s at 6 kn is 2,222 m, at 35° or 55° to the mean wind instead of 45°.
  test.each([
    [249, 10],
    [-297, -10],
  ])('measures a gain of %d m from lifts of %d°', (expectedM, liftDeg) => {
    expect(analyzeShifts(buildLiftedBeat(liftDeg)).legGains[0].gainM).toBeCloseTo(expectedM, -1);
  });

  test('is unknown in a steady wind', () => {
    expect(analyzeShifts(buildLiftedBeat(0)).liftedTackPct).toBeNull();
  });

  test('is unknown with only two tacks before the approach', () => {
    expect(analyzeShifts(buildLiftedBeat(10, 4)).liftedTackPct).toBeNull();
  });

  test('has no gain for a beat whose mean lift is within the error of the tacking angle', () => {
    expect(analyzeShifts(buildLiftedBeat(2)).legGains).toEqual([]);
  });

  test('does not count a low approach to the mark as a header', () => {
    const approach = [
      { durationS: 70, headingDeg: 315 },
      { durationS: 200, headingDeg: 300, speedKn: 6.6 },
    ];

    expect(analyzeShifts([...buildBeat(4), ...approach]).liftedTackPct).toBeNull();
  });

  // The simulator's own wind puts the boat on the lifted tack for about 90% of these beats.
  test.each([5, 7])('measures a gain on leg %d of a boat that tacks on headers', (legIndex) => {
    const { trackPoints, meanWind } = simulateSail({ seed: 1, twsKn: 18, durationS: 3600 });

    const { shifts } = buildReport(trackPoints, { windRecords: [meanWind] });

    expect(shifts.legGains.find((gain) => gain.legIndex === legIndex).gainM).toBeGreaterThan(0);
  });
});
