import {
  findNearestByTime,
  findWindows,
  sliceByTime,
  splitAtRanges,
  splitByDuration,
} from './timeSeries';

const ITEMS = [{ t: 0 }, { t: 1000 }, { t: 2000 }, { t: 9000 }];

test('slices a time range with both of its ends', () => {
  expect(sliceByTime(ITEMS, { startT: 1000, endT: 2000 })).toEqual([{ t: 1000 }, { t: 2000 }]);
});

test.each([
  [-5000, 0],
  [5000, 2000],
  [6000, 9000],
  [20_000, 9000],
])('finds the item nearest to %d ms at %d ms', (t, expectedT) => {
  expect(findNearestByTime(ITEMS, t)).toEqual({ t: expectedT });
});

test('finds no nearest item in an empty series', () => {
  expect(findNearestByTime([], 0)).toBeNull();
});

test('splits by duration without empty runs', () => {
  expect(splitByDuration(ITEMS, 2)).toEqual([
    [{ t: 0 }, { t: 1000 }],
    [{ t: 2000 }],
    [{ t: 9000 }],
  ]);
});

test('splits at both ends of a range', () => {
  const items = [{ t: 0 }, { t: 1000 }, { t: 2000 }, { t: 3000 }];

  const runs = splitAtRanges(items, [{ startT: 1000, endT: 2000 }]);

  expect(runs).toEqual([[{ t: 0 }], [{ t: 1000 }, { t: 2000 }], [{ t: 3000 }]]);
});

test('centres a window on each item', () => {
  const items = [{ t: 0 }, { t: 1000 }, { t: 2000 }, { t: 9000 }];

  expect(findWindows(items, 2)).toEqual({
    firstIndices: Int32Array.of(0, 0, 1, 3),
    lastIndices: Int32Array.of(1, 2, 2, 3),
  });
});
