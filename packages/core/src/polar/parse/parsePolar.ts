import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { CodedError } from '../../errors/CodedError';
import { POLAR_LIMITS } from '../polarGrid';
import { buildGrid } from './buildGrid';
import { createNumberError, createUnitError } from './lineErrors';
import { parseGrid } from './parseGrid';
import { parsePairRows } from './parsePairRows';
import { parsePointRows } from './parsePointRows';
import { getLabel, isCommentRow, readRows } from './readRows';
import type { ParsedPolar, Row } from './types';

/** Enough for the largest polar at one point a line. */
const MAX_LINE_COUNT = 40_000;
const OTHER_SPEED_UNIT_PATTERN = /(?:^|[^a-z])(m\/s(?:ec)?|mps|ms-1|km\/?h|kph|mph)(?![a-z])/i;

/** Lets a caller reject a file before it loads the bytes. */
export function validatePolarFileSize(byteCount: number): void {
  if (byteCount > POLAR_LIMITS.maxFileBytes) {
    const message = `The file must be at most ${POLAR_LIMITS.maxFileBytes} bytes, received ${byteCount}`;
    throw new CodedError('polars.errors.tooLarge', message);
  }
}

function decodeLines(bytes: Uint8Array): string[] {
  validatePolarFileSize(bytes.length);
  const fileText = legacyHookDecode(bytes);
  if (fileText.includes('\0')) {
    throw new CodedError('polars.errors.notText', 'The file contains NUL, so it is not plain text');
  }
  const lines = fileText.split(/\r\n|\r|\n/);
  if (lines.length > MAX_LINE_COUNT) {
    const message = `The file must have at most ${MAX_LINE_COUNT} lines, received ${lines.length}`;
    throw new CodedError('polars.errors.tooManyBins', message, POLAR_LIMITS);
  }
  return lines;
}

function validateSpeedUnit(row: Row): void {
  const unit = OTHER_SPEED_UNIT_PATTERN.exec(row.text)?.[1];
  if (unit) throw createUnitError(row, unit);
}

/** A row of values whose label starts with a digit has a mistyped angle or wind speed. */
function validateSkippedRow(row: Row): void {
  const labels = row.cells.filter((cell) => typeof cell === 'string');
  if (labels.length === 1 && row.numbers.length > 1 && /^\d/.test(getLabel(row))) {
    throw createNumberError(row, labels[0]);
  }
}

/**
 * Reads a polar file in any layout that docs/polars.md lists. Throws a `polars.errors.*`
 * CodedError, with the line where there is one, rather than guess at an ambiguous file.
 */
export function parsePolar(bytes: Uint8Array): ParsedPolar {
  const rows = readRows(decodeLines(bytes));
  rows.forEach(validateSpeedUnit);
  const layout = parsePointRows(rows) ?? parsePairRows(rows) ?? parseGrid(rows);
  const usedLineNumbers = new Set(layout?.usedRows.map((row) => row.lineNumber));
  const skippedRows = rows.filter((row) => !usedLineNumbers.has(row.lineNumber));
  // A title above the table may start with a class name such as 49er.
  const firstLineNumber = layout?.usedRows[0].lineNumber ?? Infinity;
  skippedRows.filter((row) => row.lineNumber > firstLineNumber).forEach(validateSkippedRow);
  return {
    grid: buildGrid(layout?.points ?? []),
    skippedLines: skippedRows
      .filter((row) => row.lineNumber > firstLineNumber || !isCommentRow(row))
      .map(({ lineNumber, text }) => ({ lineNumber, text })),
  };
}
