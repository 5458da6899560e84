import type { PolarGrid } from '../types';

export interface PolarFileLine {
  /** Starts at 1. */
  lineNumber: number;
  text: string;
}

/** A number, a label, or null for a blank cell. */
export type Cell = number | string | null;

export interface Row extends PolarFileLine {
  cells: Cell[];
  /** The numeric members of `cells`. */
  numbers: number[];
}

/** One target as a file states it, before validation. */
export interface FilePoint {
  lineNumber: number;
  twsKn: number;
  twaDeg: number;
  speedKn: number;
}

/** What the parser of one layout returns. Every other row is reported as skipped. */
export interface LayoutResult {
  points: FilePoint[];
  usedRows: Row[];
}

export interface ParsedPolar {
  grid: PolarGrid;
  /** The lines that contributed nothing, except blank lines and comments above the table. */
  skippedLines: PolarFileLine[];
}
