import type { TimeRange } from '../track/types';
import type { PointOfSail } from '../wind/types';

/** Time-weighted figures for a set of samples. A mean without data is null. */
export interface SailingStatistics {
  durationS: number;
  distanceNm: number;
  /** Knots. */
  avgSog: number | null;
  /** Knots, signed: positive towards the wind. */
  avgVmg: number | null;
  avgPctPolar: number | null;
  /** Mean of |TWA|. */
  avgTwaDeg: number | null;
  avgTwsKn: number | null;
  /** Mean of |heel|. */
  avgHeelDeg: number | null;
  avgPitchDeg: number | null;
}

export interface Leg extends TimeRange, SailingStatistics {
  index: number;
  type: PointOfSail;
}
