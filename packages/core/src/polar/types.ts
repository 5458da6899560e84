/** Target boat speeds. Both axes ascend. */
export interface PolarGrid {
  /** Knots. */
  twsBins: number[];
  /** Degrees, in [0, 180]. */
  twaBins: number[];
  /** Knots, as `targets[twaIndex][twsIndex]`. An empty cell is null. */
  targets: (number | null)[][];
}

export type PolarSource = 'manual' | 'imported' | 'learned';
