import type { Position } from '../geometry';
import type { Leg, SailingStatistics } from '../legs/types';
import type { Manoeuvre } from '../manoeuvres/types';
import type { PolarGrid } from '../polar/types';
import type { HeadingSource, TimeRange, TrackPoint } from '../track/types';
import type { PointOfSail, TackSide, WindRecord, WindRecordSource } from '../wind/types';

export interface SessionInput {
  trackPoints: TrackPoint[];
  windRecords: WindRecord[];
  polar: PolarGrid | null;
  /** Defaults to `course`. */
  headingSource?: HeadingSource;
  /** Restricts the result to one race. The wind is still estimated from the whole track. */
  timeRange?: TimeRange;
}

/** A cleaned track point with its derived values. */
export interface Sample extends Position {
  t: number;
  /** Increases at each pause and at each gap of more than 30 s. */
  segmentIndex: number;
  /** Seconds since the previous sample, and 0 at the start of a segment. */
  durationS: number;
  sogKn: number | null;
  cogDeg: number | null;
  headingDeg: number | null;
  heelDeg: number | null;
  pitchDeg: number | null;
  twdDeg: number | null;
  twsKn: number | null;
  twaDeg: number | null;
  vmgKn: number | null;
  pctPolar: number | null;
  /** The boat is under way and outside every manoeuvre. */
  isSteady: boolean;
}

/** A vertex of the drawn track. No line joins vertices of different segments. */
export type TrackVertex = Pick<Sample, 't' | 'lat' | 'lon' | 'segmentIndex' | 'sogKn' | 'pctPolar'>;

export interface SessionTotals {
  pointCount: number;
  /** Excludes pauses and gaps. */
  durationS: number;
  distanceNm: number;
  avgSogKn: number | null;
  maxSogKn: number | null;
  avgPctPolar: number | null;
}

/** The mean wind that the analysis used. */
export interface SessionWind {
  twdDeg: number;
  twsKn: number | null;
  source: WindRecordSource | 'estimated';
}

/** Everything that Session Summary shows. Plain JSON, of a size that suits storing. */
export interface SessionReport {
  totals: SessionTotals;
  wind: SessionWind | null;
  /** Null when the track's evidence is weak. Computed whether or not wind records exist. */
  estimatedTwdDeg: number | null;
  /** At most 2,000 vertices. */
  vertices: TrackVertex[];
  legs: Leg[];
  manoeuvres: Manoeuvre[];
  pointsOfSail: Record<PointOfSail, Record<TackSide | 'both', SailingStatistics>>;
}

export interface SessionAnalysis {
  report: SessionReport;
  samples: Sample[];
}
