import { createTrackPoint } from '../track/channels';
import { decodeTrackChunk, encodeTrackChunk } from './trackChunk';

const TRACK_POINT = {
  t: 1_800_000_000_000,
  lat: 50.761234,
  lon: -1.298765,
  sogKn: 5.43,
  cogDeg: 359.9,
  headingDeg: 2.5,
  heelDeg: -14.2,
  pitchDeg: 1.1,
  accuracyM: 4,
  stwKn: 5.21,
  twdDeg: 312.4,
  twsKn: 11.3,
  segmentIndex: 0,
};

test('decodes the points that were encoded', () => {
  const trackPoints = [TRACK_POINT, { ...TRACK_POINT, t: 1_800_000_001_000, lat: 50.761261 }];

  expect(decodeTrackChunk(encodeTrackChunk(trackPoints))).toEqual(trackPoints);
});

test.each([null, NaN])('decodes %p between known values as null', (unknownValue) => {
  const trackPoints = [5.43, unknownValue, 5.5].map((sogKn) => ({ ...TRACK_POINT, sogKn }));

  const decodedPoints = decodeTrackChunk(encodeTrackChunk(trackPoints));

  expect(decodedPoints.map(({ sogKn }) => sogKn)).toEqual([5.43, null, 5.5]);
});

test('encodes speed as differences in hundredths of a knot', () => {
  const trackPoints = [5.431, 5.5, 5.4].map((sogKn) => ({ ...TRACK_POINT, sogKn }));

  expect(encodeTrackChunk(trackPoints).sogKn).toEqual([543, 7, -10]);
});

test('writes every column that release 1.0.0 requires', () => {
  expect(encodeTrackChunk([createTrackPoint(1000, 50, 0)])).toEqual({
    t: [1000],
    lat: [50_000_000],
    lon: [0],
    segmentIndex: [0],
    sogKn: [null],
    cogDeg: [null],
    headingDeg: [null],
    heelDeg: [null],
    pitchDeg: [null],
    accuracyM: [null],
  });
});

test('writes no column for a later channel without values', () => {
  expect(encodeTrackChunk([{ ...TRACK_POINT, twsKn: null }])).not.toHaveProperty('twsKn');
});

test('decodes an absent column as null', () => {
  const chunk = { t: [1000], lat: [50_000_000], lon: [0], segmentIndex: [0] };

  expect(decodeTrackChunk(chunk)).toMatchObject([{ lat: 50, sogKn: null, twdDeg: null }]);
});

test('ignores a column that a later release added', () => {
  const chunk = { ...encodeTrackChunk([TRACK_POINT]), rudderDeg: [30] };

  expect(decodeTrackChunk(chunk)).toEqual([TRACK_POINT]);
});
