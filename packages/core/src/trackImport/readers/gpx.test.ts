import { readFileSync } from 'node:fs';

import { buildTrack, START_T } from '@test/support/buildTrack';
import { parsePoints, parseText } from '@test/support/parseTrackText';

import { parseTrackFile } from '../parseTrackFile';

function buildPoint(elapsedS, content = '', position = 'lat="50.6" lon="-2.4"') {
  return `<trkpt ${position}><time>${new Date(START_T + elapsedS * 1000).toISOString()}</time>${content}</trkpt>`;
}

function buildPoints(startS, count) {
  return Array.from({ length: count }, (_, index) => buildPoint(startS + index)).join('');
}

function buildGpx(...segments) {
  return `<gpx><trk>${segments.map((points) => `<trkseg>${points}</trkseg>`).join('')}</trk></gpx>`;
}

/** Returns five minutes due east at 6 kn, with `content` in every point. */
function buildEastboundGpx(content) {
  return buildGpx(
    buildTrack([{ durationS: 300, headingDeg: 90 }])
      .map(({ lat, lon }, index) => buildPoint(index, content, `lat="${lat}" lon="${lon}"`))
      .join(''),
  );
}

function parseElapsedTimesS(text) {
  return parsePoints(text).map(({ t }) => (t - START_T) / 1000);
}

function parseSegmentIndices(text) {
  return parsePoints(text).map(({ segmentIndex }) => segmentIndex);
}

test.each(['logger-1.0.gpx', 'watch-1.1.gpx'])('reads %s', (fileName) => {
  expect(parseTrackFile(readFileSync(`test/fixtures/gpx/${fileName}`)).tracks[0]).toMatchObject({
    name: 'Evening race',
    points: [
      { t: START_T, lat: 50.6, lon: -2.4, sogKn: expect.closeTo(5.83), cogDeg: 45 },
      { t: START_T + 1000 },
      { t: START_T + 2000 },
    ],
  });
});

test('reads the speed that Navionics writes', () => {
  const text = buildEastboundGpx('<extensions><navionics_speed>3</navionics_speed></extensions>');

  expect(parsePoints(text)[0].sogKn).toBeCloseTo(5.83);
});

test('ignores the name of another format in a comment', () => {
  expect(parseText(`<!-- From <kml> -->${buildGpx(buildPoints(0, 2))}`).format).toBe('gpx');
});

test('reads UTF-16', () => {
  const bytes = Buffer.from(`\uFEFF${buildGpx(buildPoints(0, 2))}`, 'utf16le');

  expect(parseTrackFile(bytes).tracks[0].points).toHaveLength(2);
});

test('reads a position with decimal commas', () => {
  const text = buildGpx(buildPoint(0, '', 'lat="50,6" lon="-2,4"') + buildPoint(1));

  expect(parsePoints(text)[0]).toMatchObject({ t: START_T, lat: 50.6, lon: -2.4 });
});

test('keeps the position 0, 0 in a track that passes through it', () => {
  const points = buildPoint(0, '', 'lat="0" lon="0"') + buildPoint(1, '', 'lat="0.00002" lon="0"');

  expect(parseElapsedTimesS(buildGpx(points))).toEqual([0, 1]);
});

test.each(['<style width="2"/>', '<desc><![CDATA[<script>]]></desc>'])('ignores %s', (content) => {
  expect(parseElapsedTimesS(buildGpx(buildPoint(0, content) + buildPoint(1)))).toEqual([0, 1]);
});

describe('times', () => {
  test.each([
    ['2026-06-13T13:00:00+02:00', 0],
    ['2026-06-13T07:30:00-0330', 0],
    ['2026-06-13T11:00:00', 0],
    ['2026-06-13 11:00:00Z', 0],
    ['2026-06-13T13:00+02:00', 0],
    ['2026-06-13T11:00:00.5Z', 0.5],
    ['2026-06-13T11:00:00.1234567Z', 0.123],
  ])('reads %s', (time, expectedS) => {
    const text = buildGpx(
      `<trkpt lat="50.6" lon="-2.4"><time>${time}</time></trkpt>${buildPoint(9)}`,
    );

    expect(parseElapsedTimesS(text)).toEqual([expectedS, 9]);
  });

  test('sorts unordered points', () => {
    expect(parseElapsedTimesS(buildGpx(buildPoint(2) + buildPoints(0, 2)))).toEqual([0, 1, 2]);
  });

  test('reduces 10 Hz to 1 Hz without counting points as skipped', () => {
    const points = Array.from({ length: 20 }, (_, index) => buildPoint(index / 10));

    expect(parseText(buildGpx(points.join('')))).toMatchObject({
      tracks: [{ points: [{ t: START_T }, { t: START_T + 1000 }] }],
      skippedPointCount: 0,
    });
  });
});

