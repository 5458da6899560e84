import Papa from 'papaparse';

import type { PolarGrid } from './types';

/** The bounds of a polar, whether it is imported or typed. */
export const POLAR_LIMITS = {
  maxFileBytes: 1024 * 1024,
  maxTwsKn: 100,
  maxTwaDeg: 180,
  maxSpeedKn: 60,
  maxTwsBinCount: 101,
  maxTwaBinCount: 361,
} as const;

export function countPolarTargets(grid: PolarGrid): number {
  return grid.targets.flat().filter((speedKn) => speedKn !== null).length;
}

/** Returns `grid` with angles as rows, in the semicolon dialect that routing programs read. */
export function formatPolarCsv(grid: PolarGrid): string {
  const rows = [
    ['TWA\\TWS', ...grid.twsBins],
    ...grid.twaBins.map((twaDeg, twaIndex) => [twaDeg, ...grid.targets[twaIndex]]),
  ];
  return `${Papa.unparse(rows, { delimiter: ';' })}\r\n`;
}
