import { buildBeat, buildCourse, buildTrack, START_T } from '@test/support/buildTrack';
import { buildReport } from '@test/support/buildTrackReport';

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
const HEADED_BEAT = buildShiftedBeat(305, 55);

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

test.each([
  [100, LIFTED_BEAT],
  [0, HEADED_BEAT],
])('measures %d percent of the time on the lifted tack', (expectedPct, steps) => {
  expect(analyzeShifts(steps).liftedTackPct).toBe(expectedPct);
});

test('has no lifted tack in a steady wind', () => {
  expect(analyzeShifts(buildBeat(2)).liftedTackPct).toBeNull();
});

// 360 s at 6 kn is 1,111 m, sailed at 35° or 55° to the mean wind in place of 45°.
test.each([
  [124, LIFTED_BEAT],
  [-148, HEADED_BEAT],
])('measures a gain of %d m from 10° shifts', (expectedM, steps) => {
  expect(Math.round(analyzeShifts(steps).legGains[0].gainM)).toBe(expectedM);
});
