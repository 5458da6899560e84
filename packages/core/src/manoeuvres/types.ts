import type { Position } from '../geometry';
import type { TackSide } from '../wind/types';

export type ManoeuvreType = 'tack' | 'gybe';
export type Grade = 'A' | 'B' | 'C' | 'D' | 'E';

export interface Manoeuvre extends Position {
  type: ManoeuvreType;
  /** Epoch milliseconds at which the boat crossed the wind. Unique within a session. */
  t: number;
  /** The tack that the boat was on before the turn. */
  fromSide: TackSide;
  entrySpeedKn: number;
  minSpeedKn: number;
  speedKeptPct: number;
  recoveryS: number;
  grade: Grade;
  turnAngleDeg: number;
  /** Null unless both sides are upwind, or both are downwind. Negative is a gain. */
  distanceLostM: number | null;
  isShallow: boolean;
  /** The entry window overlaps the previous manoeuvre, so `entrySpeedKn` may be low. */
  overlapsPrevious: boolean;
}

export interface SpeedTracePoint {
  /** Seconds after the boat crossed the wind. */
  offsetS: number;
  sogKn: number;
}

/** Means over a set of manoeuvres. A mean without data is null. */
export interface ManoeuvreStatistics {
  count: number;
  avgSpeedKeptPct: number | null;
  avgRecoveryS: number | null;
  avgTurnAngleDeg: number | null;
  avgDistanceLostM: number | null;
}

/** Statistics by type, then by `fromSide`. */
export type ManoeuvreSummary = Record<
  ManoeuvreType,
  Record<TackSide | 'both', ManoeuvreStatistics>
>;
