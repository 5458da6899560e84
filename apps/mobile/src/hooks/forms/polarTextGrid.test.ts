import { addBin, changeBin, getAdjacentCell, removeBin } from './polarTextGrid';

const GRID = {
  twsBins: [6, 12],
  twaBins: [45, 90],
  cells: [
    ['4', '6'],
    ['5', '7'],
  ],
};

test('inserts a blank column in order of wind speed', () => {
  expect(addBin(GRID, 'twsBins', 8).cells[0]).toEqual(['4', '', '6']);
});

test('removes a row with its cells', () => {
  expect(removeBin(GRID, 'twaBins', 45)).toMatchObject({ twaBins: [90], cells: [['5', '7']] });
});

test('moves the cells of a row whose new angle passes another row', () => {
  const grid = changeBin(GRID, 'twaBins', 45, 135);

  expect(grid).toMatchObject({
    twaBins: [90, 135],
    cells: [
      ['5', '7'],
      ['4', '6'],
    ],
  });
});

test('continues from the end of a row to the start of the next', () => {
  expect(getAdjacentCell(GRID, { twaIndex: 0, twsIndex: 1 }, 1)).toEqual({
    twaIndex: 1,
    twsIndex: 0,
  });
});

test('wraps from the first cell back to the last', () => {
  expect(getAdjacentCell(GRID, { twaIndex: 0, twsIndex: 0 }, -1)).toEqual({
    twaIndex: 1,
    twsIndex: 1,
  });
});
