import type { VmgTarget } from '../track/sample';

export type PolarSource = 'manual' | 'imported' | 'learned';

/** Target boat speeds. Both axes ascend. */
export interface PolarGrid {
  /** Knots. */
  twsBins: number[];
  /** Degrees, in [0, 180]. */
  twaBins: number[];
  /** Knots, as `targets[twaIndex][twsIndex]`. An empty cell is null. */
  targets: (number | null)[][];
  /** A `learned` grid is not interpolated across wide gaps between its angles. */
  source?: PolarSource;
}

export interface PolarTarget {
  speedKn: number;
  /** The target is extrapolated from the filled cells. */
  isEstimated: boolean;
}

export type VmgDirection = 'upwind' | 'downwind';

/** Every method returns null where the polar has no target. `twaDeg` may have either sign. */
export interface PolarLookup {
  getTarget(twsKn: number, twaDeg: number): PolarTarget | null;
  getVmgTarget(twsKn: number, direction: VmgDirection): VmgTarget | null;
}
