import { buildTrack, START_T } from '@test/support/buildTrack';
import { parsePoints, parseText } from '@test/support/parseTrackText';

const FIRST_POINT = { t: START_T, lat: expect.closeTo(50.6, 6), lon: expect.closeTo(-2.4, 6) };
const BEAT = buildTrack([
  { durationS: 150, headingDeg: 55 },
  { durationS: 150, headingDeg: 325 },
]);

/** Returns `BEAT`, in a wind from 10°, with the columns `labels` after its time and position. */
function buildCsv(labels, formatCells) {
  const rows = BEAT.map((point) => `${point.t},${point.lat},${point.lon},${formatCells(point)}`);
  return [`time,lat,lon,${labels}`, ...rows].join('\n');
}

function parseFirstRow(labels, cells, answers) {
  const secondRow = `${START_T + 9000};50.6;-2.4`;
  return parsePoints(`${labels}\n${cells}\n${secondRow}\n`, answers)[0];
}

function matchQuestion(question) {
  return expect.objectContaining({ question: expect.objectContaining(question) });
}

test.each([
  '2026-06-13T12:00:00.000+0100',
  '2026/06/13 11:00:00',
  '13/06/2026 11:00:00',
  '6/13/26 11:00:00 AM',
  '13.06.2026 13:00:00 +02:00',
  '13.6.2026 11.00.00',
  '13-Jun-2026 11:00:00',
  '20260613T110000Z',
  '1781348400',
  '46186.458333333',
  '134258220000000000',
])('reads the time %s', (time) => {
  expect(parseFirstRow('time;lat;lon', `${time};50.6;-2.4`).t).toBe(START_T);
});

test.each([
  '50,6;-2,4',
  '50.6;2.4-',
  '50.6 N;2.4 W',
  "N50° 36.0';W002° 24.0'",
  '50 36 00 N;2 24 00 W',
  '5036.0N;00224.0W',
])('reads the position %s', (position) => {
  expect(parseFirstRow('time;lat;lon', `${START_T};${position}`)).toMatchObject(FIRST_POINT);
});

test('reads a date and hemispheres from columns of their own', () => {
  const point = parseFirstRow(
    'Time;Latitude;Longitude;N/S;E/W;Date',
    '11:00:00;50.6;2.4;N;W;2026-06-13',
  );

  expect(point).toMatchObject(FIRST_POINT);
});

test.each([
  ['sog_kts', '6', { sogKn: 6 }],
  ['Speed (km/h)', '18.52', { sogKn: expect.closeTo(10) }],
  ['True Wind Speed [m/s]', '5', { twsKn: expect.closeTo(9.72) }],
  ['Course;COG', '40;45', { cogDeg: 45 }],
  ['hdg_mag', '100', { headingDeg: expect.closeTo(100.5, 0) }],
  ['HDT - Heading True;SOG - Speed over Ground', '40;6', { headingDeg: 40, sogKn: 6 }],
  ['cog;twd', '-35;-1', { cogDeg: 325, twdDeg: null }],
  ['roll;Trim', '-20;', { heelDeg: -20, pitchDeg: null }],
])('reads the columns %s', (labels, cells, expectedValues) => {
  expect(parseFirstRow(`time;lat;lon;${labels}`, `${START_T};50.6;-2.4;${cells}`)).toMatchObject(
    expectedValues,
  );
});

test.each([
  ['a title', (text) => `Evening race, June\n\n${text}`],
  ['tabs and Windows line ends', (text) => text.replaceAll(',', '\t').replaceAll('\n', '\r\n')],
  ['quoted cells', (text) => text.replace(/[^,\n]+/g, '"$&"')],
  ['empty rows', (text) => text.replaceAll('\n', '\n,,,\n')],
  ['a repeated header', (text) => `${text}\ntime,lat,lon,sog\n`],
])('gives the same result with %s', (_description, changeText) => {
  const text = buildCsv('sog', () => 6);

  expect(parseText(changeText(text))).toEqual(parseText(text));
});

