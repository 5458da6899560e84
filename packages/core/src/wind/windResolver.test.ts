import type { WindRecord } from './types';
import { createWindResolver } from './windResolver';

const FIRST: WindRecord = { t: 1000, twdDeg: 350, twsKn: 8, source: 'manual' };
const LAST: WindRecord = { t: 5000, twdDeg: 30, twsKn: 12, source: 'observed' };
const MODELLED: WindRecord = { t: 2000, twdDeg: 180, twsKn: 20, source: 'marine' };

test('has no wind without records', () => {
  expect(createWindResolver([])(0)).toBeNull();
});

test.each([
  [0, 350],
  [4999, 350],
  [5000, 30],
  [9000, 30],
])('at %d ms gives the %d° of the record in effect', (t, expectedDeg) => {
  expect(createWindResolver([LAST, FIRST])(t).twdDeg).toBe(expectedDeg);
});

test('ignores a model record that follows a record of the sailor', () => {
  expect(createWindResolver([FIRST, MODELLED])(2000)).toMatchObject({ twdDeg: 350, twsKn: 8 });
});

test('keeps a fetched wind until the time of a later mark', () => {
  expect(createWindResolver([MODELLED, LAST])(4999)).toEqual({
    twdDeg: 180,
    twsKn: 20,
    source: 'marine',
  });
});

test('takes speed from the model when the sailor gave only a direction', () => {
  const resolveWind = createWindResolver([{ ...FIRST, twsKn: null }, MODELLED]);

  expect(resolveWind(2000)).toMatchObject({ twdDeg: 350, twsKn: 20 });
});

test('keeps the previous speed through a record that has none', () => {
  const resolveWind = createWindResolver([FIRST, { ...LAST, t: 3000, twsKn: null }, LAST]);

  expect(resolveWind(3000).twsKn).toBe(8);
});
