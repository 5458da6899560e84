import type { SessionAnalysis } from '../analysis/types';
import { PACE_RATIO_SCALE } from '../debrief/losses/speedIntervals';
import { POLAR_INPUT_SCALES } from '../polar/pctPolar';
import { mapInSteps, type Steps } from '../steps/runToCompletion';
import { decodeScaledValues, encodeColumn, type DeltaColumn } from '../track/deltaColumns';
import type { Sample } from '../track/sample';
import { findIndexAtOrAfter, splitRuns } from '../track/timeSeries';
import { findBandIndex } from './windBands';

/** The tables and fields of `PolarInputs`, with the integer steps per unit of each field. */
export const TABLE_SCALES = {
  samples: { ...POLAR_INPUT_SCALES, durationS: 1000 },
  bandRuns: { groupIndex: 1, firstIndex: 1, sampleCount: 1 },
  cellRuns: { groupIndex: 1, firstIndex: 1, sampleCount: 1 },
  intervals: {
    groupIndex: 1,
    firstIndex: 1,
    sampleCount: 1,
    startT: 1,
    durationS: 1000,
    paceRatio: PACE_RATIO_SCALE,
    stalledFlag: 1,
  },
  legs: { bandIndex: 1, raceNumber: 1, durationS: 1000 },
};

type TableName = keyof typeof TABLE_SCALES;
type Columns<Field extends string, NullableField extends string = never> = Record<Field, number[]> &
  Record<NullableField, (number | null)[]>;

/** A run is a sequence of consecutive `samples` that belong to one group. */
type RunField = 'groupIndex' | 'firstIndex' | 'sampleCount';
export type RunColumns = Columns<RunField>;

/**
 * All that is needed to apply any polar to a session's Progress. Each table is a set of columns
 * of equal length, which hold integers at the scales of `TABLE_SCALES`.
 */
export interface PolarInputs {
  /** Every sample in which the boat was sailing. */
  samples: Columns<'durationS', keyof typeof POLAR_INPUT_SCALES>;
  /** Each group is an entry of `SessionAggregates.bands`. */
  bandRuns: RunColumns;
  /** Each group is an entry of `SessionAggregates.cells`. */
  cellRuns: RunColumns;
  /** The debrief's speed intervals. Each group is a row of `legs`. */
  intervals: Columns<RunField | 'startT' | 'durationS' | 'paceRatio' | 'stalledFlag'>;
  legs: Columns<'durationS', 'bandIndex' | 'raceNumber'>;
}

/** `PolarInputs` in its stored form. Each key is `table.field`. */
export type EncodedPolarInputs = Record<string, DeltaColumn>;

/** A sample's duration reaches back to the sample before it. */
function isGapBetween(previous: Sample, next: Sample): boolean {
  return next.t - previous.t > Math.round(next.durationS * 1000);
}

function* createRows(
  { report, samples, speedIntervalsByLeg }: SessionAnalysis,
  samplesByBand: Sample[][],
  samplesByCell: Sample[][],
): Steps<{ [Name in TableName]: Record<keyof PolarInputs[Name], number | null>[] }> {
  const sailingSamples = samples.filter(({ isSailing }) => isSailing);
  const createRun = (runSamples: Sample[], groupIndex: number): Record<RunField, number> => ({
    groupIndex,
    firstIndex: findIndexAtOrAfter(sailingSamples, runSamples[0].t),
    sampleCount: runSamples.length,
  });
  const listRuns = ([groupIndex, groupSamples]: [number, Sample[]]): Record<RunField, number>[] =>
    splitRuns(groupSamples, isGapBetween).map((runSamples) => createRun(runSamples, groupIndex));

  const sampleRows = sailingSamples.map(({ sogKn, stwKn, twsKn, twaDeg, durationS }) => ({
    speedKn: sogKn === null ? null : (stwKn ?? sogKn),
    twsKn,
    twaDeg,
    durationS,
  }));
  yield;
  return {
    samples: sampleRows,
    bandRuns: (yield* mapInSteps(samplesByBand.entries(), listRuns)).flat(),
    cellRuns: (yield* mapInSteps(samplesByCell.entries(), listRuns)).flat(),
    intervals: speedIntervalsByLeg.flatMap((intervals, legIndex) =>
      intervals.map(({ samples: runSamples, startT, durationS, paceRatio, isStalled }) => ({
        startT,
        durationS,
        paceRatio,
        stalledFlag: isStalled ? 1 : 0,
        ...createRun(runSamples, legIndex),
      })),
    ),
    legs: report.legs.map((leg) => ({ ...leg, bandIndex: findBandIndex(leg.avgTwsKn) })),
  };
}

export function* encodePolarInputs(
  analysis: SessionAnalysis,
  samplesByBand: Sample[][],
  samplesByCell: Sample[][],
): Steps<EncodedPolarInputs> {
  const rowsByTable: Record<string, Record<string, number | null>[]> = yield* createRows(
    analysis,
    samplesByBand,
    samplesByCell,
  );
  const encodedInputs: EncodedPolarInputs = {};
  for (const [tableName, scales] of Object.entries(TABLE_SCALES)) {
    for (const [field, scale] of Object.entries(scales)) {
      yield;
      encodedInputs[`${tableName}.${field}`] = encodeColumn(rowsByTable[tableName], field, scale);
    }
  }
  return encodedInputs;
}

export function decodePolarInputs(encodedInputs: EncodedPolarInputs): PolarInputs {
  const tables = Object.entries(TABLE_SCALES).map(([tableName, scales]) => {
    const columns = Object.keys(scales).map((field) => [
      field,
      decodeScaledValues(encodedInputs[`${tableName}.${field}`]),
    ]);
    return [tableName, Object.fromEntries(columns)];
  });
  return Object.fromEntries(tables);
}
