import { buildTrack } from '@test/support/buildTrack';

import { createSampleSegments } from './samples';

const NORTH = { durationS: 600, headingDeg: 0, speedKn: 6 };
const SOUTH = { ...NORTH, headingDeg: 180 };

function getFirstStwKn(steps, loggedStwKn) {
  const points = buildTrack(steps).map((point) => ({ ...point, stwKn: loggedStwKn }));
  return createSampleSegments(points, 'course')[0][0].stwKn;
}

test('corrects a log that reads 15% low in both directions', () => {
  expect(getFirstStwKn([NORTH, SOUTH], 5.1)).toBeCloseTo(6);
});

test('retains the difference from SOG that a 1 kn current causes on a round trip', () => {
  const steps = [
    { ...NORTH, durationS: 700, speedKn: 5 },
    { ...SOUTH, durationS: 500, speedKn: 7 },
  ];

  expect(getFirstStwKn(steps, 6)).toBeCloseTo(6);
});

test('does not correct a log on a one-way track, where the difference may be current', () => {
  expect(getFirstStwKn([NORTH], 5.1)).toBe(5.1);
});

test('discards the readings of a fouled log', () => {
  expect(getFirstStwKn([NORTH, SOUTH], 2)).toBeNull();
});
