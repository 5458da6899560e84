import Papa from 'papaparse';

import { createNumberError } from './lineErrors';
import type { Cell, Row } from './types';

const COMMENT_PATTERN = /(^"?|\s)(!|#(?!N\/A|[A-Z/0]+[!?])|\/\/).*/;
/** U+FFFD is what a degree sign or no-break space in a single-byte encoding decodes to. */
const UNIT_PATTERN = /[°º˚\uFFFD]|(\d) ?(?:deg(?:rees)?|kts?|kn(?:ots?)?|nds)\b/gi;
const NUMBER_PATTERN = /^(?:tw[as][ =:_]{0,3})?([+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?)$/i;
const BLANK_PATTERN = /^(?:[-–—]*|#?n\/?a|nan|null)$/i;
const DELIMITERS = [';', '\t', '|'];
const SPACED_NUMBERS_PATTERN = /\d"?\s+"?\d/;

export function isNumber(cell: Cell | undefined): cell is number {
  return typeof cell === 'number';
}

function parseCell(field: string): Cell {
  const text = field.replace(/["']/g, '').trim();
  const numberMatch = NUMBER_PATTERN.exec(text);
  if (numberMatch) return Number(numberMatch[1].replace(',', '.'));
  return BLANK_PATTERN.test(text) ? null : text;
}

/** Leading words form one label, so that `Beat VMG 3.1` has the columns of `52 4.7`. */
function splitOnWhitespace(line: string): Cell[] {
  const cells = line.replace(/,$/, '').trim().split(/\s+/).map(parseCell);
  const wordCount = cells.findIndex((cell) => typeof cell !== 'string');
  if (wordCount < 2) return cells;
  return [cells.slice(0, wordCount).join(' '), ...cells.slice(wordCount)];
}

/** The separator is chosen for each line, because real files mix them. */
function splitLine(line: string): Cell[] {
  const delimiter = DELIMITERS.find((candidate) => line.includes(candidate));
  const fields = delimiter ? line.split(delimiter) : [line];
  const isSpaceSeparated =
    (!delimiter || delimiter === '\t') &&
    fields.some((field) => SPACED_NUMBERS_PATTERN.test(field));

  if (isSpaceSeparated) return splitOnWhitespace(line);
  if (delimiter) return fields.map(parseCell);
  if (!line.includes(',')) return splitOnWhitespace(line);
  return Papa.parse<string[]>(line, { delimiter: ',', newline: '\n' }).data[0].map(parseCell);
}

/** Returns the lines that hold more than separators. A comment line has only a blank cell. */
export function readRows(lines: string[]): Row[] {
  return lines.flatMap((text, index) => {
    if (!/[^\s;,|"]/.test(text)) return [];
    const cells = splitLine(text.replace(COMMENT_PATTERN, '').replace(UNIT_PATTERN, '$1 '));
    return { lineNumber: index + 1, text: text.trim(), cells, numbers: cells.filter(isNumber) };
  });
}

/** Returns the text before the first number of `row`, in lower case, or '' if there is none. */
export function getLabel(row: Row): string {
  const numberIndex = row.cells.findIndex(isNumber);
  const labelCells = numberIndex === -1 ? row.cells : row.cells.slice(0, numberIndex);
  return labelCells.join(' ').trim().toLowerCase();
}

/** A data row starts with a number and has at least one more. */
export function isDataRow(row: Row): boolean {
  return row.numbers.length > 1 && getLabel(row) === '';
}

/** Returns null for a blank cell, and throws for text. */
export function readNumber(row: Row, cellIndex: number): number | null {
  const cell = row.cells[cellIndex] ?? null;
  if (typeof cell !== 'string') return cell;
  throw createNumberError(row, cell);
}
