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

/** One point of a wind series. */
export type WindPoint = Omit<WindRecord, 'source'>;

/**
 * Where the analysis got its wind direction. `track` follows the boat's tacks around a wind
 * record, and `estimated` had no record to start from.
 */
export const WIND_SOURCES = [
  'instrument',
  'fleet',
  'track',
  'manual',
  'observed',
  'marine',
  'estimated',
] as const;

export type WindSource = (typeof WIND_SOURCES)[number];

export interface WindInput {
  windRecords: WindRecord[];
  /** Uses `windRecords`, if there are any, in place of every other source. */
  isWindExact?: boolean;
  /** The wind that boats sailing together share, in order of time. */
  fleetWindSeries?: WindPoint[];
}

/** The wind direction that a track suggests by itself. */
export interface WindEstimate {
  /** Null when the evidence is weak or ambiguous. */
  estimatedTwdDeg: number | null;
  /** The estimate alone, or the two likeliest directions if it is ambiguous, likelier first. */
  candidateTwdsDeg: number[];
}

/** How a track got its wind. It has an estimate only if no other source gave a direction. */
export interface WindOrigin extends WindEstimate {
  /** The source of most samples' direction. Null without a wind. */
  source: WindSource | null;
  resolveRecordedWind: WindResolver;
}

/** The mean wind that the analysis used. */
export interface SessionWind {
  twdDeg: number;
  twsKn: number | null;
  source: WindSource;
}

export interface WindReport extends WindEstimate {
  wind: SessionWind | null;
  /** The mean of the wind records, whether or not the analysis used them. */
  recordedWind: ResolvedWind | null;
  /** The mean wind of each minute that has samples. `t` is its middle sample's. */
  windSeries: WindPoint[];
}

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
