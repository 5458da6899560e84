import { readFileSync } from 'node:fs';

import { buildTrack, ORIGIN, START_T } from '@test/support/buildTrack';
import { parseText } from '@test/support/parseTrackText';

import { serializeCsvInChunks } from './serializeCsv';
import { serializeGpx, serializeGpxInChunks } from './serializeGpx';

const TRACK = buildTrack([{ durationS: 3, headingDeg: 45 }]);
const LINE = { pin: ORIGIN, boatEnd: { lat: 50.6, lon: -2.399 }, isDownwindStart: true };
const DETAILS = {
  headingSource: 'compass',
  boat: { name: 'Kestrel', className: 'J/70', hullType: 'keelboat' },
  notes: { result: '3rd', notes: 'Left paid.\n"Flat" water', rigSettings: '+2 turns' },
  windRecords: [{ t: START_T, twdDeg: 225, twsKn: null, source: 'manual' }],
  races: [{ gunT: START_T, finishT: START_T + 2000, sequenceStartT: null, line: LINE }],
  startLines: [{ ...LINE, t: START_T }],
  dismissedRaces: [{ startT: START_T, endT: START_T + 1000 }],
  markCorrections: [{ kind: 'added', t: START_T, positions: [ORIGIN] }],
  periodCorrections: [{ startT: START_T, endT: START_T + 1000, isSailing: false }],
};

describe.each([
  ['GPX', serializeGpxInChunks],
  ['CSV', serializeCsvInChunks],
])('%s', (_format, serializeInChunks) => {
  function roundTripSession(points, details = {}) {
    const text = [...serializeInChunks({ ...details, trackChunks: [points] })].join('');
    return parseText(text).tracks[0];
  }

  test('round-trips every channel', () => {
    const point = {
      t: START_T + 250,
      lat: 50.600001,
      lon: -2.400001,
      sogKn: 5.43,
      cogDeg: 45.5,
      headingDeg: 41.2,
      heelDeg: -14.3,
      pitchDeg: 0,
      accuracyM: 4,
      stwKn: 5.21,
      twdDeg: 359.9,
      twsKn: 11.3,
      segmentIndex: 0,
    };

    const { points } = roundTripSession([point, TRACK[1]]);

    expect(points[0]).toEqual({ ...point, sogKn: expect.closeTo(5.43, 3) });
  });

  test('keeps unknown values null', () => {
    const values = { sogKn: null, cogDeg: null, headingDeg: null, heelDeg: null, twsKn: null };

    expect(roundTripSession([{ ...TRACK[0], ...values }, TRACK[1]]).points[0]).toMatchObject(
      values,
    );
  });

  test.each([1000, 86_400_000])('round-trips a pause of %i ms', (pauseMs) => {
    const lastPoint = { ...TRACK[2], t: TRACK[1].t + pauseMs, segmentIndex: 1 };

    const { points } = roundTripSession([TRACK[0], TRACK[1], lastPoint]);

    expect(points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 0, 1]);
  });

  test('round-trips the details of a session', () => {
    expect(roundTripSession(TRACK, DETAILS)).toMatchObject(DETAILS);
  });

  test.each(['Tom & Jerry </name> "1" &amp;', 'Ærø ⛵ 🏁', '<kml> $GPRMC,'])(
    'round-trips the name %s',
    (name) => {
      expect(roundTripSession(TRACK, { name }).name).toBe(name);
    },
  );
});

test('GPX omits control characters, which XML forbids', () => {
  expect(serializeGpx({ name: 'Race\u0000 1', trackPoints: TRACK })).toContain(
    '<name>Race 1</name>',
  );
});

test('GPX has a waypoint for each mark', () => {
  expect(serializeGpx({ trackPoints: TRACK, waypoints: [{ ...ORIGIN, name: 'Pin' }] })).toContain(
    '<wpt lat="50.6000000" lon="-2.4000000"><name>Pin</name></wpt>',
  );
});

test('CSV has no formula, even for a spreadsheet that splits cells at semicolons', () => {
  const session = { name: '=1+1;@SUM(A1);-2', trackChunks: [TRACK] };

  expect([...serializeCsvInChunks(session)].join('')).not.toMatch(/[=;@]/);
});

test('imports an export of release 1.0.0 whole', () => {
  const text = readFileSync('test/fixtures/gpx/luffline-1.0.0.gpx', 'utf8');

  expect(parseText(text).tracks).toMatchObject([
    {
      name: 'Race & "final"',
      headingSource: 'compass',
      points: [
        { sogKn: expect.closeTo(5.43), cogDeg: 45, headingDeg: 48.5, heelDeg: 12, pitchDeg: -1.5 },
        { heelDeg: null, segmentIndex: 0 },
        { segmentIndex: 1 },
      ],
    },
  ]);
});
