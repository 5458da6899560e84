import type { Position } from '../geometry';
import type { TackSide } from '../wind/types';

export type ManoeuvreType = 'tack' | 'gybe';
export type Grade = 'A' | 'B' | 'C' | 'D' | 'E';

/**
 * Means, rankings and advice use `racing` turns only. In a session without races, those are the
 * turns that are neither a `rounding`, which changes the point of sail, nor one of a `quickPair`.
 */
export type ManoeuvreContext = 'racing' | 'preStart' | 'rounding' | 'quickPair' | 'outsideRace';

export interface MeasuredTurn extends Position {
  type: ManoeuvreType;
  /** Epoch milliseconds at which the boat crossed the wind. Unique within a session. */
  t: number;
  /** The tack that the boat was on before the turn. */
  fromSide: TackSide;
  entrySpeedKn: number;
  minSpeedKn: number;
  speedKeptPct: number;
  recoveryS: number;
  /** Null if the fixes are too far apart to show the speed lost. */
  grade: Grade | null;
  turnAngleDeg: number;
  /** Null unless both sides are upwind, or both are downwind. Negative is a gain. */
  distanceLostM: number | null;
  isShallow: boolean;
  /** The entry window overlaps the previous manoeuvre, so `entrySpeedKn` may be low. */
  overlapsPrevious: boolean;
}

export interface Manoeuvre extends MeasuredTurn {
  context: ManoeuvreContext;
}

export interface SpeedTracePoint {
  /** Seconds after the boat crossed the wind. */
  offsetS: number;
  sogKn: number;
}

/** Means over racing manoeuvres. A mean without data is null. */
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
