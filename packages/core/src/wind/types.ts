/** `manual` and `observed` records are the sailor's; `marine` records come from the model. */
export type WindRecordSource = 'manual' | 'observed' | 'marine';

export interface WindRecord {
  /** Epoch milliseconds. */
  t: number;
  /** The true direction that the wind comes from, in [0, 360). */
  twdDeg: number;
  twsKn: number | null;
  source: WindRecordSource;
}

export const TACK_SIDES = ['port', 'starboard'] as const;

/** The side that the wind comes over. A positive TWA is port tack. */
export type TackSide = (typeof TACK_SIDES)[number];

export type PointOfSail = 'upwind' | 'reach' | 'downwind';

/** The wind at one time. `source` is that of the record that gave the direction. */
export type ResolvedWind = Omit<WindRecord, 't'>;

/** Returns the wind at epoch milliseconds `t`, or null without wind records. */
export type WindResolver = (t: number) => ResolvedWind | null;

/** One interval of the shift timeline. Both angles are null where the wind is unknown. */
export interface WindShift {
  /** The middle of the interval. */
  t: number;
  twdDeg: number | null;
  /** `twdDeg` less the timeline's mean. Positive is a veer (right shift). */
  shiftDeg: number | null;
}

/** Wind direction inferred from close-hauled headings. */
export interface ShiftAnalysis {
  meanTwdDeg: number;
  tackingAngleDeg: number;
  /** At most 360 equal intervals that cover the whole session. */
  timeline: WindShift[];
  /** Lifted time as a percentage of lifted and headed time. Null with no shift or few tacks. */
  liftedTackPct: number | null;
  /**
   * Metres to windward won (positive) or lost against each beat's mean wind. A beat is left out
   * unless its track shows which of the two it was.
   */
  legGains: { legIndex: number; gainM: number; liftedTackPct: number | null }[];
}
