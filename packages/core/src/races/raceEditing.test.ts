import { analyzeTrack, TWO_LAPS } from '@test/support/buildRace';
import { buildTrack, START_T } from '@test/support/buildTrack';

import { calculateBearingDeg } from '../geometry';
import { doRangesOverlap } from '../track/timeRanges';
import {
  findDroppedT,
  findLongestFreeRange,
  listPassTimes,
  moveRangeBoundary,
  suggestStartLine,
} from './raceEditing';

const buildRange = (startS: number, endS: number) => ({ startT: startS * 1000, endT: endS * 1000 });
const TRACK_RANGE = buildRange(0, 1000);

describe('findLongestFreeRange', () => {
  test('returns the whole track when nothing occupies it', () => {
    expect(findLongestFreeRange(TRACK_RANGE, [])).toEqual(buildRange(0, 1000));
  });

  test('returns the longest interval between occupied ranges', () => {
    const range = findLongestFreeRange(TRACK_RANGE, [buildRange(700, 900), buildRange(100, 200)]);

    expect(range).toEqual({ startT: 200_001, endT: 699_999 });
  });
});

test.each([
  ['startT', 250, [250, 600]],
  ['startT', -50, [0, 600]],
  ['startT', 700, [590, 600]],
  ['endT', 2000, [300, 1000]],
  ['endT', 100, [300, 310]],
] as const)('moving %s of [300, 600] s to %i s gives %j s', (boundary, targetS, [startS, endS]) => {
  const range = moveRangeBoundary(buildRange(300, 600), boundary, targetS * 1000, TRACK_RANGE);

  expect(range).toEqual(buildRange(startS, endS));
});

test.each([
  [100, 400, true],
  [100, 900, true],
  [100, 300, false],
  [600, 700, false],
])('whether [%i, %i] s overlaps [300, 600] s is %s', (startS, endS, expected) => {
  expect(doRangesOverlap(buildRange(startS, endS), buildRange(300, 600))).toBe(expected);
});

test('lists one pass of a position for each lap, nearest first', () => {
  const track = buildTrack(TWO_LAPS);

  expect(
    listPassTimes(track, { position: track[660], radiusM: 50 }).map((t) => (t - START_T) / 1000),
  ).toEqual([660, 152]);
});

test('a dragged point stays on its lap when another lap passes nearer', () => {
  const track = buildTrack(TWO_LAPS);

  const droppedT = findDroppedT(track, { position: track[660], radiusM: 50 }, START_T + 100_000);

  expect(droppedT).toBe(START_T + 152_000);
});

test.each([
  [45, 90, false],
  [170, 270, true],
])(
  'a start on %i° in a northerly gets a line on %i°',
  (headingDeg, expectedBearingDeg, isDownwindStart) => {
    const { samples } = analyzeTrack(buildTrack([{ durationS: 200, headingDeg }]));

    const line = suggestStartLine(samples, START_T + 30_000);

    expect(calculateBearingDeg(line.pin, line.boatEnd)).toBeCloseTo(expectedBearingDeg, 0);
    expect(line.isDownwindStart).toBe(isDownwindStart);
  },
);
