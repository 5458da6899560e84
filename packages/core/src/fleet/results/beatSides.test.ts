import { compareSides } from './beatSides';

/** `durationsS` is ordered from the leftmost boat to the rightmost. */
function compareDurations(durationsS, spacingM = 100) {
  return compareSides(
    durationsS.map((durationS, index) => ({
      sessionId: `boat-${index}`,
      lateralOffsetM: index * spacingM,
      durationS,
      sailedM: 1800,
    })),
  );
}

test.each([
  ['left', [600, 610, 640, 620, 650, 690, 670, 700]],
  ['right', [700, 670, 690, 650, 620, 640, 610, 600]],
])('favours the %s when the durations fall towards it', (expectedSide, durationsS) => {
  expect(compareDurations(durationsS)).toMatchObject({
    favouredSide: expectedSide,
    advantageS: 80,
  });
});

test.each([
  ['fast and slow boats are on both sides', [600, 700, 610, 690, 620, 670, 605, 680]],
  ['there are only four boats', [600, 630, 660, 690]],
  ['the difference is under 2%', [600, 601, 602, 603, 604, 605]],
])('favours no side when %s', (_description, durationsS) => {
  expect(compareDurations(durationsS).favouredSide).toBeNull();
});

test('returns null for boats that did not separate', () => {
  expect(compareDurations([600, 620, 640, 660, 680, 700], 10)).toBeNull();
});
