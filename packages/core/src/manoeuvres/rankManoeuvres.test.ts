import { rankManoeuvres } from './rankManoeuvres';

const TACK = { type: 'tack', speedKeptPct: 70, distanceLostM: 8, overlapsPrevious: false };

test('puts the manoeuvre that kept most speed first', () => {
  const fasterTack = { ...TACK, speedKeptPct: 85 };

  expect(rankManoeuvres([TACK, fasterTack], 'tack')).toEqual([fasterTack, TACK]);
});

test.each([
  ['is of the other type', { type: 'gybe' }],
  ['overlaps the previous one', { overlapsPrevious: true }],
  ['changes the point of sail', { distanceLostM: null }],
])('excludes a manoeuvre that %s', (_description, overrides) => {
  expect(rankManoeuvres([{ ...TACK, ...overrides }], 'tack')).toEqual([]);
});