test('applies the UTC offset in the label of the time column', () => {
  const text = 'Time (UTC+2),lat,lon\n2026-06-13 13:00:00,50.6,-2.4\n2026-06-13 13:00:01,50.6,-2.4';

  expect(parsePoints(text)[0].t).toBe(START_T);
});

test('converts unlabelled angles that are in radians', () => {
  const text = buildCsv('cog,twd', ({ cogDeg }) => `${(cogDeg * Math.PI) / 180},0.1745`);

  expect(parsePoints(text)[0].twdDeg).toBeCloseTo(10);
});

test('reads points that each have a name as one unnamed track', () => {
  expect(parseText(buildCsv('name,speed', ({ t }) => `P${t},3.087`)).tracks).toMatchObject([
    { name: null, points: { 0: { sogKn: expect.closeTo(6) } } },
  ]);
});

test.each([
  ['runs out', (elapsedS) => 60 - elapsedS, [START_T + 60_000]],
  [
    'changes less often than the rows',
    (elapsedS) => 60 - elapsedS + (elapsedS % 2),
    [START_T + 60_000],
  ],
  ['is cancelled', (elapsedS) => (elapsedS < 20 ? 60 - elapsedS : 0), []],
])('finds the guns of a countdown that %s', (_description, getRemainingS, expectedGunTs) => {
  const text = buildCsv('Time to Gun', ({ t }) => getRemainingS((t - START_T) / 1000));

  expect(parseText(text).tracks[0].races.map(({ gunT }) => gunT)).toEqual(expectedGunTs);
});

test('reads a row of units under the labels', () => {
  const text = buildCsv('tws', () => 5).replace('\n', '\nUTC,deg,deg,m/s\n');

  expect(parsePoints(text)[0].twsKn).toBeCloseTo(9.72);
});

test('takes the unit of an unlabelled speed from the positions', () => {
  expect(parsePoints(buildCsv('speed', () => 11.112))[0].sogKn).toBeCloseTo(6);
});

test('keeps a SOG in knots that is 15% above the positions', () => {
  expect(parsePoints(buildCsv('sog', () => 6.9))[0].sogKn).toBe(6.9);
});

test('gives a track for each value of a boat column', () => {
  const rows = BEAT.flatMap(({ t, lat, lon }) => [
    `${t},${lat},${lon},A`,
    `${t},${lat + 0.001},${lon},B`,
  ]);

  expect(parseText(['time,lat,lon,boat', ...rows].join('\n')).tracks).toMatchObject([
    { name: 'A' },
    { name: 'B' },
  ]);
});

test.each([
  ['twa', '-45', '45', 10],
  ['twa', '45', '-45', 10],
  ['twa,tack', '45,Port', '45,Starboard', 10],
  ['twa', '45', '45', null],
])(
  'for %s of %s on port and %s on starboard, the wind is from %s',
  (labels, port, starboard, twdDeg) => {
    const text = buildCsv(
      `cog,${labels}`,
      ({ cogDeg }) => `${cogDeg},${cogDeg === 55 ? port : starboard}`,
    );

    expect(parsePoints(text)[0].twdDeg).toBe(twdDeg);
  },
);

test('rejects times from which a spreadsheet has removed the seconds', () => {
  const rows = BEAT.map(
    ({ t, lat, lon }) => `${new Date(t).toISOString().slice(0, 16)},${lat},${lon}`,
  );

  expect(() => parseText(['time,lat,lon', ...rows].join('\n'))).toThrow(
    expect.objectContaining({ code: 'trackFiles.errors.noSeconds' }),
  );
});

