import { normalizeDeg, type Position } from '@luffline/core';

/** In cells. Absorbs the rounding of a grid's coordinates, such as a step of 0.166667°. */
const INDEX_TOLERANCE = 0.001;

/** A regular grid whose rows run south to north, and whose columns run west to east. */
export interface Grid {
  southLat: number;
  /** In [0, 360). */
  westLon: number;
  latStepDeg: number;
  lonStepDeg: number;
  rowCount: number;
  columnCount: number;
}

export interface GridNode {
  rowIndex: number;
  columnIndex: number;
}

/** Degrees. The box crosses longitude 180 when `west` is greater than `east`. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

interface IndexRange {
  firstIndex: number;
  count: number;
}

/** Returns the number of columns in 360°, which exceeds `columnCount` on a regional grid. */
function calculateColumnPeriod({ lonStepDeg }: Grid): number {
  return Math.round(360 / lonStepDeg);
}

function isGlobal(grid: Grid): boolean {
  return grid.columnCount >= calculateColumnPeriod(grid);
}

function snapIndex(index: number): number {
  const nearestIndex = Math.round(index);
  return Math.abs(index - nearestIndex) < INDEX_TOLERANCE ? nearestIndex : index;
}

function calculateFractionalRow({ southLat, latStepDeg }: Grid, lat: number): number {
  return snapIndex((lat - southLat) / latStepDeg);
}

/** Counts eastwards from half a cell west of the first column, so the result is at least -0.5. */
function calculateFractionalColumn({ westLon, lonStepDeg }: Grid, lon: number): number {
  return snapIndex(normalizeDeg(lon - westLon + lonStepDeg / 2) / lonStepDeg - 0.5);
}

/** Returns null outside the grid. Columns wrap around a global grid. */
function findNode(grid: Grid, rowIndex: number, unwrappedColumnIndex: number): GridNode | null {
  const period = calculateColumnPeriod(grid);
  const columnIndex = (unwrappedColumnIndex + period) % period;
  const isInside = rowIndex >= 0 && rowIndex < grid.rowCount && columnIndex < grid.columnCount;
  return isInside ? { rowIndex, columnIndex } : null;
}

/** Returns null when `position` is more than half a cell outside the grid. */
export function findNearestNode(grid: Grid, { lat, lon }: Position): GridNode | null {
  const rowIndex = Math.round(calculateFractionalRow(grid, lat));
  return findNode(grid, rowIndex, Math.round(calculateFractionalColumn(grid, lon)));
}

function listLinearWeights(fractionalIndex: number): { index: number; weight: number }[] {
  const index = Math.floor(fractionalIndex);
  const fraction = fractionalIndex - index;
  return [
    { index, weight: 1 - fraction },
    { index: index + 1, weight: fraction },
  ].filter(({ weight }) => weight > 0);
}

/** Returns the nodes around `position` with their bilinear weights, or none outside the grid. */
export function listWeightedNodes(
  grid: Grid,
  position: Position,
): (GridNode & { weight: number })[] {
  const nodes = [];
  for (const row of listLinearWeights(calculateFractionalRow(grid, position.lat))) {
    for (const column of listLinearWeights(calculateFractionalColumn(grid, position.lon))) {
      const node = findNode(grid, row.index, column.index);
      if (!node) return [];
      nodes.push({ ...node, weight: row.weight * column.weight });
    }
  }
  return nodes;
}

/** Returns the indices in [0, `count`) that enclose a fractional range, or null if it is outside. */
function encloseRange(start: number, end: number, count: number): IndexRange | null {
  if (end < 0 || start > count - 1) return null;
  const firstIndex = Math.max(Math.floor(start), 0);
  return { firstIndex, count: Math.min(Math.ceil(end), count - 1) - firstIndex + 1 };
}

function encloseColumns(grid: Grid, { west, east }: BoundingBox): IndexRange | null {
  const period = calculateColumnPeriod(grid);
  const widthDeg = east >= west ? east - west : east - west + 360;
  const start = calculateFractionalColumn(grid, west);
  const end = snapIndex(start + widthDeg / grid.lonStepDeg);
  if (isGlobal(grid)) {
    const firstIndex = Math.floor(start);
    return { firstIndex, count: Math.min(Math.ceil(end) - firstIndex + 1, period) };
  }

  const wrappedEnd = end - 360 / grid.lonStepDeg;
  if (wrappedEnd < 0) return encloseRange(start, end, grid.columnCount);
  // The box contains the grid's west edge. If it also starts inside the grid, it has both ends.
  const startsInside = start <= grid.columnCount - 1;
  return encloseRange(0, startsInside ? Infinity : wrappedEnd, grid.columnCount);
}

/** Returns the smallest part of `grid` that can interpolate all of `box`. Null without overlap. */
export function cropGrid(grid: Grid, box: BoundingBox): Grid | null {
  const columns = encloseColumns(grid, box);
  const rows = encloseRange(
    calculateFractionalRow(grid, box.south),
    calculateFractionalRow(grid, box.north),
    grid.rowCount,
  );
  if (!columns || !rows) return null;
  return {
    ...grid,
    southLat: grid.southLat + rows.firstIndex * grid.latStepDeg,
    westLon: normalizeDeg(grid.westLon + columns.firstIndex * grid.lonStepDeg),
    rowCount: rows.count,
    columnCount: columns.count,
  };
}
