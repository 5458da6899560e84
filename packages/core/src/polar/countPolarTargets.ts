import type { PolarGrid } from './types';

export function countPolarTargets(grid: PolarGrid): number {
  return grid.targets.flat().filter((speedKn) => speedKn !== null).length;
}
