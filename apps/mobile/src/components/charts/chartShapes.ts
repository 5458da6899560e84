import { findMinBy } from '@luffline/core';
import { line } from 'd3-shape';

import type { Theme } from '@/theme/palettes';

import { createCirclePathData } from '../svgPaths';
import type { ChartLayout } from './chartLayout';
import type { ChartMarker, ChartPoint, ChartSeries } from './types';

const DOT_RADIUS = 3;
const MARKER_RADIUS = 4.5;

export function getSeriesColor(series: ChartSeries, index: number, theme: Theme): string {
  return series.color ?? theme.chartSeries[index % theme.chartSeries.length];
}

export function createLinePathData(points: ChartPoint[], { xScale, yScale }: ChartLayout): string {
  const generateLine = line<ChartPoint>()
    .defined(({ y }) => y !== null)
    .x(({ x }) => xScale(x))
    .y(({ y }) => yScale(y ?? 0))
    .digits(1);
  return generateLine(points) ?? '';
}

export function createDotsPathData(points: ChartPoint[], { xScale, yScale }: ChartLayout): string {
  return points
    .map(({ x, y }) => (y === null ? '' : createCirclePathData(xScale(x), yScale(y), DOT_RADIUS)))
    .join('');
}

/** Returns the outline of `marker`, centred on the chart coordinates `left` and `top`. */
export function createMarkerPathData(marker: ChartMarker, left: number, top: number): string {
  return marker.y === undefined
    ? `M${left.toFixed(1)} ${top - 4}l4.5 8h-9z`
    : createCirclePathData(left, top, MARKER_RADIUS);
}

/** Groups markers by label, in alphabetical order. */
export function groupMarkers(markers: ChartMarker[]): ChartMarker[][] {
  const labels = new Set(markers.map(({ label }) => label));
  return [...labels].sort().map((label) => markers.filter((marker) => marker.label === label));
}

/** Returns the `x` of the point of any series that is closest to `x`, or null without points. */
export function findNearestX(series: ChartSeries[], x: number): number | null {
  const points = series.flatMap((entry) => entry.points);
  return points.length > 0 ? findMinBy(points, (point) => Math.abs(point.x - x)).x : null;
}
