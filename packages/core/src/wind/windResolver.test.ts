import type { WindRecord } from './types';
import { createWindResolver } from './windResolver';

const FIRST: WindRecord = { t: 1000, twdDeg: 350, twsKn: 8, source: 'manual' };
const LAST: WindRecord = { t: 5000, twdDeg: 30, twsKn: 12, source: 'observed' };
const MODELLED: WindRecord = { t: 2000, twdDeg: 180, twsKn: 20, source: 'marine' };

test('has no wind without records', () => {
  expect(createWindResolver([])(0)).toBeNull();
});

test('interpolates between records in any order', () => {
  expect(createWindResolver([LAST, FIRST])(2000)).toEqual({
    twdDeg: 0,
    twsKn: 9,
    source: 'manual',
  });
});

test.each([
  [0, 350],
  [9000, 30],
])('holds the nearest direction at %d ms, outside the records', (t, expectedDeg) => {
  expect(createWindResolver([FIRST, LAST])(t).twdDeg).toBe(expectedDeg);
});

test('ignores the model when the sailor has a record', () => {
  expect(createWindResolver([FIRST, MODELLED])(2000)).toMatchObject({ twdDeg: 350, twsKn: 8 });
});

test('takes speed from the model when the sailor gave only a direction', () => {
  const resolveWind = createWindResolver([{ ...FIRST, twsKn: null }, MODELLED]);

  expect(resolveWind(2000)).toMatchObject({ twdDeg: 350, twsKn: 20 });
});

test('interpolates speed across a record that has none', () => {
  const resolveWind = createWindResolver([FIRST, { ...LAST, t: 3000, twsKn: null }, LAST]);

  expect(resolveWind(3000).twsKn).toBe(10);
});
