import type { Leg, MarkLaylines, SailingStatistics } from '../legs/types';
import type { Manoeuvre } from '../manoeuvres/types';
import type { PolarGrid } from '../polar/types';
import type { Sample } from '../track/sample';
import type { HeadingSource, TimeRange, TrackPoint } from '../track/types';
import type { PointOfSail, ShiftAnalysis, TackSide, WindInput, WindReport } from '../wind/types';

export interface SessionInput extends WindInput {
  trackPoints: TrackPoint[];
  polar: PolarGrid | null;
  /** Defaults to `course`. */
  headingSource?: HeadingSource;
  /** Restricts the result to one race. The wind is still estimated from the whole track. */
  timeRange?: TimeRange;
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

/** Mean heel and trim over one interval. Both are null where the phone was not levelled. */
export interface HeelTrimPoint {
  /** The middle of the interval. */
  t: number;
  /** Mean of |heel|, with the sign of the side that the boat mostly heeled to. */
  heelDeg: number | null;
  pitchDeg: number | null;
}

/** Everything that Session Summary shows. Plain JSON, of a size that suits storing. */
export interface SessionReport extends WindReport {
  totals: SessionTotals;
  /** At most 2,000 vertices. */
  vertices: TrackVertex[];
  legs: Leg[];
  manoeuvres: Manoeuvre[];
  /** Steady sailing only. */
  pointsOfSail: Record<PointOfSail, Record<TackSide | 'both', SailingStatistics>>;
  /** Null without a tack from close-hauled to close-hauled. */
  shifts: ShiftAnalysis | null;
  laylines: MarkLaylines[];
  /** At most 360 equal intervals. Empty if the session has no heel or trim. */
  heelTrimSeries: HeelTrimPoint[];
}

export interface SessionAnalysis {
  report: SessionReport;
  samples: Sample[];
}
