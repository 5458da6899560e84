import type { Unit } from '@luffline/protocol';

export interface ChartPoint {
  x: number;
  /** Null leaves a gap in the line. */
  y: number | null;
}

export interface ChartSeries {
  label: string;
  /** In ascending order of `x`. */
  points: ChartPoint[];
  /** Defaults to the theme's `chartSeries` colour at the series' index. */
  color?: string;
  isDashed?: boolean;
  hasDots?: boolean;
}

export interface ChartAxis {
  label: string;
  /** Values are in the stored unit. The chart converts those of the y axis. */
  unit?: Unit;
  /** The precision of a value that is read by touch. Defaults to 0. */
  decimalCount?: number;
  /** Defaults to the extent of the series and reference lines. */
  domain?: [number, number];
  /** Formats ticks and readings, without the unit. */
  formatValue?(value: number): string;
}

/** The values of a `time` axis are epoch milliseconds. */
export type ChartXAxis = ChartAxis | 'time';

export interface ReferenceLine {
  /** The axis that `value` lies on, so `y` gives a horizontal line. */
  axis: 'x' | 'y';
  value: number;
  /** A horizontal line's label is drawn in the legend, because a series may run along the line. */
  label?: string;
}

export interface ChartMarker {
  x: number;
  /** Without `y`, the marker is a triangle on the x axis. */
  y?: number;
  /** Markers with equal labels share one legend entry and the style of the first of them. */
  label: string;
  color: string;
  isHollow?: boolean;
}

/** The plot is redrawn only when one of these changes identity. */
export interface ChartData {
  series: ChartSeries[];
  xAxis: ChartXAxis;
  yAxis: ChartAxis;
  referenceLines?: ReferenceLine[];
  markers?: ChartMarker[];
}