test.each([
  ['no time', '<trkpt lat="50.6" lon="-2.4"/>'],
  ['an ambiguous date', '<trkpt lat="50.6" lon="-2.4"><time>01/02/2026 11:00</time></trkpt>'],
  ['a repeated time', buildPoint(1)],
  ['a latitude out of range', buildPoint(5, '', 'lat="91" lon="0"')],
  ['the placeholder position 0, 0', buildPoint(5, '', 'lat="0.0" lon="0.0"')],
  ['an empty longitude', buildPoint(5, '', 'lat="50.6" lon=""')],
])('skips and counts a point with %s', (_description, point) => {
  expect(parseText(buildGpx(buildPoints(0, 2) + point))).toMatchObject({
    tracks: [{ points: [{ t: START_T }, { t: START_T + 1000 }] }],
    skippedPointCount: 1,
  });
});

describe('speed and course', () => {
  test.each([
    ['absent', ''],
    ['-1', '<speed>-1</speed><course>-1</course>'],
    ['0 on a moving boat', '<speed>0</speed><course>0</course>'],
  ])('are null when they are %s', (_description, content) => {
    expect(parsePoints(buildEastboundGpx(content))[0]).toMatchObject({
      sogKn: null,
      cogDeg: null,
    });
  });

  test.each([
    ['a dropout', '<speed>0</speed><course>0</course>'],
    ['a spike', '<speed>28</speed><course>200</course>'],
  ])('are null at %s among valid values', (_description, content) => {
    const validContent = '<speed>3.1</speed><course>90</course>';
    const text = buildEastboundGpx(validContent).replace(validContent, content);

    expect(parsePoints(text).slice(0, 2)).toMatchObject([
      { sogKn: null, cogDeg: null },
      { sogKn: expect.closeTo(6.03), cogDeg: 90 },
    ]);
  });

  test('are checked separately, so a speed in knots does not discard the course', () => {
    const text = buildEastboundGpx('<nmea:speed>6</nmea:speed><nmea:course>90</nmea:course>');

    expect(parsePoints(text)[0]).toMatchObject({ sogKn: null, cogDeg: 90 });
  });
});

describe('segments', () => {
  test('are numbered in order of time across tracks', () => {
    const text = `<gpx><trk><trkseg>${buildPoints(20, 2)}</trkseg></trk><trk><trkseg>${buildPoints(0, 2)}</trkseg></trk></gpx>`;

    expect(parseSegmentIndices(text)).toEqual([0, 0, 1, 1]);
  });

  test('are merged when they hold the same boat at the same time', () => {
    expect(parseElapsedTimesS(buildGpx(buildPoints(0, 3), buildPoints(0, 3)))).toEqual([0, 1, 2]);
  });

  test('are joined when there is no pause between them', () => {
    expect(parseSegmentIndices(buildGpx(buildPoints(0, 2), buildPoints(2, 2)))).toEqual([
      0, 0, 0, 0,
    ]);
  });
});

describe('a file of many steps', () => {
  const text = buildGpx(buildPoints(0, 1000), buildPoints(1010, 1000));

  test('keeps every point in its segment', () => {
    expect(parseSegmentIndices(text)).toEqual([...Array(1000).fill(0), ...Array(1000).fill(1)]);
  });

  test('ignores points in a comment that spans steps', () => {
    expect(
      parseElapsedTimesS(buildGpx(`<!-- ${buildPoints(0, 1000)} -->${buildPoints(1000, 2)}`)),
    ).toEqual([1000, 1001]);
  });
});

test.each([
  ['a file that is truncated', buildGpx(buildPoints(0, 4)).slice(0, -40), 'cutOff'],
  ['an unclosed comment', buildGpx(`${buildPoints(0, 3)}<!--${buildPoints(3, 3)}`), 'corrupt'],
  ['an unclosed element', buildGpx(buildPoint(0, '<ele>') + buildPoints(1, 2)), 'corrupt'],
])('keeps the whole points and reports the damage for %s', (_description, text, damage) => {
  expect(parseText(text)).toMatchObject({ damage, tracks: [{ points: { length: 3 } }] });
});

test('reads a name in a CDATA section', () => {
  const text = buildGpx(buildPoints(0, 2)).replace(
    '<trk>',
    '<trk><name><![CDATA[A <&> B]]></name>',
  );

  expect(parseText(text).tracks[0].name).toBe('A <&> B');
});

test.each([
  ['mismatched tags', '<gpx><trk><name></trk></gpx>', 'damaged'],
  ['excessive nesting', `<gpx>${'<a>'.repeat(100_000)}</gpx>`, 'damaged'],
  ['only waypoints', '<gpx><wpt lat="50.6" lon="-2.4"/></gpx>', 'noTrack'],
  ['a single point', buildGpx(buildPoint(0)), 'noTrack'],
  ['a track without times', buildGpx('<trkpt lat="50.6" lon="-2.4"/>'.repeat(3)), 'noTimes'],
  ['a fix every ten minutes', buildGpx(buildPoint(0) + buildPoint(600)), 'tooSparse'],
  ['a track without positions', buildGpx(buildPoint(0, '', '')), 'noPositions'],
])('names the cause of the error for %s', (_description, text, code) => {
  expect(() => parseText(text)).toThrow(
    expect.objectContaining({ code: `trackFiles.errors.${code}` }),
  );
});
