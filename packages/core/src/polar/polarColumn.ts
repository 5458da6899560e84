import { RADIANS_PER_DEG } from '../geometry';
import { findMaxBy, findMinBy } from '../math';
import type { VmgTarget } from '../track/sample';
import { calculateVmgKn } from '../wind/windAngles';
import type { PolarGrid, VmgDirection } from './types';

const MAX_FIRST_TWA_TO_EXTEND_DEG = 55;
const MIN_EXTENDED_TWA_DEG = 35;
const EXTENDED_SPEED_LOSS_PER_DEG = 0.01;
const MIN_LAST_TWA_TO_EXTEND_DEG = 150;
const MAX_CLOSE_HAULED_TWA_DEG = 50;
const MAX_LEARNED_GAP_DEG = 30;
/** A closer learned bin holds mostly lifts that the wind records missed. */
const MIN_LEARNED_TARGET_TWA_DEG = 35;

interface ColumnPoint {
  twaDeg: number;
  speedKn: number;
}

/** The filled cells of one wind speed, indexed for lookup in constant time. */
export interface PolarColumn {
  twsKn: number;
  /** At least one, in ascending order of TWA. */
  points: ColumnPoint[];
  /** For each whole degree, the index of the first point at or above it. */
  pointIndexByDeg: number[];
  maxGapDeg: number;
  vmgTargets: Record<VmgDirection, VmgTarget | null>;
}

export function createVmgTarget({ twaDeg, speedKn }: ColumnPoint): VmgTarget {
  return { twaDeg, speedKn, vmgKn: calculateVmgKn(speedKn, twaDeg) };
}

/** A direction has no target if its best VMG is in the column's first or last cell, outside racing angles. */
function findVmgTargets(points: ColumnPoint[], minTwaDeg: number): PolarColumn['vmgTargets'] {
  const candidates = points.filter((point) => point.twaDeg >= minTwaDeg).map(createVmgTarget);
  if (candidates.length === 0) return { upwind: null, downwind: null };

  const upwind = findMaxBy(candidates, ({ vmgKn }) => vmgKn);
  const downwind = findMinBy(candidates, ({ vmgKn }) => vmgKn);
  const isUpwindTruncated = upwind === candidates[0] && upwind.twaDeg > MAX_CLOSE_HAULED_TWA_DEG;
  const isDownwindTruncated =
    downwind === candidates[candidates.length - 1] && downwind.twaDeg < MIN_LAST_TWA_TO_EXTEND_DEG;
  return {
    upwind: isUpwindTruncated || upwind.twaDeg >= 90 ? null : upwind,
    downwind: isDownwindTruncated || downwind.twaDeg <= 90 ? null : downwind,
  };
}

/** Returns the columns of `grid` that have a filled cell, in ascending order of TWS. */
export function buildPolarColumns(grid: PolarGrid): PolarColumn[] {
  const isLearned = grid.source === 'learned';
  return grid.twsBins.flatMap((twsKn, twsIndex) => {
    const points = grid.twaBins.flatMap((twaDeg, twaIndex) => {
      const speedKn = grid.targets[twaIndex][twsIndex];
      return speedKn ? [{ twaDeg, speedKn }] : [];
    });
    if (points.length === 0) return [];
    return {
      twsKn,
      points,
      pointIndexByDeg: Array.from({ length: 181 }, (_, wholeDeg) =>
        points.findIndex((point) => point.twaDeg >= wholeDeg),
      ),
      maxGapDeg: isLearned ? MAX_LEARNED_GAP_DEG : Infinity,
      vmgTargets: findVmgTargets(points, isLearned ? MIN_LEARNED_TARGET_TWA_DEG : 0),
    };
  });
}

export function isOutsideColumn({ points }: PolarColumn, twaDeg: number): boolean {
  return twaDeg < points[0].twaDeg || twaDeg > points[points.length - 1].twaDeg;
}

function extrapolateUpwindKn(first: ColumnPoint, twaDeg: number): number | null {
  if (first.twaDeg > MAX_FIRST_TWA_TO_EXTEND_DEG || twaDeg < MIN_EXTENDED_TWA_DEG) return null;
  return first.speedKn * (1 - EXTENDED_SPEED_LOSS_PER_DEG * (first.twaDeg - twaDeg));
}

/** Returns the speed at `twaDeg` that has the same VMG as `last`. */
function extrapolateDownwindKn(last: ColumnPoint, twaDeg: number): number | null {
  if (last.twaDeg < MIN_LAST_TWA_TO_EXTEND_DEG) return null;
  return createVmgTarget(last).vmgKn / Math.cos(twaDeg * RADIANS_PER_DEG);
}

/** Returns the target of `column` at `twaDeg`, which must be in [0, 180]. */
export function getColumnSpeedKn(column: PolarColumn, twaDeg: number): number | null {
  const { points } = column;
  const last = points[points.length - 1];
  if (twaDeg < points[0].twaDeg) return extrapolateUpwindKn(points[0], twaDeg);
  if (twaDeg > last.twaDeg) return extrapolateDownwindKn(last, twaDeg);

  let upperIndex = column.pointIndexByDeg[Math.floor(twaDeg)];
  while (points[upperIndex].twaDeg < twaDeg) upperIndex++;
  const upper = points[upperIndex];
  if (upper.twaDeg === twaDeg) return upper.speedKn;

  const lower = points[upperIndex - 1];
  const gapDeg = upper.twaDeg - lower.twaDeg;
  if (gapDeg > column.maxGapDeg) return null;
  return lower.speedKn + ((upper.speedKn - lower.speedKn) * (twaDeg - lower.twaDeg)) / gapDeg;
}
