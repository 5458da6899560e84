import type { Position } from '../geometry';

/** The angle and speed that give the best VMG. */
export interface VmgTarget {
  /** In (0, 180]. */
  twaDeg: number;
  speedKn: number;
  /** Signed: positive upwind and negative downwind. */
  vmgKn: number;
}

/** A cleaned track point with its derived values. */
export interface Sample extends Position {
  t: number;
  /** Increases at each pause and at each gap between fixes. */
  segmentIndex: number;
  /** Seconds since the previous sample, and 0 at the start of a segment. */
  durationS: number;
  sogKn: number | null;
  /** The 5 s mean of `sogKn`, in which an unknown speed counts as 0. */
  smoothedSogKn: number;
  /** Null without a log, and while its reading is implausible. % polar then uses `sogKn`. */
  stwKn: number | null;
  cogDeg: number | null;
  headingDeg: number | null;
  /** The 5 s vector mean of `headingDeg`. */
  smoothedHeadingDeg: number | null;
  heelDeg: number | null;
  pitchDeg: number | null;
  twdDeg: number | null;
  twsKn: number | null;
  twaDeg: number | null;
  vmgKn: number | null;
  pctPolar: number | null;
  /** The polar's best VMG for this point of sail. Null on a reach. */
  vmgTarget: VmgTarget | null;
  /** The target behind `pctPolar` came from beyond the polar's filled cells. */
  isTargetEstimated: boolean;
  /** False while the boat is moored, on land, towed or motoring. */
  isSailing: boolean;
  /** The boat is sailing, under way and outside every manoeuvre. */
  isSteady: boolean;
}
