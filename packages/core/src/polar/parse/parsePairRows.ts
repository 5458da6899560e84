import { POLAR_LIMITS } from '../polarGrid';
import { createLineError } from './lineErrors';
import { isDataRow, isNumber, readNumber } from './readRows';
import type { Cell, FilePoint, LayoutResult, Row } from './types';

/** Column names such as `Twa0` parse as numbers. */
const HEADER_PATTERN = /^\W*twa/i;
const WIND_COLUMN_PATTERN = /^\W*([at]ws|(true |apparent )?wind)/i;
const UNSUPPORTED_COLUMN_PATTERN = /vmg|\baw[as]\b|\bheel\b/i;

/** No boat speed is this large, so the cell can only be an angle. */
function isWideAngle(cell: Cell): boolean {
  return isNumber(cell) && cell > POLAR_LIMITS.maxSpeedKn && cell <= POLAR_LIMITS.maxTwaDeg;
}

/** In a longer row, one angle after the first value is the key of a grid with numbered rows. */
function hasPairedAngle({ numbers }: Row): boolean {
  return numbers.slice(numbers.length > 3 ? 2 : 1).some(isWideAngle);
}

/** A table of targets has the same shape as pairs, with other quantities in its columns. */
function validateColumnNames(header: Row): void {
  const names = header.cells.join(' ');
  const name = UNSUPPORTED_COLUMN_PATTERN.exec(names)?.[0];
  if (name && WIND_COLUMN_PATTERN.test(names)) {
    const message = `expected columns of TWS, TWA and boat speed, received ${name}`;
    throw createLineError('unsupportedColumn', header, message, { name });
  }
}

function readPairs(row: Row, isAngleFirst: boolean): FilePoint[] {
  const points: FilePoint[] = [];
  let cellIndex = row.cells.findIndex(isNumber) + 1;
  while (cellIndex < row.cells.length) {
    const first = readNumber(row, cellIndex++);
    if (first === null) continue;
    if (cellIndex === row.cells.length) {
      const message = `${first} is not part of a pair of TWA and speed`;
      throw createLineError('incompletePair', row, message, { value: first });
    }
    const second = readNumber(row, cellIndex++);
    if (second === null) continue;
    const [twaDeg, speedKn] = isAngleFirst ? [first, second] : [second, first];
    points.push({ lineNumber: row.lineNumber, twsKn: row.numbers[0], twaDeg, speedKn });
  }
  return points;
}

/** Wide rows that repeat their wind speeds are single points with columns of unknown meaning. */
function validateOneRowPerWind(dataRows: Row[]): void {
  const twsCount = new Set(dataRows.map((row) => row.numbers[0])).size;
  if (dataRows[0].numbers.length > 3 && twsCount <= dataRows.length / 3) {
    throw createLineError('missingHeader', dataRows[0], 'expected a header with TWS, TWA and BSP');
  }
}

/**
 * Reads rows of one wind speed followed by pairs: angle then speed (Expedition), or speed then
 * angle (Deckman). Returns null for another layout.
 */
export function parsePairRows(rows: Row[]): LayoutResult | null {
  const dataRows = rows.filter((row) => isDataRow(row) && !HEADER_PATTERN.test(row.text));
  const rowsWithAngles = dataRows.filter(hasPairedAngle);
  if (rowsWithAngles.length <= dataRows.length / 2) return null;

  rows.slice(0, rows.indexOf(dataRows[0])).forEach(validateColumnNames);
  validateOneRowPerWind(dataRows);
  const isAngleFirst = rowsWithAngles[0].numbers.slice(1).findIndex(isWideAngle) % 2 === 0;
  return { points: dataRows.flatMap((row) => readPairs(row, isAngleFirst)), usedRows: dataRows };
}
