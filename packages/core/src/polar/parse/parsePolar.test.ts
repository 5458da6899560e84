import { parsePolar } from './parsePolar';

const GRID = {
  twsBins: [6, 12],
  twaBins: [45, 90, 150],
  targets: [
    [4.1, 6],
    [5.2, 7.3],
    [3.9, 6.4],
  ],
};

function parseLines(...lines) {
  return parsePolar(Buffer.from(lines.join('\n')));
}

function matchError(name, parameters = {}) {
  return expect.objectContaining({
    code: `polars.errors.${name}`,
    parameters: expect.objectContaining(parameters),
  });
}

describe('grids', () => {
  test.each([
    ['commas', 'TWA,6,12\n45,4.1,6\n90,5.2,7.3\n150,3.9,6.4'],
    ['commas and spaces', 'TWA, 6, 12\n45, 4.1, 6\n90, 5.2, 7.3\n150, 3.9, 6.4'],
    ['semicolons and decimal commas', 'twa/tws;6;12\r45;4,1;6\r90;5,2;7,3\r150;3,9;6,4'],
    ['quoted decimal commas', 'TWA,6,12\n45,"4,1",6\n90,"5,2","7,3"\n150,"3,9","6,4"'],
    ['spaces and decimal commas', 'TWA 6 12\n 45  4,1 6\n 90  5,2 7,3\n150  3,9 6,4'],
    ['vertical bars', '|TWA|6|12|\n|--|--|--|\n|45|4.1|6|\n|90|5.2|7.3|\n|150|3.9|6.4|'],
    ['mixed tabs and spaces', 'TWA\t6\t12 \n45 4.1 6\n90\t5.2 7.3\n150\t\t3.9\t6.4'],
    ['an empty corner', '\t6\t12\t\n45\t4.1\t6\t\n90\t5.2\t7.3\t\n150\t3.9\t6.4\t\n\t\t\t'],
    ['no corner', '6 12\n45 4.1 6\n90 5.2 7.3\n150 3.9 6.4'],
    ['a zero in the corner', '0;6;12\n45;4.1;6\n90;5.2;7.3\n150;3.9;6.4'],
    ['units', 'TWA;6 kt;TWS 12 kn\n45°;4.1;6\n90°;5.2;7.3\n150 deg;3.9;6.4'],
    ['units in other languages', 'TWA;6 nœuds;12 Knoten\n45 Grad;4,1;6\n90;5,2;7,3\n150;3,9;6,4'],
    ['punctuated units', 'TWA,6 (kn),12 kts.\n45,4.1,6\n90,5.2,7.3\n150,3.9,6.4'],
    ['commas padded with semicolons', 'TWA,6,12;;\n45,4.1,6;;\n90,5.2,7.3;;\n150,3.9,6.4;;'],
    ['semicolons padded with commas', 'TWA;6;12,,\n45;4.1;6,,\n90;5.2;7.3,,\n150;3.9;6.4,,'],
    ['each line in quotes', '"TWA,6,12"\n"45,4.1,6"\n"90,5.2,7.3"\n"150,3.9,6.4"'],
    ['a comment mark before its header', '# TWA 6 12\n45 4.1 6\n90 5.2 7.3\n150 3.9 6.4'],
    [
      'a title that names an axis',
      'TWS 6 to 20\nTWA;6;12;20\n45;4.1;6;0\n90;5.2;7.3;0\n150;3.9;6.4;0',
    ],
    ['merged labels before the angles', ';TWA;6;12\nJib;45;4.1;6\n;90;5.2;7.3\nKite;150;3.9;6.4'],
    ['empty columns', ';TWA;6;;12;20\n;45;4.1;;6;\n;90;5.2;;7.3;\n;150;3.9;;6.4;'],
    ['a column of notes', 'TWA;6;12;Sail\n45;4.1;6;Jib\n90;5.2;7.3;\n150;3.9;6.4;A2'],
    ['a short row of zeros', 'TWA;6;12\n0;0\n45;4.1;6\n90;5.2;7.3\n150;3.9;6.4'],
    ['unsorted axes', 'TWA;12;6\n150;6.4;3.9\n45;6;4.1\n90;7.3;5.2'],
    [
      'angles as columns, whatever the corner says',
      'TWA\\TWS;45;90;150\n6;4.1;5.2;3.9\n12;6;7.3;6.4',
    ],
    [
      'a mirrored row for the other tack',
      'TWA;6;12\n45;4.1;6\n90;5.2;7.3\n150;3.9;6.4\n210;3.9;6.4',
    ],
  ])('reads a grid with %s', (_, text) => {
    expect(parseLines(text).grid).toEqual(GRID);
  });

  test.each([
    ['utf16le', '\uFEFFTWA\t6\r\n90°\t5.2'],
    ['utf8', '\uFEFFTWA\t6\r\n90°\t5.2'],
    ['latin1', 'TWA\u00A06\r\n90°\u00A05.2'],
  ])('reads a file in %s', (encoding, text) => {
    expect(parsePolar(Buffer.from(text, encoding)).grid.twaBins).toEqual([90]);
  });

  test.each(['', '0', '-', 'N/A'])('reads "%s" as an empty cell', (cell) => {
    const { grid } = parseLines('TWA;6;12', `45;${cell};6`, '90;5.2;7.3');

    expect(grid.targets[0]).toEqual([null, 6]);
  });

  test('omits a comment above the table from the skipped lines', () => {
    const { skippedLines } = parseLines('!Expedition polar', '6 45 4.1 90 5.2', '12 42 6 90 7.3');

    expect(skippedLines).toEqual([]);
  });

  test('lists the title, comments and unknown rows as skipped', () => {
    const { skippedLines } = parseLines(
      'Sloop 24',
      '',
      'TWA;6;12',
      '# 45;4;6',
      '90;5;7',
      'Heel;8;19',
    );

    expect(skippedLines).toEqual([
      { lineNumber: 1, text: 'Sloop 24' },
      { lineNumber: 4, text: '# 45;4;6' },
      { lineNumber: 6, text: 'Heel;8;19' },
    ]);
  });
});

