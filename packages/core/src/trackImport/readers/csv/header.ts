import Papa from 'papaparse';

import { findColumns } from './columns';

export interface CsvHeader {
  delimiter: string;
  labels: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** Some loggers list all their settings above the header. */
const MAX_TITLE_LINE_COUNT = 200;
const MIN_COLUMN_COUNT = 3;

export function splitCells(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data[0] ?? [];
}

function countMatches(cells: string[], pattern: RegExp): number {
  return cells.filter((cell) => pattern.test(cell)).length;
}

/**
 * Returns the first line of `text` that names a latitude and a longitude. Failing that, returns the
 * first line of labels above a row with two decimal numbers, which the sailor can then identify.
 */
export function findCsvHeader(text: string): CsvHeader | null {
  const lines = text.split(/[\r\n]+/, MAX_TITLE_LINE_COUNT);
  let unknownHeader: CsvHeader | null = null;
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS.filter((candidate) => line.includes(candidate))) {
      const labels = splitCells(line, delimiter);
      const { lat, lon } = findColumns(labels);
      if (lat && lon) return { delimiter, labels };
      if (unknownHeader || countMatches(labels, /^\s*[^\s\d+.-]/) < MIN_COLUMN_COUNT) continue;
      const nextCells = splitCells(lines[index + 1] ?? '', delimiter);
      if (countMatches(nextCells, /^\s*-?\d+[.,]\d{3,}\s*$/) >= 2) {
        unknownHeader = { delimiter, labels };
      }
    }
  }
  return unknownHeader;
}
