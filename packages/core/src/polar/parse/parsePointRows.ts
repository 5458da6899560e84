import { createLineError, createValueCountError } from './lineErrors';
import { readNumber } from './readRows';
import type { FilePoint, LayoutResult, Row } from './types';

const NAME_UNIT_PATTERN = /(kts?|kn|knots|deg|degrees)$/;
const TWS_NAMES = ['tws', 'vtw', 'truewindspeed', 'windspeed', 'wind'];
const TWA_NAMES = ['twa', 'btw', 'truewindangle', 'windangle', 'angle'];
/** In order of preference. */
const SPEED_NAMES = [
  'btv',
  'bsp',
  'stw',
  'boatspeed',
  'bs',
  'vs',
  'targetspeed',
  'targetboatspeed',
  'targetbsp',
  'polarspeed',
  'target',
  'speed',
  'v',
  'sog',
];

interface ColumnIndices {
  tws: number;
  twa: number;
  speed: number;
}

/** Returns -1 unless a name occurs exactly once: a header of pairs repeats its names. */
function findColumnIndex(columnNames: string[], acceptedNames: string[]): number {
  const name = acceptedNames.find((acceptedName) => columnNames.includes(acceptedName));
  if (name === undefined) return -1;
  const index = columnNames.indexOf(name);
  return index === columnNames.lastIndexOf(name) ? index : -1;
}

function findColumnIndices(row: Row): ColumnIndices | null {
  if (row.numbers.length > 0) return null;
  const columnNames = row.cells.map((cell) =>
    String(cell)
      .toLowerCase()
      .replace(/[^a-z]/g, '')
      .replace(NAME_UNIT_PATTERN, ''),
  );
  const indices = {
    tws: findColumnIndex(columnNames, TWS_NAMES),
    twa: findColumnIndex(columnNames, TWA_NAMES),
    speed: findColumnIndex(columnNames, SPEED_NAMES),
  };
  return Object.values(indices).includes(-1) ? null : indices;
}

function countCells(row: Row): number {
  return row.cells.findLastIndex((cell) => cell !== null) + 1;
}

function readPoint(row: Row, indices: ColumnIndices, expectedCount: number): FilePoint {
  const actualCount = countCells(row);
  if (actualCount > expectedCount || row.cells.length < expectedCount) {
    throw createValueCountError(row, expectedCount, actualCount);
  }
  const twsKn = readNumber(row, indices.tws);
  const twaDeg = readNumber(row, indices.twa);
  if (twsKn === null || twaDeg === null) {
    throw createLineError('missingWind', row, 'the TWS or TWA cell is blank');
  }
  const speedKn = readNumber(row, indices.speed) ?? 0;
  return { lineNumber: row.lineNumber, twsKn, twaDeg, speedKn };
}

/** Reads one target a row, under a header that names the columns. Returns null without one. */
export function parsePointRows(rows: Row[]): LayoutResult | null {
  const header = rows.find(findColumnIndices);
  const indices = header && findColumnIndices(header);
  if (!indices) return null;

  const dataRows = rows.filter(
    (row) => row.lineNumber > header.lineNumber && row.numbers.length > 1,
  );
  const columnCount = countCells(header);
  // Rows of pairs may name only their first pair.
  if (dataRows.every((row) => row.numbers.length > 2 * columnCount)) return null;
  return {
    points: dataRows.map((row) => readPoint(row, indices, columnCount)),
    usedRows: [header, ...dataRows],
  };
}
