import { analyzeTrack, BEAT } from '@test/support/buildRace';
import { buildTrack, ORIGIN, START_T } from '@test/support/buildTrack';

import { calculateDestination } from '../geometry';
import { findOverlap } from './overlap';

function findOverlapWith(options: Parameters<typeof buildTrack>[1]) {
  return findOverlap([
    analyzeTrack(buildTrack(BEAT)).samples,
    analyzeTrack(buildTrack(BEAT, options)).samples,
  ]);
}

test('returns the time that both tracks cover', () => {
  expect(findOverlapWith({ startT: START_T + 100_000 })).toEqual({
    startT: START_T + 100_000,
    endT: START_T + 299_000,
  });
});

test('finds none for the same position at another time', () => {
  expect(findOverlapWith({ startT: START_T + 3_600_000 })).toBeNull();
});

test('finds none for the same time at another position', () => {
  expect(findOverlapWith({ origin: calculateDestination(ORIGIN, 3000, 90) })).toBeNull();
});
