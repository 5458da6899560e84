import { buildTrack, START_T } from '@test/support/buildTrack';
import { parseText } from '@test/support/parseTrackText';

import { encodeTrackFile, formatKmlTrack } from '../../../../../dev/trackFiles/encodeTrackFile';
import { DAY_MS, HOUR_MS } from '../../math';
import { parseTrackFile } from '../parseTrackFile';

const STEPS = [{ durationS: 300, headingDeg: 45 }];
const TRACK = buildTrack(STEPS);
const RIVAL_TRACK = buildTrack(STEPS, { origin: { lat: 50.6002, lon: -2.4 } });
/** The declination there is 13° east. */
const SAN_FRANCISCO_TRACK = buildTrack(STEPS, { origin: { lat: 37.8, lon: -122.4 } });

function parseNamedTracks(...tracks) {
  const folders = tracks.map(
    ([name, points]) =>
      `<Folder><name>${name}</name><Placemark><name>Track</name>${formatKmlTrack(points)}</Placemark></Folder>`,
  );
  return parseText(`<kml>${folders.join('')}</kml>`).tracks;
}

function importPoints(points, values = {}) {
  return parseTrackFile(
    encodeTrackFile(
      'csv',
      points.map((point) => ({ ...point, ...values })),
    ),
  );
}

describe('boats', () => {
  test('are separate where tracks are 20 m apart at the same time', () => {
    expect(parseNamedTracks(['A', TRACK], ['B', RIVAL_TRACK])).toMatchObject([
      { name: 'A', boatIndex: 0 },
      { name: 'B', boatIndex: 1 },
    ]);
  });

  test('are one where tracks follow each other', () => {
    const tracks = parseNamedTracks(['Out', TRACK.slice(0, 100)], ['Race', TRACK.slice(100)]);

    expect(tracks).toMatchObject([{ boatIndex: null, points: { length: 300 } }]);
  });

  test('keep their parts together in a fleet', () => {
    const tracks = parseNamedTracks(
      ['A', TRACK.slice(0, 100)],
      ['B', RIVAL_TRACK],
      ['A', TRACK.slice(200)],
    );

    expect(tracks.map(({ points }) => points.length)).toEqual([200, 300]);
  });
});

test.each([
  [4, 1],
  [5, 2],
])('a second track that starts %i hours later gives %i sessions', (hourCount, expectedCount) => {
  const laterTrack = buildTrack(STEPS, { startT: START_T + hourCount * HOUR_MS });

  expect(importPoints([...TRACK, ...laterTrack]).tracks).toHaveLength(expectedCount);
});

test('skips and counts a few fixes with an outlying date', () => {
  const points = TRACK.map((point, index) =>
    index < 8 ? { ...point, t: point.t - 7168 * DAY_MS } : point,
  );

  expect(importPoints(points)).toMatchObject({
    skippedCounts: { strayTime: 8 },
    tracks: [{ points: { length: 292 } }],
  });
});

test.each([
  [50, 'compass'],
  [70, 'course'],
  [null, 'course'],
])('a heading of %s on a course of 45° selects the %s', (headingDeg, expectedSource) => {
  expect(importPoints(TRACK, { headingDeg }).tracks[0].headingSource).toBe(expectedSource);
});

test.each([
  ['magnetic', 32, 13],
  ['true', 45, 0],
])('gives a true wind direction for a log whose course is %s', (_north, cogDeg, expectedTwdDeg) => {
  const { tracks } = importPoints(SAN_FRANCISCO_TRACK, { cogDeg, twdDeg: 0 });

  expect(tracks[0].points[0].twdDeg).toBeCloseTo(expectedTwdDeg, 0);
});

test.each([15, -15])('a logged heel of %i° on a port beat is to starboard', (heelDeg) => {
  expect(importPoints(TRACK, { twdDeg: 0, heelDeg }).tracks[0].points[0].heelDeg).toBe(15);
});

test('lists only the channels that have a value in range', () => {
  const { tracks } = importPoints(TRACK, { accuracyM: null, stwKn: 5, twsKn: 999 });

  expect(tracks[0].channels).toEqual(['sogKn', 'cogDeg', 'stwKn']);
});

test('excludes instruments that read 0 throughout', () => {
  const { tracks } = importPoints(TRACK, { accuracyM: null, stwKn: 0, twdDeg: 0, twsKn: 0 });

  expect(tracks[0].channels).toEqual(['sogKn', 'cogDeg']);
});
