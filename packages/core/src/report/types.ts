import type { Leg, MarkLaylines, PointOfSailStatistics } from '../legs/types';
import type { Manoeuvre } from '../manoeuvres/types';
import type { ExcludedPeriod, ResolvedRace } from '../races/types';
import type { StartReport } from '../start/types';
import type { Sample } from '../track/sample';
import type { ShiftAnalysis, WindReport } from '../wind/types';

/** A vertex of the drawn track. No line joins vertices of different segments. */
export type TrackVertex = Pick<
  Sample,
  't' | 'lat' | 'lon' | 'segmentIndex' | 'isSailing' | 'sogKn' | 'pctPolar'
>;

export interface SessionTotals {
  pointCount: number;
  /** Excludes pauses, gaps and periods that are not sailing, as the values below do. */
  durationS: number;
  distanceNm: number;
  avgSogKn: number | null;
  maxSogKn: number | null;
  maxSogT: number | null;
  avgPctPolar: number | null;
}

/** Mean heel and trim over one interval. Both are null where the phone was not levelled. */
export interface HeelTrimPoint {
  /** The middle of the interval. */
  t: number;
  /** Mean of |heel|, with the sign of the side that the boat mostly heeled to. */
  heelDeg: number | null;
  pitchDeg: number | null;
}

/** The values that are aggregated over a whole session, and again over each race. */
export interface PeriodSummary extends WindReport {
  totals: SessionTotals;
  /** Steady sailing only. */
  pointsOfSail: PointOfSailStatistics;
  /** At most 360 equal intervals. Empty if the period has no heel or trim. */
  heelTrimSeries: HeelTrimPoint[];
}

export interface RaceReport extends ResolvedRace {
  /** Null when the gun is outside the track or inside a gap. */
  start: StartReport | null;
  legs: Leg[];
  summary: PeriodSummary;
}

/** What is measured in a session, before its losses are reviewed. */
export interface SessionMeasurements extends PeriodSummary {
  /** At most 2,000 vertices. */
  vertices: TrackVertex[];
  excludedPeriods: ExcludedPeriod[];
  races: RaceReport[];
  /** The legs of every race. A session without races is divided by wind angle instead. */
  legs: Leg[];
  manoeuvres: Manoeuvre[];
  /** Null without a tack from close-hauled to close-hauled. */
  shifts: ShiftAnalysis | null;
  laylines: MarkLaylines[];
}
