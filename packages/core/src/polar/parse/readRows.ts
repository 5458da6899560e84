import Papa from 'papaparse';

import { createNumberError } from './lineErrors';
import type { Cell, Row } from './types';

/** Scripts often write the header as a comment. */
const HEADER_COMMENT_MARK_PATTERN = /^# ?(?=tw[as]\b)/i;
/** A spreadsheet error such as `#REF!` and a name such as `Jib #1` are not comments. */
const COMMENT_PATTERN = /(^\s*"?|\s(?!#\d))(!|#(?!N\/A|[A-Z/0]+[!?])|\/\/).*/;
const UNITS = 'deg(?:rees)?|grad|kts?|kn(?:ots?|oten|op|open)?|nds?|n(?:œ|oe)uds|nodi|nudos';
/** U+FFFD is what a degree sign or no-break space in a single-byte encoding decodes to. */
const UNIT_PATTERN = new RegExp(
  `[([](?:${UNITS}|°)[)\\]]|[°º˚\uFFFD]|(\\d) ?(?:${UNITS})\\b\\.?`,
  'gi',
);
const QUOTED_LINE_PATTERN = /^"([^"]*)"$/;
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

function splitOnCommas(line: string): Cell[] {
  return Papa.parse<string[]>(line, { delimiter: ',', newline: '\n' }).data[0].map(parseCell);
}

function countNumbers(cells: Cell[]): number {
  return cells.filter(isNumber).length;
}

function findDelimiter(text: string): string | undefined {
  return DELIMITERS.find((candidate) => text.includes(candidate));
}

/** The separator is chosen for each line, because real files mix them. */
function splitLine(line: string): Cell[] {
  const delimiter = findDelimiter(line);
  if (delimiter) {
    const fields = line.split(delimiter);
    const hasSpaces =
      delimiter === '\t' && fields.some((field) => SPACED_NUMBERS_PATTERN.test(field));
    return hasSpaces ? splitOnWhitespace(line) : fields.map(parseCell);
  }
  if (!line.includes(',')) return splitOnWhitespace(line);

  const commaCells = splitOnCommas(line);
  if (!SPACED_NUMBERS_PATTERN.test(line)) return commaCells;
  const spaceCells = splitOnWhitespace(line);
  return countNumbers(commaCells) > countNumbers(spaceCells) ? commaCells : spaceCells;
}

/** A spreadsheet that did not recognise the separator pads each line with its own. */
function removeOtherSeparatorPadding(line: string): string {
  const content = /^.*[^\s;,]/.exec(line)?.[0] ?? '';
  // A single comma may be a decimal comma.
  const delimiter = findDelimiter(content) ?? (content.split(',').length > 2 ? ',' : undefined);
  if (!delimiter) return line;
  const blankCellCount = line.slice(content.length).split(delimiter).length - 1;
  return content + delimiter.repeat(blankCellCount);
}

function normalizeLine(line: string): string {
  return removeOtherSeparatorPadding(line)
    .replace(QUOTED_LINE_PATTERN, '$1')
    .replace(HEADER_COMMENT_MARK_PATTERN, '')
    .replace(COMMENT_PATTERN, '')
    .replace(UNIT_PATTERN, '$1 ');
}

/** Returns the lines that hold more than separators. */
export function readRows(lines: string[]): Row[] {
  return lines.flatMap((text, index) => {
    if (!/[^\s;,|"]/.test(text)) return [];
    const cells = splitLine(normalizeLine(text));
    return { lineNumber: index + 1, text: text.trim(), cells, numbers: cells.filter(isNumber) };
  });
}

/** Returns the text before the first number of `row`, in lower case, or '' if there is none. */
export function getLabel(row: Row): string {
  const numberIndex = row.cells.findIndex(isNumber);
  const labelCells = numberIndex === -1 ? row.cells : row.cells.slice(0, numberIndex);
  return labelCells.join(' ').trim().toLowerCase();
}

/** `readRows` removes comments, so a comment line has only a blank cell. */
export function isCommentRow(row: Row): boolean {
  return row.cells.every((cell) => cell === null);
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