describe('ORC beat and run rows', () => {
  test('converts VMG to boat speed at the stated angle', () => {
    const { grid } = parseLines(
      'Wind Velocity 6 kt 12 kt',
      'Beat Angles 45° 40°',
      'Beat VMG 3.00 4.50',
      '90° 5.2 7.3',
      'Run VMG 3.50 6.00',
      'Gybe Angles 140° 180°',
    );

    expect(grid).toEqual({
      twsBins: [6, 12],
      twaBins: [40, 45, 90, 140, 180],
      targets: [
        [null, 5.87],
        [4.24, null],
        [5.2, 7.3],
        [4.57, null],
        [null, 6],
      ],
    });
  });

  test('prefers a stated speed to one derived at the same angle', () => {
    const { grid } = parseLines('TWS;6;12', '150;3.9;6.4', 'Run angle;150;150', 'Run VMG;3.4;5.5');

    expect(grid.targets).toEqual([[3.9, 6.4]]);
  });

  test('skips a VMG row that has no angles', () => {
    const { skippedLines } = parseLines('TWS;6;12', 'Beat VMG;3;4.5', '90;5.2;7.3');

    expect(skippedLines).toEqual([{ lineNumber: 2, text: 'Beat VMG;3;4.5' }]);
  });
});

describe('pairs', () => {
  test.each([
    ['angle then speed', '!Polar\n6 0 0 45 4.1 90 5.2 150 3.9\n12 0 0 45 6 90 7.3 150 6.4'],
    ['one pair of column names', 'TWS TWA BSP\n6 45 4.1 90 5.2 150 3.9\n12 45 6 90 7.3 150 6.4'],
    ['speed then angle', 'TWS,V1,A1\n6,4.1,45,5.2,90,3.9,150\n12,6,45,7.3,90,6.4,150'],
    [
      'numbered column names',
      ';Twa0;Bsp0;Twa1;Bsp1\n6;45;4.1;90;5.2;150;3.9\n12;45;6;90;7.3;150;6.4',
    ],
  ])('reads rows with %s', (_, text) => {
    expect(parseLines(text).grid).toEqual(GRID);
  });

  test('keeps the first of two speeds that differ only by rounding', () => {
    expect(parseLines('20 180 8.82 180 8.81').grid.targets).toEqual([[8.82]]);
  });

  test('keeps the angles of each wind speed apart', () => {
    const { grid } = parseLines('6 44 4.1 90 5.2', '12 39 6 90 7.3');

    expect(grid.targets).toEqual([
      [null, 6],
      [4.1, null],
      [5.2, 7.3],
    ]);
  });
});

