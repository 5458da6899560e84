import { calculateIntervalPctPolar, PACE_RATIO_SCALE } from '../debrief/losses/speedIntervals';
import type { RatedInterval } from '../debrief/losses/speedLosses';
import { assignPctPolar, PCT_POLAR_INPUT_SCALES, type PolarSample } from '../polar/assignPctPolar';
import type { PolarLookup } from '../polar/types';
import type { Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import { findIndexAtOrAfter, joinRuns, splitRuns } from '../track/timeSeries';
import { decodeColumn, encodeColumn, type DeltaColumn } from '../track/deltaColumns';

export interface ProgressLeg<Item = PolarSample> {
  /** The band of its mean wind speed. */
  bandIndex: number | null;
  raceNumber: number | null;
  durationS: number;
  intervals: (RatedInterval & { samples: Item[] })[];
}

/** The samples behind each value of Progress that depends on the polar. */
export interface PolarInputs<Item = PolarSample> {
  /** Includes the samples of every list below. */
  sailingSamples: Item[];
  /** Indexed like `SessionAggregates.bands`. */
  samplesByBand: Item[][];
  /** Indexed like `SessionAggregates.cells`. */
  samplesByCell: Item[][];
  legs: ProgressLeg<Item>[];
}

/** `PolarInputs` without its % polar, so that it suits any polar. A key is `table.field`. */
export type EncodedPolarInputs = Record<string, DeltaColumn>;

interface Table<Field extends string, Row> {
  name: string;
  /** Integer steps per unit of each stored field. */
  scales: Record<Field, number>;
  /** A nullable field must start as null. */
  createRow(): Row;
}

const SAMPLE_TABLE = {
  name: 'samples',
  scales: { ...PCT_POLAR_INPUT_SCALES, durationS: 1000 },
  createRow: (): PolarSample => ({
    sogKn: null,
    stwKn: null,
    twsKn: null,
    twaDeg: null,
    durationS: 0,
    pctPolar: null,
    isTargetEstimated: false,
  }),
};

/** Each row is a run of consecutive `sailingSamples` that belong to one list. */
const RUN_TABLE = {
  scales: { listIndex: 1, firstIndex: 1, sampleCount: 1 },
  createRow: () => ({ listIndex: 0, firstIndex: 0, sampleCount: 0 }),
};
const BAND_RUN_TABLE = { ...RUN_TABLE, name: 'bandRuns' };
const CELL_RUN_TABLE = { ...RUN_TABLE, name: 'cellRuns' };

const INTERVAL_TABLE = {
  name: 'intervals',
  scales: {
    ...RUN_TABLE.scales,
    startT: 1,
    durationS: 1000,
    paceRatio: PACE_RATIO_SCALE,
    stalledFlag: 1,
  },
  createRow: () => ({
    listIndex: 0,
    firstIndex: 0,
    sampleCount: 0,
    startT: 0,
    durationS: 0,
    paceRatio: 0,
    stalledFlag: 0,
  }),
};

const LEG_TABLE = {
  name: 'legs',
  scales: { bandIndex: 1, raceNumber: 1, durationS: 1000 },
  createRow: (): ProgressLeg => ({
    bandIndex: null,
    raceNumber: null,
    durationS: 0,
    intervals: [],
  }),
};

type Run = ReturnType<typeof RUN_TABLE.createRow>;

function* encodeTable<Field extends string>(
  { name, scales }: Table<Field, unknown>,
  rows: Record<NoInfer<Field>, number | null>[],
): Steps<EncodedPolarInputs> {
  const columns: EncodedPolarInputs = {};
  for (const field in scales) {
    columns[`${name}.${field}`] = encodeColumn(rows, field, scales[field]);
    yield;
  }
  return columns;
}

function* decodeTable<Field extends string, Row extends Record<Field, number | null>>(
  { name, scales, createRow }: Table<Field, Row>,
  columns: EncodedPolarInputs,
): Steps<Row[]> {
  const [firstField] = Object.keys(scales);
  const rows = columns[`${name}.${firstField}`].map(createRow);
  for (const field in scales) {
    decodeColumn(rows, field, scales[field], columns[`${name}.${field}`]);
    yield;
  }
  return rows;
}

/** A sample's duration reaches back to the one before it. */
function isGapBetween(previous: Sample, next: Sample): boolean {
  return next.t - previous.t > Math.round(next.durationS * 1000);
}

export function* encodePolarInputs(inputs: PolarInputs<Sample>): Steps<EncodedPolarInputs> {
  const { sailingSamples, samplesByBand, samplesByCell, legs } = inputs;
  const createRun = (samples: Sample[], listIndex: number): Run => ({
    listIndex,
    firstIndex: findIndexAtOrAfter(sailingSamples, samples[0].t),
    sampleCount: samples.length,
  });
  const listRuns = (lists: Sample[][]): Run[] =>
    lists.flatMap((list, listIndex) =>
      splitRuns(list, isGapBetween).map((samples) => createRun(samples, listIndex)),
    );
  const intervals = legs.flatMap((leg, legIndex) =>
    leg.intervals.map(({ samples, startT, durationS, paceRatio, isStalled }) => ({
      ...createRun(samples, legIndex),
      startT,
      durationS,
      paceRatio,
      stalledFlag: isStalled ? 1 : 0,
    })),
  );
  return {
    ...(yield* encodeTable(SAMPLE_TABLE, sailingSamples)),
    ...(yield* encodeTable(BAND_RUN_TABLE, listRuns(samplesByBand))),
    ...(yield* encodeTable(CELL_RUN_TABLE, listRuns(samplesByCell))),
    ...(yield* encodeTable(INTERVAL_TABLE, intervals)),
    ...(yield* encodeTable(LEG_TABLE, legs)),
  };
}

/** Returns the inputs that an analysis with `polar` would have encoded. */
export function* decodePolarInputs(
  columns: EncodedPolarInputs,
  polar: PolarLookup | null,
): Steps<PolarInputs> {
  const sailingSamples = yield* decodeTable(SAMPLE_TABLE, columns);
  if (polar) assignPctPolar(sailingSamples, polar);

  const sliceSamples = ({ firstIndex, sampleCount }: Run): PolarSample[] =>
    sailingSamples.slice(firstIndex, firstIndex + sampleCount);
  const joinLists = (runs: Run[]): PolarSample[][] =>
    splitRuns(runs, (previous, next) => previous.listIndex !== next.listIndex).map((listRuns) =>
      joinRuns(listRuns.map(sliceSamples)),
    );

  const legs = yield* decodeTable(LEG_TABLE, columns);
  for (const row of yield* decodeTable(INTERVAL_TABLE, columns)) {
    const samples = sliceSamples(row);
    legs[row.listIndex].intervals.push({
      samples,
      startT: row.startT,
      durationS: row.durationS,
      paceRatio: row.paceRatio,
      isStalled: row.stalledFlag === 1,
      pctPolar: calculateIntervalPctPolar(samples),
    });
  }
  return {
    sailingSamples,
    samplesByBand: joinLists(yield* decodeTable(BAND_RUN_TABLE, columns)),
    samplesByCell: joinLists(yield* decodeTable(CELL_RUN_TABLE, columns)),
    legs,
  };
}
