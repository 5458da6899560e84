import { buildCourse, buildTrack } from '@test/support/buildTrack';

import { findLastTackWind } from './findLastTackWind';

test('returns the bisector of the last of several tacks', () => {
  const trackPoints = buildTrack(buildCourse([315, 45, 335]));

  expect(findLastTackWind(trackPoints, null).twdDeg).toBeCloseTo(10, 0);
});

test('skips a later gybe when the wind is roughly known', () => {
  const trackPoints = buildTrack(buildCourse([325, 55, 140, 220]));

  expect(findLastTackWind(trackPoints, 350).twdDeg).toBeCloseTo(10, 0);
});

test('skips a later turn that lost less speed when the wind is unknown', () => {
  const trackPoints = buildTrack([
    ...buildCourse([325, 55]),
    ...buildCourse([140, 220], { turnSpeedKn: 5 }),
  ]);

  expect(findLastTackWind(trackPoints, null).twdDeg).toBeCloseTo(10, 0);
});

test('returns null for a straight course', () => {
  expect(findLastTackWind(buildTrack([{ durationS: 300, headingDeg: 45 }]), 0)).toBeNull();
});

test('does not offer a lone gybe when the wind is unknown', () => {
  const trackPoints = buildTrack(buildCourse([140, 220], { turnSpeedKn: 4.7 }));

  expect(findLastTackWind(trackPoints, null)).toBeNull();
});

test('skips a bear-away that does not pass through the wind', () => {
  const trackPoints = buildTrack(buildCourse([305, 15, 80]));

  expect(findLastTackWind(trackPoints, 0).twdDeg).toBeCloseTo(340, 0);
});

test('offers nothing when the wind is unknown and a gybe was as slow as a tack', () => {
  const trackPoints = buildTrack([...buildCourse([315, 45]), ...buildCourse([140, 220])]);

  expect(findLastTackWind(trackPoints, null)).toBeNull();
});
