import { buildTrack } from '@test/support/buildTrack';

import { simplifyTrack } from './simplifyTrack';

const TRACK = buildTrack([
  { durationS: 130, headingDeg: 0 },
  { durationS: 470, headingDeg: 90 },
]);

test('returns the requested number of distinct vertices', () => {
  expect(new Set(simplifyTrack(TRACK, 599)).size).toBe(599);
});

test('keeps both ends and the course change', () => {
  expect(simplifyTrack(TRACK, 3)).toEqual([TRACK[0], TRACK[130], TRACK[599]]);
});

test('keeps every point of a short track', () => {
  expect(simplifyTrack(TRACK, 2000)).toEqual(TRACK);
});
