import type { FleetRace } from '@luffline/core';

import { shiftPeriod, suggestPeriod } from './testPeriod';

const RACES = [
  { boats: [{ legs: [{ endT: 80_000 }] }, { legs: [{ endT: 100_000 }] }] },
] as FleetRace[];

test('suggests two minutes from a minute after the last boat has rounded', () => {
  expect(suggestPeriod(RACES, { startT: 0, endT: 600_000 })).toEqual({
    startT: 160_000,
    endT: 280_000,
  });
});

test('suggests a shorter period on a short leg', () => {
  expect(suggestPeriod(RACES, { startT: 0, endT: 150_000 })).toEqual({ startT: 0, endT: 80_000 });
});

test('keeps the duration of a period that is shifted beyond its limits', () => {
  expect(shiftPeriod({ startT: 0, endT: 30 }, 90, { startT: 0, endT: 100 })).toEqual({
    startT: 70,
    endT: 100,
  });
});
