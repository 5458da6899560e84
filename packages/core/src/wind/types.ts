import type { TimeRange } from '../track/types';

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

/** Whether `source` gives a direction that varies with time, in place of the wind records'. */
export function isSeriesSource(source: WindSource): source is 'instrument' | 'fleet' | 'track' {
  return source === 'instrument' || source === 'fleet' || source === 'track';
}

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

export type WindField = 'twdDeg' | 'twsKn';

/** One point of a wind series. */
export type WindPoint = Omit<WindRecord, 'source'>;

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

/** How a track got its wind. A wind that is exact, or measured throughout, has no estimate. */
export interface WindOrigin extends WindEstimate {
  /** The source of most sailing samples' direction. Null without a wind. */
  source: WindSource | null;
  /** False if `source` gave one constant direction between records. */
  hasSeries: boolean;
  /** The instrument wind that was used. */
  loggedSeries: WindPoint[];
  resolveRecordedWind: WindResolver;
}

/** The mean wind that the analysis used while the boat was sailing. */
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

/** One interval of a shift timeline. */
export interface WindShift {
  /** The middle of the interval. */
  t: number;
  twdDeg: number;
  /** `twdDeg` less the timeline's mean. Positive is a veer (right shift). */
  shiftDeg: number;
}

export interface ShiftTimeline {
  meanTwdDeg: number;
  timeline: WindShift[];
}

/** What the shifts were worth on one beat, against the same speeds and angles in its mean wind. */
export interface ShiftGain {
  /** Metres to windward. Negative is a loss. */
  gainM: number;
  /** Lifted time as a percentage of `shiftedS`. Null in a steady wind. */
  liftedTackPct: number | null;
  /** The time spent either lifted or headed. */
  shiftedS: number;
}

/** The wind on one upwind leg. */
export interface BeatWind extends ShiftTimeline, TimeRange {
  legIndex: number;
}

/** The wind on all the upwind legs together, and on each. */
export interface ShiftAnalysis extends ShiftTimeline {
  beats: BeatWind[];
  /** The mean of `summarizeManoeuvres`. */
  tackingAngleDeg: number | null;
  /** Only the beats that have a tack, and whose wind an instrument logged. */
  legGains: (ShiftGain & { legIndex: number })[];
  /** Over the beats of `legGains`. */
  liftedTackPct: number | null;
}
