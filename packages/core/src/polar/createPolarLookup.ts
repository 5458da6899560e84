import type { VmgTarget } from '../track/sample';
import {
  buildPolarColumns,
  createVmgTarget,
  getColumnSpeedKn,
  isOutsideColumn,
  type PolarColumn,
} from './polarColumn';
import type { PolarGrid, PolarLookup, PolarTarget, VmgDirection } from './types';

const MAX_TWS_EXTRAPOLATION_KN = 2;

/** The columns at or next to a wind speed. Both are the same column on a bin or outside the range. */
interface ColumnPair {
  twsKn: number;
  lower: PolarColumn;
  upper: PolarColumn;
  upperWeight: number;
}

/** Everything that depends on the wind speed alone. A VMG target is calculated on first use. */
interface WindEntry extends Partial<Record<VmgDirection, VmgTarget | null>> {
  pair: ColumnPair;
}

function findColumnPair(columns: PolarColumn[], twsKn: number): ColumnPair {
  let upperIndex = 0;
  while (upperIndex < columns.length - 1 && columns[upperIndex].twsKn < twsKn) upperIndex++;
  const upper = columns[upperIndex];
  if (upperIndex === 0 || upper.twsKn <= twsKn) {
    return { twsKn, lower: upper, upper, upperWeight: 0 };
  }
  const lower = columns[upperIndex - 1];
  return { twsKn, lower, upper, upperWeight: (twsKn - lower.twsKn) / (upper.twsKn - lower.twsKn) };
}

/** Speed falls with the square root of a lighter wind, and is held in a stronger one. */
function extrapolateSpeedKn(speedKn: number, column: PolarColumn, twsKn: number): number | null {
  if (twsKn <= 0 || Math.abs(twsKn - column.twsKn) > MAX_TWS_EXTRAPOLATION_KN) return null;
  return twsKn < column.twsKn ? speedKn * Math.sqrt(twsKn / column.twsKn) : speedKn;
}

function calculateTarget(pair: ColumnPair, twaDeg: number): PolarTarget | null {
  const { twsKn, lower, upper, upperWeight } = pair;
  const lowerKn = getColumnSpeedKn(lower, twaDeg);
  const upperKn = upper === lower ? null : getColumnSpeedKn(upper, twaDeg);
  if (lowerKn !== null && upperKn !== null) {
    return {
      speedKn: lowerKn + (upperKn - lowerKn) * upperWeight,
      isEstimated: isOutsideColumn(lower, twaDeg) || isOutsideColumn(upper, twaDeg),
    };
  }

  const columnKn = lowerKn ?? upperKn;
  const column = lowerKn === null ? upper : lower;
  const speedKn = columnKn === null ? null : extrapolateSpeedKn(columnKn, column, twsKn);
  if (speedKn === null) return null;
  return { speedKn, isEstimated: twsKn !== column.twsKn || isOutsideColumn(column, twaDeg) };
}

function calculateVmgTarget(pair: ColumnPair, direction: VmgDirection): VmgTarget | null {
  const lower = pair.lower.vmgTargets[direction];
  const upper = pair.upper.vmgTargets[direction];
  const isInRange = pair.lower.twsKn <= pair.twsKn && pair.twsKn <= pair.upper.twsKn;
  if (!lower || !upper || !isInRange) return null;
  // In a changing wind this runs for every sample, where calling `interpolateValue` is slower.
  return createVmgTarget({
    twaDeg: lower.twaDeg + (upper.twaDeg - lower.twaDeg) * pair.upperWeight,
    speedKn: lower.speedKn + (upper.speedKn - lower.speedKn) * pair.upperWeight,
  });
}

/** Indexes `grid` once, so create one lookup for a whole track. */
export function createPolarLookup(grid: PolarGrid): PolarLookup {
  const columns = buildPolarColumns(grid);
  if (columns.length === 0) return { getTarget: () => null, getVmgTarget: () => null };

  // Consecutive samples usually have the same wind speed.
  let cachedEntry: WindEntry = { pair: findColumnPair(columns, 0) };
  function getWindEntry(twsKn: number): WindEntry {
    if (cachedEntry.pair.twsKn !== twsKn) cachedEntry = { pair: findColumnPair(columns, twsKn) };
    return cachedEntry;
  }

  return {
    getTarget: (twsKn, twaDeg) => calculateTarget(getWindEntry(twsKn).pair, Math.abs(twaDeg)),
    getVmgTarget(twsKn, direction) {
      const entry = getWindEntry(twsKn);
      return (entry[direction] ??= calculateVmgTarget(entry.pair, direction));
    },
  };
}
