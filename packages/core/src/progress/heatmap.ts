import type { Sample } from '../track/sample';
import { calculateDistanceM, METRES_PER_NM, RADIANS_PER_DEG, type Position } from '../geometry';
import { getMiddleItem, WeightedMean } from '../math';
import type { CellAggregate, Heatmap } from './types';

const CELL_SIZE_M = 50;
const CELL_HEIGHT_DEG = CELL_SIZE_M / (60 * METRES_PER_NM);
/** More than the number of columns around the equator, so that each cell has its own key. */
const ROW_KEY_STRIDE = 1_000_000;
/** A day of racing on one course covers fewer. */
const MAX_SESSION_CELL_COUNT = 800;
const MAX_HEATMAP_CELL_COUNT = 3000;

interface CellTotals {
  rowIndex: number;
  columnIndex: number;
  durationS: number;
  sog: WeightedMean;
  pctPolar: WeightedMean;
}

/** The width changes only once in each degree of latitude, so that columns line up. */
function calculateCellWidthDeg(rowIndex: number): number {
  return CELL_HEIGHT_DEG / Math.cos(Math.round(rowIndex * CELL_HEIGHT_DEG) * RADIANS_PER_DEG);
}

function calculateCellCenter({ rowIndex, columnIndex }: CellTotals): Position {
  return { lat: rowIndex * CELL_HEIGHT_DEG, lon: columnIndex * calculateCellWidthDeg(rowIndex) };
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

/** Of a track that covers too many cells, it keeps those nearest to the middle of the track. */
export function aggregateCells(samples: Sample[]): CellAggregate[] {
  const grid = new Map<number, CellTotals>();
  for (const { lat, lon, durationS, sogKn, pctPolar } of samples) {
    if (sogKn === null || durationS === 0) continue;
    const rowIndex = Math.round(lat / CELL_HEIGHT_DEG);
    const columnIndex = Math.round(lon / calculateCellWidthDeg(rowIndex));
    addToGrid(grid, [rowIndex, columnIndex, durationS, sogKn, pctPolar]);
  }
  const middleSample = getMiddleItem(samples);
  return [...grid.values()]
    .map((cell) => ({
      cell,
      distanceM: calculateDistanceM(middleSample, calculateCellCenter(cell)),
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_SESSION_CELL_COUNT)
    .map(({ cell: { rowIndex, columnIndex, durationS, sog, pctPolar } }) => [
      rowIndex,
      columnIndex,
      Math.ceil(durationS),
      Number(sog.value?.toFixed(2)),
      pctPolar.value === null ? null : Math.round(pctPolar.value),
    ]);
}

/** Merges the cells of several sessions, weighted by time, and keeps the most sailed. */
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