describe.each([
  ['date', 'time;lat;lon', '11:00:00;50.6;-2.4', '2026-06-13', { t: START_T }],
  ['timeColumn', 'when;lat;lon', `${START_T};50.6;-2.4`, 'when', { t: START_T }],
  ['latColumn', 'time;y;lon', `${START_T};50.600;-2.400`, 'y', { lat: 50.6 }],
  [
    'speedUnit',
    'time;lat;lon;Wind speed',
    `${START_T};50.6;-2.4;5`,
    'mps',
    { twsKn: expect.closeTo(9.72) },
  ],
])('an ambiguous %s', (kind, labels, cells, answer, expectedValues) => {
  test('gives a question', () => {
    expect(() => parseFirstRow(labels, cells)).toThrow(matchQuestion({ kind }));
  });

  test('is resolved by the answer', () => {
    expect(parseFirstRow(labels, cells, { [kind]: answer })).toMatchObject(expectedValues);
  });
});

describe('the date 01/02/2026', () => {
  const text = 'time,lat,lon\n01/02/2026 00:00:00,50.6,-2.4\n01/02/2026 00:00:01,50.6,-2.4';

  test('gives a question', () => {
    expect(() => parseText(text)).toThrow(
      matchQuestion({ kind: 'dateOrder', example: '01/02/2026' }),
    );
  });

  test('is in February when the day is first', () => {
    expect(parsePoints(text, { dateOrder: 'dayFirst' })[0].t).toBe(Date.UTC(2026, 1, 1));
  });
});

describe('Expedition', () => {
  test('excludes the other boats that it tracks', () => {
    const text =
      'Boat,Utc,Lat,Lon,Bsp\n0,46186.5,50.6,-2.4\n235012345,46186.5,50.7,-2.4\n0,46186.50002,50.6,-2.4';

    expect(parseText(text)).toMatchObject({ skippedPointCount: 0, tracks: [{ name: null }] });
  });

  test('is not assumed for a table of sail numbers', () => {
    const rows = BEAT.flatMap(({ t, lat, lon }) => [
      `7,${t},${lat},${lon}`,
      `12,${t},${lat + 0.001},${lon}`,
    ]);

    expect(parseText(['Boat,UTC,Lat,Lon', ...rows].join('\n')).tracks).toMatchObject([
      { name: '7' },
      { name: '12' },
    ]);
  });

  test('keeps the value of a channel pair for five seconds', () => {
    const text = [
      '!Boat,Utc,TWD,Lat,Lon',
      '!boat,0,6,48,49',
      '0,46186.50000,6,225',
      '0,46186.50001,48,50.6,49,-2.4',
      '0,46186.50010,48,50.6,49,-2.4',
    ].join('\n');

    expect(parsePoints(text)).toMatchObject([{ twdDeg: 225 }, { twdDeg: null }]);
  });

  test.each(['!v12.5.1', '!v12.9.2\n!log=v3'])('reads channel pairs after %j', (versionLines) => {
    const text = [
      '!Boat,Utc,BSP,TWD,Lat,Lon',
      '!boat,0,1,6,48,49',
      versionLines,
      '0,134258220000000000,6,225,48,50.6,49,-2.4',
      '0,134258220010000000,1,5.5,48,50.6,49,-2.4',
    ].join('\n');

    expect(parsePoints(text)).toMatchObject([
      { ...FIRST_POINT, twdDeg: 225, stwKn: null },
      { twdDeg: 225, stwKn: 5.5 },
    ]);
  });

  test('reads rows of version 12 that have no boat number', () => {
    const text = '!Boat,Utc,Lat,Lon\n134258220000000000,50.6,-2.4\n134258220010000000,50.6,-2.4';

    expect(parsePoints(text)[0]).toMatchObject(FIRST_POINT);
  });

  test('gives a race with its line where the countdown reaches zero', () => {
    const text = buildCsv('Boat,Port lat,Port lon,Stbd lat,Stbd lon,TmToGun', ({ t }) => {
      const remainingDays = (START_T + 60_000 - t) / 86_400_000;
      return `0,50.6,-2.401,50.6,-2.399,${remainingDays > 0 ? remainingDays : ''}`;
    });

    expect(parseText(text.replace('time', 'Utc')).tracks[0].races).toMatchObject([
      { gunT: START_T + 60_000, line: { pin: { lon: -2.401 }, boatEnd: { lon: -2.399 } } },
    ]);
  });
});
