import Papa from 'papaparse';

import type { PolarGrid } from './types';

/** Returns `grid` with angles as rows, in the semicolon dialect that routing programs read. */
export function formatPolarCsv(grid: PolarGrid): string {
  const rows = [
    ['TWA\\TWS', ...grid.twsBins],
    ...grid.twaBins.map((twaDeg, twaIndex) => [twaDeg, ...grid.targets[twaIndex]]),
  ];
  return `${Papa.unparse(rows, { delimiter: ';' })}\r\n`;
}
