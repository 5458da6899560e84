import { analyzeTrack, insertGap, TWO_LAPS } from '@test/support/buildRace';
import { buildBeat, buildTrack, ORIGIN, START_T } from '@test/support/buildTrack';

import { calculateDistanceM } from '../geometry';
import {
  createReplay,
  createReplayFrame,
  findNextManoeuvreT,
  findPreviousManoeuvreT,
  skipGap,
} from './replay';

const getTime = (elapsedS: number) => START_T + elapsedS * 1000;
const { samples, report } = analyzeTrack(insertGap(buildTrack(TWO_LAPS), 70, 130));
const replay = createReplay([samples], report.manoeuvres)!;

describe('frame', () => {
  test('interpolates the position between two fixes', () => {
    const [boat] = createReplayFrame(replay, getTime(0.5)).boats;

    expect(calculateDistanceM(ORIGIN, boat!)).toBeCloseTo(1.54);
  });

  test.each([
    ['before the track', -1],
    ['in a gap', 100],
    ['after the track', 2000],
  ])('has no boat %s', (_, elapsedS) => {
    expect(createReplayFrame(replay, getTime(elapsedS)).boats).toEqual([null]);
  });

  test('has the wind', () => {
    expect(createReplayFrame(replay, getTime(10)).wind).toEqual({ twdDeg: 0, twsKn: 10 });
  });
});

describe('gaps', () => {
  test('skips to the end of a gap', () => {
    expect(skipGap([samples], getTime(71))).toBe(getTime(130));
  });

  test('does not skip a gap while another boat is sailing', () => {
    const otherSamples = analyzeTrack(buildTrack(TWO_LAPS)).samples;

    expect(skipGap([samples, otherSamples], getTime(71))).toBe(getTime(71));
  });
});

describe('manoeuvre jumps', () => {
  const { manoeuvres } = analyzeTrack(buildTrack(buildBeat(2))).report;
  const [firstJumpT, secondJumpT] = manoeuvres.map(({ t }) => t - 10_000);

  test('seeks to 10 s before the next manoeuvre', () => {
    expect(findNextManoeuvreT(manoeuvres, START_T)).toBe(firstJumpT);
  });

  test('moves on when it is repeated', () => {
    expect(findNextManoeuvreT(manoeuvres, firstJumpT)).toBe(secondJumpT);
  });

  test('finds nothing after the last manoeuvre', () => {
    expect(findNextManoeuvreT(manoeuvres, secondJumpT)).toBeNull();
  });

  test('returns to the previous manoeuvre', () => {
    expect(findPreviousManoeuvreT(manoeuvres, secondJumpT)).toBe(firstJumpT);
  });
});

test('a track of one sample has no replay', () => {
  expect(createReplay([samples.slice(0, 1)], [])).toBeNull();
});