describe('one point a row', () => {
  test.each([
    ['ORC column names', 'TWS,TWA,BTV,VMG\n6,90,5.2,0\n12,90,7.3,0'],
    [
      'other names and order',
      'Boat speed (kn);Sail;TWA [°];Wind speed\n5,2;Jib;90;6\n7,3;Jib;90;12',
    ],
    ['units between spaces', 'TWS [kn] TWA [deg] BSP [kn]\n6 90 5.2\n12 90 7.3'],
    ['a named target', 'TWA,TWS,Target boat speed\n90,6,5.2\n90,12,7.3'],
    ['numbers in sail names', 'Sail,TWS,TWA,BSP\nJib #1,6,90,5.2\nJ2 105%,12,90,7.3'],
    ['no header', '6,90,5.2\n12,90,7.3'],
  ])('reads rows with %s', (_, text) => {
    expect(parseLines(text).grid).toEqual({
      twsBins: [6, 12],
      twaBins: [90],
      targets: [[5.2, 7.3]],
    });
  });
});

describe('rejections', () => {
  test.each([
    ['a mistyped number', 'TWA;6;12\n90;5.z;7.3', 'notANumber', 2],
    ['a short row', 'TWA 6 12\n45 4.1 6\n90 7.3', 'valueCount', 3],
    ['unquoted decimal commas between commas', 'TWA,6,12\n90,5,2,7,3', 'valueCount', 2],
    ['a short row with a trailing separator', 'TWA;6;12;\n45;4.1;6;\n90;7.3;', 'valueCount', 3],
    ['a mistyped wind speed', 'TWA;6;8;1O\n90;5;6;7', 'notANumber', 1],
    ['a certificate without its wind speeds', 'Beat VMG 3 4.5\n90 5.2 7.3', 'missingHeader', 1],
    ['a grid without a header', '45;4.1;6\n90;5.2;7.3', 'missingHeader', 1],
    ['unnamed columns of points', '6,70,5,2,9\n6,80,5,1,8\n6,90,5,0,7', 'missingHeader', 1],
    ['axes that could be either way round', ';10;20\n30;4;5\n40;5;6', 'ambiguousAxes', 1],
    ['a second table', 'TWA;6;12\n90;5;7\nTWA;16;20\n150;8;9', 'secondTable', 3],
    ['two speeds for one cell', 'TWA;6;12\n90;5;7\n90;5;8', 'conflictingTargets', 3],
    ['time allowances', 'TWA;6;12\n90;692.3;493.1', 'speedRange', 2],
    ['a negative speed', 'TWA;6;12\n90;-5;7', 'speedRange', 2],
    ['an angle over 180° without a mirror', 'TWA;6;12\n90;5;7\n250;4;6', 'twaRange', 3],
    ['a negative wind speed', 'TWS,TWA,BSP\n-6,90,5', 'twsRange', 2],
    ['a point without its angle', 'TWS,TWA,BSP\n6,,5', 'missingWind', 2],
    ['an angle without its speed', '6 45 4.1 90 5.2\n12 45 6 90', 'incompletePair', 2],
    ['metres per second', 'TWA\\TWS (m/s);3;6\n90;2.6;3.7', 'notKnots', 1],
    ['metres per second in column names', 'tws_mps,twa,bsp_mps\n3,90,2.6', 'notKnots', 1],
    ['Beaufort forces', 'TWA\\Bft;2;4\n90;5;7', 'notKnots', 1],
    ['points in apparent wind', 'AWS,AWA,BSP\n6,90,5', 'unsupportedColumn', 1],
    ['pairs of angle and VMG', 'TWS,Beat,VMG,Run,VMG\n6,44,3.2,140,3.5', 'unsupportedColumn', 1],
    ['row numbers before the angles', ',TWA,6,8,12\n0,90,5,6,7\n1,150,4,5,6', 'valueCount', 2],
    ['a mistyped angle', 'TWA;6;12\n9O;5;7\n150;4;6', 'notANumber', 2],
    ['apparent wind', 'AWA\\AWS;6;12\n90;5;7', 'apparentWind', 1],
  ])('rejects %s and names the line', (_, text, errorName, lineNumber) => {
    expect(() => parseLines(text)).toThrow(matchError(errorName, { lineNumber }));
  });

  test.each([
    ['an empty file', '', 'noTargets'],
    ['prose', 'Race 3 starts at 11', 'noTargets'],
    ['a grid of zeros', 'TWA;6;12\n90;0;0', 'noTargets'],
    ['a binary file', 'PK\x03\x04\0\0', 'notText'],
    ['a file over 1 MB', ' '.repeat(1024 * 1024 + 1), 'tooLarge'],
  ])('rejects %s', (_, text, errorName) => {
    expect(() => parseLines(text)).toThrow(matchError(errorName));
  });

  test('rejects an instrument log, which has too many wind speeds', () => {
    const lines = Array.from({ length: 102 }, (_, index) => `${5 + index / 10},90,6`);

    expect(() => parseLines('TWS,TWA,BSP', ...lines)).toThrow(matchError('tooManyBins'));
  });
});
