import type { Position } from '../geometry';
import type { LegKind } from '../races/types';
import type { TimeRange } from '../track/types';
import type { PointOfSail, TackSide } from '../wind/types';

/** Time-weighted values for a set of samples. A mean without data is null. */
export interface SailingStatistics {
  durationS: number;
  distanceNm: number;
  /** Knots. */
  avgSog: number | null;
  /** Null unless the log gave a plausible speed for at least half of the time. */
  avgStwKn: number | null;
  /** Knots, signed: positive towards the wind. */
  avgVmg: number | null;
  avgPctPolar: number | null;
  /** The speed behind `avgPctPolar`: through the water, over the ground, or each in part. */
  polarSpeedSource: 'water' | 'ground' | 'mixed' | null;
  /** Mean of |TWA|. */
  avgTwaDeg: number | null;
  avgTwsKn: number | null;
  /** Mean of |heel|. */
  avgHeelDeg: number | null;
  avgPitchDeg: number | null;
  /** The polar's boat speed at its best VMG. Null on a reach. */
  targetSpeedKn: number | null;
  /** The polar's best VMG angle. Null on a reach, or if the polar does not reach that angle. */
  targetTwaDeg: number | null;
  /** VMG as a percentage of the polar's best. Null on a reach. */
  pctTargetVmg: number | null;
  /** Most of the targets came from beyond the polar's filled cells. */
  isTargetEstimated: boolean;
}

export type PointOfSailStatistics = Record<
  PointOfSail,
  Record<TackSide | 'both', SailingStatistics>
>;

/** "Beat 2" is the second beat of its race, or of a session without races. */
export interface LegName {
  kind: LegKind;
  number: number;
}

export interface Leg extends TimeRange, SailingStatistics {
  /** Counts through the whole session. */
  index: number;
  /** Null in a session without races. */
  raceNumber: number | null;
  name: LegName;
  /** A broad reach has the type `downwind` and the name of a reach. */
  type: PointOfSail;
}

/** The two laylines to the mark at the end of an upwind leg. */
export interface MarkLaylines {
  legIndex: number;
  /** Epoch milliseconds at which the boat reached the mark. */
  t: number;
  mark: Position;
  /** The wind at the last tack if the boat's courses show it, and otherwise the session's. */
  twdDeg: number;
  /** The session's median |TWA| in steady upwind sailing. */
  twaDeg: number;
  /** The downwind end of the layline that is sailed on each tack. */
  ends: Record<TackSide, Position>;
  /** The layline that `overstoodM` is measured from. Null if the leg has no tack. */
  approachSide: TackSide | null;
  /** How far beyond that layline the last tack was. Null if the boat's speed does not confirm it. */
  overstoodM: number | null;
}
