import type { LossCause } from '../debrief/causes';
import type { Position } from '../geometry';

/** `sog` is the fallback where the polar has no target. */
export type ProgressMetric = 'pctPolar' | 'sog';

/** Includes `minKn` and excludes `maxKn`, which is null for the highest band. */
export interface WindBand {
  minKn: number;
  maxKn: number | null;
}

/** Seconds lost in an hour for `speed`, and otherwise at each start, turn, mark or beat. */
export type LossRates = Partial<Record<LossCause, number>>;

/** One session's steady sailing in one wind band. */
export interface BandAggregate {
  /** An index into `WIND_BANDS`. */
  bandIndex: number;
  avgSogKn: number;
  avgPctPolar: number | null;
  /** Absent in a row that release 1.0.0 stored, until its session is analysed again. */
  lossRatesS?: LossRates;
}

/** One session's steady sailing in one grid square. A tuple, because hundreds are stored as JSON. */
export type CellAggregate = [
  rowIndex: number,
  columnIndex: number,
  durationS: number,
  avgSogKn: number,
  avgPctPolar: number | null,
];

/** All that Progress needs of a session's track. Its size is bounded. */
export interface SessionAggregates {
  hasWindSpeed: boolean;
  bands: BandAggregate[];
  cells: CellAggregate[];
}

export interface ProgressSession extends Omit<SessionAggregates, 'cells'> {
  id: string;
  name: string;
  startedAt: number;
  venueLat: number | null;
  venueLon: number | null;
  /** Changes whenever the session's aggregates do. */
  inputRevision: number;
}

export interface BandResult {
  session: ProgressSession;
  /** In the unit of the band's metric, or a loss rate. */
  value: number;
}

export interface ResultSeries {
  /** Oldest first. */
  results: BandResult[];
  /** The least-squares line at the first and last result. Null with fewer than three results. */
  trend: { startValue: number; endValue: number } | null;
}

export interface CauseProgress extends ResultSeries {
  cause: LossCause;
}

export interface BandProgress extends ResultSeries {
  band: WindBand;
  metric: ProgressMetric;
  best: BandResult | null;
  /** The best result other than the latest. */
  previousBest: BandResult | null;
  /** The causes that have at least one result. */
  causes: CauseProgress[];
}

/** The position is that of the venue's first session. */
export interface Venue extends Position {
  /** Oldest first. */
  sessions: ProgressSession[];
}

export interface Heatmap {
  metric: ProgressMetric;
  /** Squares centred on their positions. */
  cells: (Position & { sizeM: number; value: number })[];
}
