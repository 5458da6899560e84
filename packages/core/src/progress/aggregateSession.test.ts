import { analyzeTrack } from '@test/support/buildRace';
import {
  buildBeat,
  buildTrack,
  NORTHERLY_WIND,
  START_T,
  type TrackStep,
} from '@test/support/buildTrack';

import { runToCompletion } from '../steps/runToCompletion';
import type { TimeRange } from '../track/types';
import { aggregateSession } from './aggregateSession';

const REACH = { durationS: 600, headingDeg: 90, speedKn: 6 };

function buildWind(twsKn: number | null, elapsedS = 0) {
  return { ...NORTHERLY_WIND[0], twsKn, t: START_T + elapsedS * 1000 };
}

function aggregateSteps(
  steps: TrackStep[],
  windRecords = NORTHERLY_WIND,
  raceRanges: TimeRange[] = [],
) {
  const analysis = analyzeTrack(buildTrack(steps), windRecords);
  const races = raceRanges.map((timeRange) => ({ timeRange }));
  const report = { ...analysis.report, races };
  return runToCompletion(aggregateSession({ ...analysis, report }, null)).aggregates;
}

test.each([
  [0, 0],
  [5.9, 0],
  [6, 1],
  [10, 2],
  [14, 3],
  [18, 4],
  [45, 4],
])('assigns %d kn to band %d', (twsKn, bandIndex) => {
  expect(aggregateSteps([REACH], [buildWind(twsKn)]).bands).toMatchObject([{ bandIndex }]);
});

test('splits a session between the bands that its wind passed through', () => {
  const { bands } = aggregateSteps([REACH, REACH], [buildWind(8), buildWind(12, 600)]);

  expect(bands).toMatchObject([{ bandIndex: 1 }, { bandIndex: 2 }]);
});

test('excludes a band that the wind reached for under five minutes', () => {
  const { bands } = aggregateSteps([REACH, REACH], [buildWind(7), buildWind(10.5, 1000)]);

  expect(bands).toMatchObject([{ bandIndex: 1 }]);
});

test('assigns a session of 40 s to no band', () => {
  expect(aggregateSteps([{ ...REACH, durationS: 40 }]).bands).toEqual([]);
});

test('counts only the races of a session that has them', () => {
  const race = { startT: START_T, endT: START_T + 599_000 };

  const { bands } = aggregateSteps([REACH, { ...REACH, speedKn: 2 }], NORTHERLY_WIND, [race]);

  expect(bands[0].avgSogKn).toBe(6);
});

test('excludes the time for which the boat was stopped', () => {
  expect(aggregateSteps([REACH, { ...REACH, speedKn: 0.3 }]).bands[0].avgSogKn).toBe(6);
});

test.each([10, 20])('gives %d equal tacks the same loss rate', (tackCount) => {
  expect(aggregateSteps(buildBeat(tackCount)).bands[0].lossRatesS).toEqual({
    speed: 0,
    tacks: expect.closeTo(1.5, 1),
  });
});

test('has no band without a wind speed', () => {
  expect(aggregateSteps([REACH], [buildWind(null)])).toMatchObject({
    hasWindSpeed: false,
    bands: [],
  });
});

test('keeps at most 800 cells of a long passage', () => {
  expect(aggregateSteps([{ ...REACH, durationS: 15_000 }]).cells).toHaveLength(800);
});

test('accepts a session without samples', () => {
  expect(aggregateSteps([])).toMatchObject({ bands: [], cells: [] });
});
