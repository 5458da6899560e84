import { formatPolarCsv } from './polarGrid';
import { parsePolar } from './parse/parsePolar';

const SPARSE_GRID = {
  twsBins: [6, 12],
  twaBins: [42.5, 90],
  targets: [
    [4.25, null],
    [null, 7],
  ],
};

test('writes angles as rows and leaves empty cells blank', () => {
  expect(formatPolarCsv(SPARSE_GRID)).toBe('TWA\\TWS;6;12\r\n42.5;4.25;\r\n90;;7\r\n');
});

test.each([
  ['a sparse grid', SPARSE_GRID],
  ['a single cell', { twsBins: [12], twaBins: [40], targets: [[5.8]] }],
])('exports %s in a form that imports unchanged', (_, grid) => {
  expect(parsePolar(Buffer.from(formatPolarCsv(grid))).grid).toEqual(grid);
});
