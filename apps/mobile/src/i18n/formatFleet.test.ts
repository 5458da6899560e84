import type { FleetRace } from '@luffline/core';

import { createI18n } from './createI18n';
import { describeMarksLed, formatRank } from './formatFleet';

/** Tern has whichever of ranks 1 and 2 Kestrel does not have at each mark. */
function buildRace(kestrelRanks: number[]) {
  return {
    marks: kestrelRanks,
    boats: [
      { sessionId: 'a', legs: kestrelRanks.map((rank) => ({ rank })) },
      { sessionId: 'b', legs: kestrelRanks.map((rank) => ({ rank: 3 - rank })) },
    ],
  } as unknown as FleetRace;
}

test.each([
  [[1], 'Kestrel led at the mark'],
  [[1, 2, 2], 'Tern led at 2 of 3 marks'],
  [[1, 1, 1, 2, 2, 2], 'Kestrel and Tern each led at 3 of 6 marks'],
])('describes ranks %j as "%s"', async (ranks, expected) => {
  const { t } = await createI18n();

  expect(describeMarksLed(buildRace(ranks), { a: 'Kestrel', b: 'Tern' }, t)).toBe(expected);
});

test('formats ranks as ordinals', () => {
  const texts = [1, 2, 3, 4, 11, 12, 13, 21, 22, 111].map(formatRank);

  expect(texts.join(' ')).toBe('1st 2nd 3rd 4th 11th 12th 13th 21st 22nd 111th');
});
