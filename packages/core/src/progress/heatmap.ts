import { calculateDistanceM, METRES_PER_NM, RADIANS_PER_DEG, type Position } from '../geometry';
import { getMiddleItem, roundToDecimals, WeightedMean } from '../math';
import { mapBatchesInSteps, type Steps } from '../steps/runToCompletion';
import type { Sample } from '../track/sample';
import type { CellAggregate, Heatmap } from './types';

const CELL_SIZE_M = 50;
const CELL_HEIGHT_DEG = CELL_SIZE_M / (60 * METRES_PER_NM);
/** More than the number of columns around the equator, so that each cell has its own key. */
const ROW_KEY_STRIDE = 1_000_000;
/** A day of racing on one course covers fewer. */
const MAX_SESSION_CELL_COUNT = 800;
const MAX_HEATMAP_CELL_COUNT = 3000;

interface CellIndices {
  rowIndex: number;
  columnIndex: number;
}

interface CellSamples extends CellIndices {
  samples: Sample[];
}

interface CellTotals extends CellIndices {
  durationS: number;
  sog: WeightedMean;
  pctPolar: WeightedMean;
}

/** The width changes only once in each degree of latitude, so that columns align. */
function calculateCellWidthDeg(rowIndex: number): number {
  return CELL_HEIGHT_DEG / Math.cos(Math.round(rowIndex * CELL_HEIGHT_DEG) * RADIANS_PER_DEG);
}

function calculateCellCenter({ rowIndex, columnIndex }: CellIndices): Position {
  return { lat: rowIndex * CELL_HEIGHT_DEG, lon: columnIndex * calculateCellWidthDeg(rowIndex) };
}

function addSamplesToCells(grid: Map<number, CellSamples>, samples: Sample[]): void {
  for (const sample of samples) {
    if (sample.sogKn === null || sample.durationS === 0) continue;
    const rowIndex = Math.round(sample.lat / CELL_HEIGHT_DEG);
    const columnIndex = Math.round(sample.lon / calculateCellWidthDeg(rowIndex));
    const key = rowIndex * ROW_KEY_STRIDE + columnIndex;
    const cell = grid.get(key);
    if (cell) cell.samples.push(sample);
    else grid.set(key, { rowIndex, columnIndex, samples: [sample] });
  }
}

function createCellAggregate({ rowIndex, columnIndex, samples }: CellSamples): CellAggregate {
  let durationS = 0;
  const sog = new WeightedMean();
  for (const sample of samples) {
    durationS += sample.durationS;
    sog.add(sample.sogKn, sample.durationS);
  }
  return [rowIndex, columnIndex, Math.ceil(durationS), roundToDecimals(sog.value ?? 0, 2), null];
}

/**
 * Returns the cells without their % polar, and the samples of each. Of a track that covers too many
 * cells, it keeps those nearest to the middle of the track.
 */
export function* aggregateCells(
  samples: Sample[],
): Steps<{ cells: CellAggregate[]; samplesByCell: Sample[][] }> {
  const grid = new Map<number, CellSamples>();
  yield* mapBatchesInSteps(samples, (batch) => addSamplesToCells(grid, batch));
  const middleSample = getMiddleItem(samples);
  const nearestCells = [...grid.values()]
    .map((cell) => ({
      cell,
      distanceM: calculateDistanceM(middleSample, calculateCellCenter(cell)),
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_SESSION_CELL_COUNT);
  return {
    cells: nearestCells.map(({ cell }) => createCellAggregate(cell)),
    samplesByCell: nearestCells.map(({ cell }) => cell.samples),
  };
}

function addToGrid(grid: Map<number, CellTotals>, aggregate: CellAggregate): void {
  const [rowIndex, columnIndex, durationS, sogKn, pctPolar] = aggregate;
  const key = rowIndex * ROW_KEY_STRIDE + columnIndex;
  let cell = grid.get(key);
  if (!cell) {
    cell = {
      rowIndex,
      columnIndex,
      durationS: 0,
      sog: new WeightedMean(),
      pctPolar: new WeightedMean(),
    };
    grid.set(key, cell);
  }
  cell.durationS += durationS;
  cell.sog.add(sogKn, durationS);
  cell.pctPolar.add(pctPolar, durationS);
}

/** Merges the cells of several sessions, weighted by time, and keeps those with the most time. */
export function createHeatmap(cellsBySession: CellAggregate[][]): Heatmap {
  const grid = new Map<number, CellTotals>();
  for (const cells of cellsBySession) for (const cell of cells) addToGrid(grid, cell);
  const totals = [...grid.values()].sort((first, second) => second.durationS - first.durationS);
  const metric = totals.some(({ pctPolar }) => pctPolar.value !== null) ? 'pctPolar' : 'sog';
  const cells = totals.slice(0, MAX_HEATMAP_CELL_COUNT).flatMap((cell) => {
    const { value } = cell[metric];
    return value === null ? [] : { ...calculateCellCenter(cell), sizeM: CELL_SIZE_M, value };
  });
  return { metric, cells };
}
