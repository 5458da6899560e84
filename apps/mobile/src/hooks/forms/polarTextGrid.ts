import { POLAR_LIMITS, type PolarGrid } from '@luffline/core';

import { parseNumberText } from './numberText';

/** A polar whose cells hold the text that the sailor typed. */
export interface PolarTextGrid {
  twsBins: number[];
  twaBins: number[];
  /** As `cells[twaIndex][twsIndex]`. */
  cells: string[][];
}

export type PolarAxis = 'twsBins' | 'twaBins';

export interface CellAddress {
  twaIndex: number;
  twsIndex: number;
}

export function createTextGrid({ twsBins, twaBins, targets }: PolarGrid): PolarTextGrid {
  const cells = targets.map((row) => row.map((speedKn) => speedKn?.toFixed(2) ?? ''));
  return { twsBins, twaBins, cells };
}

export function isValidTargetText(text: string): boolean {
  const speedKn = parseNumberText(text) ?? 0;
  return speedKn >= 0 && speedKn <= POLAR_LIMITS.maxSpeedKn;
}

/** A blank, zero or invalid cell is empty. */
export function parseTextGrid({ twsBins, twaBins, cells }: PolarTextGrid): PolarGrid {
  const targets = cells.map((row) =>
    row.map((text) => (isValidTargetText(text) ? parseNumberText(text) || null : null)),
  );
  return { twsBins, twaBins, targets };
}

export function setCellText(
  grid: PolarTextGrid,
  address: CellAddress,
  text: string,
): PolarTextGrid {
  const cells = grid.cells.map((row) => [...row]);
  cells[address.twaIndex][address.twsIndex] = text;
  return { ...grid, cells };
}

/** Sorts `bins` into `axis`. An existing bin keeps its cells, and a new one gets blank cells. */
function replaceBins(grid: PolarTextGrid, axis: PolarAxis, bins: number[]): PolarTextGrid {
  const sortedBins = [...bins].sort((left, right) => left - right);
  const twsBins = axis === 'twsBins' ? sortedBins : grid.twsBins;
  const twaBins = axis === 'twaBins' ? sortedBins : grid.twaBins;
  const cells = twaBins.map((twaDeg) => {
    const row = grid.cells[grid.twaBins.indexOf(twaDeg)] ?? [];
    return twsBins.map((twsKn) => row[grid.twsBins.indexOf(twsKn)] ?? '');
  });
  return { twsBins, twaBins, cells };
}

export function addBin(grid: PolarTextGrid, axis: PolarAxis, bin: number): PolarTextGrid {
  return replaceBins(grid, axis, [...grid[axis], bin]);
}

export function removeBin(grid: PolarTextGrid, axis: PolarAxis, bin: number): PolarTextGrid {
  const remainingBins = grid[axis].filter((otherBin) => otherBin !== bin);
  return replaceBins(grid, axis, remainingBins);
}

/** The cells of `oldBin` move with it. */
export function changeBin(
  grid: PolarTextGrid,
  axis: PolarAxis,
  oldBin: number,
  newBin: number,
): PolarTextGrid {
  const bins = grid[axis].map((bin) => (bin === oldBin ? newBin : bin));
  return replaceBins({ ...grid, [axis]: bins }, axis, bins);
}

/** Returns the cell `step` cells further in reading order, and wraps at both ends. */
export function getAdjacentCell(
  grid: PolarTextGrid,
  address: CellAddress,
  step: 1 | -1,
): CellAddress {
  const columnCount = grid.twsBins.length;
  const cellCount = columnCount * grid.twaBins.length;
  const index = (address.twaIndex * columnCount + address.twsIndex + step + cellCount) % cellCount;
  return { twaIndex: Math.floor(index / columnCount), twsIndex: index % columnCount };
}
