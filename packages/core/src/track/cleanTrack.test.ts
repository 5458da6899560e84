import { buildTrack } from '@test/support/buildTrack';

import { calculateDestination } from '../geometry';
import { runToCompletion } from '../steps/runToCompletion';
import { cleanTrackInSteps } from './cleanTrack';

const cleanTrack = (trackPoints) => runToCompletion(cleanTrackInSteps(trackPoints));

const TRACK = buildTrack([{ durationS: 100, headingDeg: 0 }]);

function displacePoints(startIndex, count, distanceM) {
  return TRACK.map((point, index) =>
    index >= startIndex && index < startIndex + count
      ? { ...point, ...calculateDestination(point, distanceM, 90) }
      : point,
  );
}

function countSegmentPoints(trackPoints) {
  return cleanTrack(trackPoints).map((segment) => segment.length);
}

test('sorts points by time', () => {
  expect(cleanTrack(TRACK.toReversed())).toEqual([TRACK]);
});

test('keeps the first point of each second', () => {
  const trackPoints = TRACK.flatMap((point) => [point, { ...point, t: point.t + 500 }]);

  expect(cleanTrack(trackPoints)).toEqual([TRACK]);
});

test.each([
  { intervalS: 30, expectedCounts: [71] },
  { intervalS: 31, expectedCounts: [20, 50] },
])(
  'gives segments of $expectedCounts points for $intervalS s without a fix',
  ({ intervalS, expectedCounts }) => {
    expect(countSegmentPoints(TRACK.toSpliced(20, intervalS - 1))).toEqual(expectedCounts);
  },
);

test('starts a segment after a pause', () => {
  const trackPoints = TRACK.map((point, index) => ({ ...point, segmentIndex: index < 40 ? 0 : 1 }));

  expect(countSegmentPoints(trackPoints)).toEqual([40, 60]);
});

test.each([
  { startIndex: 50, count: 1, distanceM: 25 },
  { startIndex: 50, count: 3, distanceM: 500 },
  { startIndex: 0, count: 1, distanceM: 50_000 },
  { startIndex: 99, count: 1, distanceM: 500 },
])(
  'drops a $distanceM m spike of $count points at index $startIndex',
  ({ startIndex, count, distanceM }) => {
    expect(cleanTrack(displacePoints(startIndex, count, distanceM))).toEqual([
      TRACK.toSpliced(startIndex, count),
    ]);
  },
);

test('starts a segment where the position jumps and stays', () => {
  expect(countSegmentPoints(displacePoints(40, 60, 500))).toEqual([40, 60]);
});

test('keeps a foiler that accelerates to 35 kn', () => {
  const trackPoints = buildTrack([
    { durationS: 50, headingDeg: 0, speedKn: 5 },
    { durationS: 50, headingDeg: 0, speedKn: 35 },
  ]);

  expect(countSegmentPoints(trackPoints)).toEqual([100]);
});

test('interpolates the positions of a logger that repeats each fix for 5 s', () => {
  const trackPoints = TRACK.map(({ t }, index) => ({ ...TRACK[index - (index % 5)], t }));

  const [segment] = cleanTrack(trackPoints);

  expect(segment[52].lat).toBeCloseTo(TRACK[52].lat, 7);
});

test('keeps the repeated position of a boat that stops for a minute', () => {
  const trackPoints = buildTrack([
    { durationS: 60, headingDeg: 0, speedKn: 0 },
    { durationS: 10, headingDeg: 0 },
  ]);

  expect(cleanTrack(trackPoints)).toEqual([trackPoints]);
});

test('finds no gap in a track whose fixes are 10 to 50 s apart', () => {
  expect(countSegmentPoints([0, 10, 60, 99].map((index) => TRACK[index]))).toEqual([4]);
});

test('drops a 45 m spike among fixes that are 5 s apart', () => {
  const trackPoints = displacePoints(50, 1, 45).filter((_, index) => index % 5 === 0);

  expect(countSegmentPoints(trackPoints)).toEqual([19]);
});
