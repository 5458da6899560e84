import fc from 'fast-check';
import { gzipSync, Zip, ZipPassThrough, zipSync } from 'fflate';

import { buildTrack, START_T } from '@test/support/buildTrack';

import { encodeTrackFile, TRACK_FORMATS } from '../../../../dev/trackFiles/encodeTrackFile';
import { CodedError } from '../errors/CodedError';
import { encodeTrackChunk } from '../trackChunk/trackChunk';
import { createTrackFileParser, parseTrackFile, parseTrackFileInSteps } from './parseTrackFile';

const TRACK = buildTrack([{ durationS: 3000, headingDeg: 45 }]);
const SHORT_TRACK = TRACK.slice(0, 40);
const GPX = encodeTrackFile('gpx', SHORT_TRACK);

function matchError(name) {
  return expect.objectContaining({ code: `trackFiles.errors.${name}` });
}

describe.each(TRACK_FORMATS)('%s', (format) => {
  const bytes = encodeTrackFile(format, TRACK);

  test('is recognised and read whole', () => {
    const firstPoint = { t: START_T, lat: expect.closeTo(50.6, 6), lon: expect.closeTo(-2.4, 6) };

    expect(parseTrackFile(bytes)).toMatchObject({
      format,
      damage: null,
      skippedPointCount: 0,
      tracks: [{ points: { length: 3000, 0: firstPoint } }],
    });
  });

  test('gives the same result when it arrives in small chunks', () => {
    const parser = createTrackFileParser(bytes.length);
    for (let offset = 0; offset < bytes.length; offset += 97) {
      Array.from(parser.write(bytes.subarray(offset, offset + 97)));
    }
    const steps = parser.finish();
    let step = steps.next();
    while (!step.done) step = steps.next();

    expect(step.value).toEqual(parseTrackFile(bytes));
  });

  test('keeps the whole records of a file that is truncated', () => {
    const { damage, tracks } = parseTrackFile(bytes.subarray(0, -125));

    expect(damage).toBe('cutOff');
    expect(tracks[0].points.length).toBeGreaterThan(2990);
  });
});

test('yields its progress', () => {
  const fractions = [...parseTrackFileInSteps(encodeTrackFile('vkx', TRACK))];

  expect([...new Set(fractions.map((fraction) => Math.round(fraction * 100)))]).toEqual([
    24, 49, 73, 97, 100,
  ]);
});

test.each([
  ['an empty file', ' \n', 'empty'],
  ['a JSON file', '{\n"name": "a", "b": 1, "c": 2\n}', 'unknownFormat'],
  ['a zip without a track', zipSync({ 'notes.txt': Buffer.from('Left paid') }), 'unknownFormat'],
])('names the cause of the error for %s', (_description, content, name) => {
  expect(() => parseTrackFile(Buffer.from(content))).toThrow(matchError(name));
});

test('rejects an oversized file before reading it', () => {
  expect(() => createTrackFileParser(500_000_001)).toThrow(matchError('tooLarge'));
});

describe('archives', () => {
  test('gzip gives the result of the plain file', () => {
    expect(parseTrackFile(gzipSync(GPX))).toEqual(parseTrackFile(GPX));
  });

  test('a zip gives the tracks of every track file in it', () => {
    const zip = zipSync({
      'race/a.gpx': GPX,
      'photo.jpg': Buffer.of(0xff, 0xd8, 0xff),
      'b.fit.gz': gzipSync(encodeTrackFile('fit', SHORT_TRACK)),
    });

    expect(parseTrackFile(zip).tracks).toMatchObject([
      { entryName: 'a.gpx' },
      { entryName: 'b.fit.gz' },
    ]);
  });

  test('a zip that states its sizes after its entries can hold a KMZ', () => {
    const chunks = [];
    const zip = new Zip((_error, chunk) => chunks.push(chunk));
    const entry = new ZipPassThrough('race.kmz');
    zip.add(entry);
    entry.push(zipSync({ 'doc.kml': encodeTrackFile('kml', TRACK) }), true);
    zip.end();

    expect(parseTrackFile(Buffer.concat(chunks))).toMatchObject({
      damage: null,
      tracks: [{ points: { length: 3000 } }],
    });
  });

  test('an encrypted zip is rejected as unsupported', () => {
    const zip = zipSync({ 'a.gpx': GPX });
    const flagsOffset = 6;
    zip[flagsOffset] |= 1;

    expect(() => parseTrackFile(zip)).toThrow(matchError('unsupportedZip'));
  });

  test('a zip reports an entry that has no track', () => {
    const zip = zipSync({ 'marks.gpx': Buffer.from('<gpx></gpx>'), 'a.gpx': GPX });

    expect(parseTrackFile(zip).failedEntries).toEqual([
      { entryName: 'marks.gpx', code: 'trackFiles.errors.noTrack' },
    ]);
  });

  describe.each([
    ['gzip', gzipSync],
    ['zip', (bytes) => zipSync({ 'log.txt': bytes })],
  ])('%s', (_name, compressBytes) => {
    test('is reported as truncated when it ends early', () => {
      const archive = compressBytes(encodeTrackFile('nmea', TRACK));

      expect(parseTrackFile(archive.subarray(0, -1000)).damage).toBe('cutOff');
    });

    test('is rejected when it expands far more than a track does', () => {
      const archive = compressBytes(Buffer.concat([GPX, Buffer.alloc(10_000_000, ' ')]));

      expect(() => parseTrackFile(archive)).toThrow(matchError('expandsTooFar'));
    });
  });
});

/** Whether `bytes` give a coded error, or tracks that can be stored. */
function isHandled(bytes) {
  try {
    return parseTrackFile(bytes).tracks.every(({ points }) => {
      const chunk = encodeTrackChunk(points);
      const values = Object.values(chunk).flat();
      return (
        points.length >= 2 &&
        chunk.t.every((intervalMs) => intervalMs > 0) &&
        values.every((value) => value === null || Number.isSafeInteger(value))
      );
    });
  } catch (error) {
    if (error instanceof CodedError) return true;
    throw error;
  }
}

test.each([
  ...TRACK_FORMATS.map((format) => [format, encodeTrackFile(format, SHORT_TRACK)]),
  ['gzip', gzipSync(GPX, { mtime: 0 })],
  ['zip', zipSync({ 'a.gpx': GPX, 'b.gpx': GPX }, { mtime: START_T })],
])('corrupted %s gives valid tracks or a coded error', (_name, bytes) => {
  const editArbitrary = fc.record({
    offset: fc.nat(bytes.length),
    removedCount: fc.oneof(fc.nat(8), fc.nat(bytes.length)),
    insertedBytes: fc.uint8Array({ maxLength: 8 }),
  });
  const applyEdit = (input, { offset, removedCount, insertedBytes }) =>
    Buffer.concat([
      input.subarray(0, offset),
      insertedBytes,
      input.subarray(offset + removedCount),
    ]);

  fc.assert(
    fc.property(fc.array(editArbitrary, { minLength: 1, maxLength: 4 }), (edits) => {
      expect(isHandled(edits.reduce(applyEdit, bytes))).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
