import { calculateHandleOffsetY } from './handleOffset';

const SIZE = { width: 80, height: 44 };

test('moves two handles at one point in opposite directions', () => {
  expect([-1, 1].map((sign) => calculateHandleOffsetY({ x: 0, y: 0 }, SIZE, sign))).toEqual([
    -22, 22,
  ]);
});

test('moves the lower of two overlapping handles down by half the overlap', () => {
  expect(calculateHandleOffsetY({ x: 30, y: 10 }, SIZE, -1)).toBe(17);
});

test.each([
  { x: 80, y: 0 },
  { x: 0, y: -60 },
])('does not move a handle at a separation of %j', (separation) => {
  expect(calculateHandleOffsetY(separation, SIZE, 1)).toBe(0);
});
