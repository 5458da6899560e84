import { findOverlappingRace, moveRaceBoundary, suggestRaceRange } from './raceEditing';

const buildRange = (startS: number, endS: number) => ({ startT: startS * 1000, endT: endS * 1000 });
const TRACK_RANGE = buildRange(0, 1000);

describe('suggestRaceRange', () => {
  const buildRace = (startS: number, endS: number) =>
    ({ number: 1, finishSource: 'sailor', timeRange: buildRange(startS, endS) }) as const;

  test('suggests the whole track for the first race', () => {
    expect(suggestRaceRange([], TRACK_RANGE)).toEqual(buildRange(0, 1000));
  });

  test('suggests the longest interval between races', () => {
    const races = [buildRace(100, 200), buildRace(700, 900)];

    expect(suggestRaceRange(races, TRACK_RANGE)).toEqual(buildRange(200, 700));
  });
});

test.each([
  ['startT', 250, [250, 600]],
  ['startT', -50, [0, 600]],
  ['startT', 700, [700, 710]],
  ['startT', 2000, [990, 1000]],
  ['endT', 2000, [300, 1000]],
  ['endT', 100, [90, 100]],
] as const)('moving %s of [300, 600] s to %i s gives %j s', (boundary, targetS, [startS, endS]) => {
  const range = moveRaceBoundary(buildRange(300, 600), boundary, targetS * 1000, TRACK_RANGE);

  expect(range).toEqual(buildRange(startS, endS));
});

test.each([
  [100_000, 400_000, true],
  [100_000, 300_000, false],
  [600_000, 700_000, false],
  [400_000, null, true],
  [100_000, null, false],
])('whether a race from %i ms to %s overlaps [300, 600] s is %s', (gunT, finishT, expected) => {
  const race = { gunT, finishT, sequenceStartT: null };

  expect(findOverlappingRace(buildRange(300, 600), [race]) === race).toBe(expected);
});
