import { rankManoeuvres } from './rankManoeuvres';

const TACK = { type: 'tack', speedKeptPct: 70, grade: 'C', context: 'racing' };

test('ranks the manoeuvre that kept most speed first', () => {
  const fasterTack = { ...TACK, speedKeptPct: 85 };

  expect(rankManoeuvres([TACK, fasterTack], 'tack')).toEqual([fasterTack, TACK]);
});

test.each([
  ['is of the other type', { type: 'gybe' }],
  ['is one of a quick pair', { context: 'quickPair' }],
  ['has no grade', { grade: null }],
])('excludes a manoeuvre that %s', (_description, overrides) => {
  expect(rankManoeuvres([{ ...TACK, ...overrides }], 'tack')).toEqual([]);
});
