import { buildBeat, buildTrack, START_T } from '@test/support/buildTrack';

import { scoreTrack } from './scoreTrack';
import { summarizeScores } from './summarizeScores';

/** Scores a track whose tacks are at 65 s and 136 s. */
function scoreManoeuvres(manoeuvres) {
  const truth = {
    wind: [{ t: START_T + 30_000, twdDeg: 3 }],
    manoeuvres: manoeuvres.map(([type, elapsedS]) => ({ type, t: START_T + elapsedS * 1000 })),
  };
  return summarizeScores([scoreTrack(buildTrack(buildBeat(2)), truth, 0)]);
}

test.each([
  ['a tack 20 s away', [['tack', 85]], 1],
  ['a tack 21 s away', [['tack', 86]], 0],
  [
    'two tacks near one detection',
    [
      ['tack', 60],
      ['tack', 70],
    ],
    1,
  ],
])('counts the matches for %s', (_description, manoeuvres, expectedCount) => {
  expect(scoreManoeuvres(manoeuvres).matchedTackCount).toBe(expectedCount);
});

test('does not match a gybe to a detected tack', () => {
  expect(scoreManoeuvres([['gybe', 65]]).gybeRecallPct).toBe(0);
});

test('counts an unmatched detection against precision', () => {
  expect(scoreManoeuvres([['tack', 65]])).toMatchObject({ precisionPct: 50, recallPct: 100 });
});

test('compares the wind series and the shift timeline with the true wind', () => {
  const truth = { wind: [{ t: START_T + 30_000, twdDeg: 3 }], manoeuvres: [] };

  const summary = summarizeScores([scoreTrack(buildTrack(buildBeat(3)), truth, 15)]);

  expect(summary).toMatchObject({ medianWindErrorDeg: 3, medianShiftErrorDeg: 3 });
});
