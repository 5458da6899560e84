import { median } from 'simple-statistics';

import type { CodedError } from '../../errors/CodedError';
import {
  createLineError,
  createNumberError,
  createUnitError,
  createValueCountError,
} from './lineErrors';
import { getLabel, isDataRow, isNumber, readNumber } from './readRows';
import type { Row } from './types';

const AXIS_LABEL_PATTERN = /^(tw[as]|(true ?)?wind(\b|speed|velocity|angle))/;

export function hasAxisLabel(row: Row): boolean {
  return AXIS_LABEL_PATTERN.test(getLabel(row));
}

function isAscending(values: number[]): boolean {
  return values.every((value, index) => index === 0 || value > values[index - 1]);
}

function createMissingHeaderError(row: Row): CodedError {
  return createLineError('missingHeader', row, 'expected a header row of wind speeds or angles');
}

function validateHeaderCells(header: Row): void {
  if (/^(beat|run|gybe) ?(angle|vmg)/.test(getLabel(header)))
    throw createMissingHeaderError(header);
  if (/\baw[as]\b|apparent/.test(getLabel(header))) {
    throw createLineError('apparentWind', header, 'expected true wind, received apparent wind');
  }
  if (/\b(bft|beaufort)\b/.test(getLabel(header))) throw createUnitError(header, 'Beaufort');
  const mistypedBin = header.cells
    .slice(1)
    .find((cell) => typeof cell === 'string' && /^\d/.test(cell));
  if (mistypedBin) throw createNumberError(header, String(mistypedBin));
}

/** Without a label, `row` may be the first data row of a file that has lost its header. */
function validateUnlabelledHeader(row: Row, dataRowWidth: number, keyIndex: number): Row {
  const hasNumericCorner = isNumber(row.cells[keyIndex]) && row.numbers.length >= dataRowWidth;
  const numbers = hasNumericCorner ? row.numbers.slice(1) : row.numbers;
  const isCornerValid =
    !hasNumericCorner || (row.numbers[0] === 0 && numbers.every(Number.isInteger));
  if (!isCornerValid || !isAscending(numbers)) {
    throw createMissingHeaderError(row);
  }
  const cells = row.cells.map((cell, index) =>
    hasNumericCorner && index === keyIndex ? null : cell,
  );
  return { ...row, cells, numbers };
}

/** Returns the first row that is as wide as the data. Its `numbers` are the bins of the columns. */
export function findGridHeader(rows: Row[]): Row | null {
  const dataRows = rows.filter(isDataRow);
  if (dataRows.length === 0) return null;

  const dataRowWidth = median(dataRows.map((row) => row.numbers.length));
  const isWideEnough = (row: Row): boolean => row.numbers.length >= dataRowWidth - 1;
  const leadingRows = rows.slice(0, rows.indexOf(dataRows[0]));
  // The first search skips a title that names an axis, such as `TWS 6 to 20`.
  const header =
    leadingRows.find((row) => hasAxisLabel(row) && isWideEnough(row)) ??
    rows.find((row) => row.numbers.length > 1 && (hasAxisLabel(row) || isWideEnough(row)));
  if (!header) return null;
  validateHeaderCells(header);
  if (getLabel(header) !== '') return header;

  const keyIndex = dataRows[dataRows.length - 1].cells.findIndex(isNumber);
  return validateUnlabelledHeader(header, dataRowWidth, keyIndex);
}

/** Returns the values after the key or label of `row`, indexed like the bins of `header`. */
export function readRowValues(row: Row, header: Row): (number | null)[] {
  const keyIndex = row.cells.findIndex((cell) => cell !== null);
  const filledCells = row.cells.slice(keyIndex + 1).filter((cell) => cell !== null);
  const expectedCount = header.numbers.length;
  // A complete row is unambiguous, however it is padded.
  if (filledCells.length === expectedCount && filledCells.every(isNumber)) return filledCells;
  if (filledCells.every((cell) => cell === 0)) return [];

  const binIndices = header.cells
    .slice(0, row.cells.length)
    .flatMap((cell, index) => (isNumber(cell) ? [index] : []));
  // A trailing separator must not stand in for a value that is missing from the middle.
  const reachesLastBin =
    row.cells.length >= header.cells.length || isNumber(row.cells[binIndices[expectedCount - 1]]);
  const hasValueWithoutBin = row.cells.some(
    (cell, index) => index > keyIndex && isNumber(cell) && !isNumber(header.cells[index]),
  );
  if (keyIndex >= binIndices[0] || !reachesLastBin || hasValueWithoutBin) {
    throw createValueCountError(row, expectedCount, filledCells.length);
  }
  return binIndices.map((cellIndex) => readNumber(row, cellIndex));
}
