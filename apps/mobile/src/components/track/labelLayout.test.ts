import { calculateHandleOffsetY, layOutLabels } from './labelLayout';

const ANCHOR = { x: 100, y: 100, width: 50 };

test('positions a label to the right of its boat', () => {
  expect(layOutLabels([ANCHOR], 300)).toMatchObject([{ x: 113, y: 91 }]);
});

test('positions a label to the left of a boat at the right edge', () => {
  expect(layOutLabels([ANCHOR], 150)).toMatchObject([{ x: 37, y: 91 }]);
});

test('moves the lower of two overlapping labels down', () => {
  expect(layOutLabels([{ ...ANCHOR, y: 105 }, ANCHOR], 300)).toMatchObject([{ y: 110 }, { y: 91 }]);
});

test('does not move labels that are side by side', () => {
  expect(layOutLabels([ANCHOR, { ...ANCHOR, x: 160 }], 300)).toMatchObject([{ y: 91 }, { y: 91 }]);
});

const HANDLE_SIZE = { width: 80, height: 44 };

test('moves two handles at one point in opposite directions', () => {
  expect([-1, 1].map((sign) => calculateHandleOffsetY({ x: 0, y: 0 }, HANDLE_SIZE, sign))).toEqual([
    -22, 22,
  ]);
});

test('moves the lower of two overlapping handles down by half the overlap', () => {
  expect(calculateHandleOffsetY({ x: 30, y: 10 }, HANDLE_SIZE, -1)).toBe(17);
});

test.each([
  { x: 80, y: 0 },
  { x: 0, y: -60 },
])('does not move a handle at a separation of %j', (separation) => {
  expect(calculateHandleOffsetY(separation, HANDLE_SIZE, 1)).toBe(0);
});
