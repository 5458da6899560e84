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
  /** Null unless both sides are on the same point of sail. */
  distanceLostM: number | null;
  isShallow: boolean;
  /** The entry window overlaps the previous manoeuvre, so `entrySpeedKn` may be low. */
  overlapsPrevious: boolean;
}
