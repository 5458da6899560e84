import type { Leg } from '../legs/types';
import type { Sample } from '../track/sample';
import type { TimeRange } from '../track/types';
import type { PointOfSail } from '../wind/types';

/** One value for the first boat and one for the second. */
export type Pair<Value> = [Value, Value];

/** Each boat as it passed a mark, or the point where a comparison starts or ends. */
export type Checkpoint = Pair<Sample>;

/** How progress along a leg is measured. */
export interface LegAxis {
  /** `reach` includes every leg that is sailed straight, without tacking or gybing. */
  type: PointOfSail;
  /** Into the wind on a beat, away from it on a run, and the rhumb line on a reach. */
  bearingDeg: number;
}

/**
 * A leg that both boats sailed, from the earlier boat's start to the later boat's end. Positive
 * gaps and gains favour the first boat.
 */
export interface SharedLeg extends LegAxis, TimeRange, Pick<Leg, 'name' | 'raceNumber'> {
  start: Checkpoint;
  end: Checkpoint;
  /** False for a leg that ends where the comparison does. */
  endsAtMark: boolean;
  /** How long before the second boat the first one reached `end`. */
  gapS: number;
  /** The change of `gapS` over the leg. */
  gainS: number;
}

export interface Lead {
  /** Positive when the first boat is ahead. */
  distanceM: number;
  /** The leg that the leading boat is on. */
  leg: SharedLeg;
}

export interface SpeedAtTwa {
  /** The middle of a bin of |TWA|. */
  twaDeg: number;
  /** Null when the boat spent too little time in the bin. */
  sogKn: number | null;
}
