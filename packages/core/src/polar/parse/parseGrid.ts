import { max } from 'simple-statistics';

import { findGridHeader, hasAxisLabel, readRowValues } from './gridHeader';
import { createLineError } from './lineErrors';
import { parseBeatAndRunRows } from './parseBeatAndRunRows';
import { getLabel, isDataRow, isNumber } from './readRows';
import type { FilePoint, LayoutResult, Row } from './types';

/** An axis that reaches this value, and exceeds the other axis, holds angles. */
const MIN_ANGLE_AXIS_END_DEG = 75;

/** The corner cell can name the axes in either order, so the label decides only when the range cannot. */
function hasAnglesInHeader(header: Row, dataRows: Row[]): boolean {
  const headerMax = max(header.numbers);
  const keyMax = max(dataRows.map((row) => row.numbers[0]));
  if (Math.max(headerMax, keyMax) >= MIN_ANGLE_AXIS_END_DEG) return headerMax > keyMax;
  if (getLabel(header).startsWith('twa')) return false;
  throw createLineError('ambiguousAxes', header, 'neither axis is recognisable as TWA');
}

function validateSingleHeader(header: Row, labelledRows: Row[]): void {
  const headerLabel = getLabel(header);
  const otherHeader = labelledRows.find(
    (row) =>
      (hasAxisLabel(row) || getLabel(row) === headerLabel) &&
      row.numbers.length > 1 &&
      row.numbers.join() !== header.numbers.join(),
  );
  if (otherHeader) {
    throw createLineError('secondTable', otherHeader, 'a second header has different bins');
  }
}

/** A row with a key and every value is data, even after a label such as a merged sail name. */
function removeGroupLabel(row: Row, header: Row): Row {
  if (row.numbers.length !== header.numbers.length + 1) return row;
  const keyIndex = row.cells.findIndex(isNumber);
  if (isNumber(header.cells[keyIndex])) return row;
  return { ...row, cells: row.cells.map((cell, index) => (index < keyIndex ? null : cell)) };
}

function getCellKey({ twsKn, twaDeg }: FilePoint): string {
  return `${twsKn},${twaDeg}`;
}

/** A cell that states a speed takes precedence over one derived from a rounded VMG. */
function mergeDerivedPoints(points: FilePoint[], derivedPoints: FilePoint[]): FilePoint[] {
  if (derivedPoints.length === 0) return points;
  const filledKeys = new Set(points.filter((point) => point.speedKn !== 0).map(getCellKey));
  return points.concat(derivedPoints.filter((point) => !filledKeys.has(getCellKey(point))));
}

/** Reads a table with wind speeds on one axis and angles on the other. */
export function parseGrid(rows: Row[]): LayoutResult | null {
  const header = findGridHeader(rows);
  if (!header) return null;

  const bodyRows = rows
    .filter((row) => row.lineNumber > header.lineNumber)
    .map((row) => removeGroupLabel(row, header));
  const dataRows = bodyRows.filter(isDataRow);
  const labelledRows = bodyRows.filter((row) => row.numbers.length > 0 && getLabel(row) !== '');
  if (dataRows.length === 0) return null;
  validateSingleHeader(header, labelledRows);

  const isTransposed = hasAnglesInHeader(header, dataRows);
  const points = dataRows.flatMap((row) =>
    readRowValues(row, header).map((speedKn, index) => ({
      lineNumber: row.lineNumber,
      twsKn: isTransposed ? row.numbers[0] : header.numbers[index],
      twaDeg: isTransposed ? header.numbers[index] : row.numbers[0],
      speedKn: speedKn ?? 0,
    })),
  );

  const beatAndRun = parseBeatAndRunRows(labelledRows, header);
  return {
    points: mergeDerivedPoints(points, beatAndRun.points),
    usedRows: [header, ...dataRows, ...beatAndRun.usedRows],
  };
}
