import { DAY_MS, MINUTE_MS } from '@luffline/core';
import { scaleLinear, scaleTime, type ScaleLinear } from 'd3-scale';

import { formatTime } from '@/i18n/format';

import type { ChartAxis, ChartData } from './types';

type Scale = ScaleLinear<number, number>;
type Domain = [number, number];

export interface Tick {
  /** Points from the left or top edge of the chart. */
  offset: number;
  label: string;
}

/** All lengths are in points. */
interface ChartDimensions {
  width: number;
  height: number;
  fontSize: number;
  characterWidth: number;
}

export interface ChartLayout extends ChartDimensions {
  plotArea: { left: number; right: number; top: number; bottom: number };
  xScale: Scale;
  yScale: Scale;
  xTicks: Tick[];
  yTicks: Tick[];
}

const PLOT_MARGIN = 8;
const X_TICK_SPACING_CHARACTER_COUNT = 10;
const Y_TICK_SPACING_LINE_COUNT = 3.5;

/** A single value is centred in a domain of `fallbackSpan`. */
function calculateDomain(values: number[], fallbackSpan: number): Domain {
  if (values.length === 0) return [0, fallbackSpan];
  const min = values.reduce((lowest, value) => Math.min(lowest, value));
  const max = values.reduce((highest, value) => Math.max(highest, value));
  const isSingleValue = max - min < fallbackSpan * 1e-6;
  return isSingleValue ? [min - fallbackSpan / 2, min + fallbackSpan / 2] : [min, max];
}

function listAxisValues({ series, referenceLines = [] }: ChartData, axis: 'x' | 'y'): number[] {
  return series
    .flatMap(({ points }) => points.map((point) => point[axis]))
    .filter((value) => value !== null)
    .concat(referenceLines.filter((line) => line.axis === axis).map((line) => line.value));
}

function createNumberTicks(scale: Scale, tickCount: number, axis: ChartAxis): Tick[] {
  const formatValue = axis.formatValue ?? scale.tickFormat(tickCount, 'f');
  return scale
    .ticks(tickCount)
    .map((value) => ({ offset: scale(value), label: formatValue(value) }));
}

/** Whether the domain of a time scale is long enough to be labelled with dates. */
export function spansSeveralDays(scale: Scale): boolean {
  const [startT, endT] = scale.domain();
  return endT - startT >= 2 * DAY_MS;
}

function createTimeTicks(scale: Scale, tickCount: number): Tick[] {
  const times = scaleTime().domain(scale.domain()).ticks(tickCount).map(Number);
  const clockStyle = times.some((t) => t % MINUTE_MS !== 0) ? 'preciseTime' : 'time';
  const dateStyle = times.every((t) => new Date(t).getDate() === 1) ? 'month' : 'dateWithYear';
  const style = spansSeveralDays(scale) ? dateStyle : clockStyle;
  return times.map((t) => ({ offset: scale(t), label: formatTime(t, style) }));
}

/** Drops each x tick whose label would be clipped, or would overlap or repeat the previous one. */
function selectLegibleTicks(ticks: Tick[], { width, characterWidth }: ChartDimensions): Tick[] {
  const legibleTicks: Tick[] = [];
  let minLeft = 0;
  for (const tick of ticks) {
    const halfWidth = (tick.label.length * characterWidth) / 2;
    const isUnobstructed = tick.offset - halfWidth >= minLeft && tick.offset + halfWidth <= width;
    if (isUnobstructed && tick.label !== legibleTicks.at(-1)?.label) {
      legibleTicks.push(tick);
      minLeft = tick.offset + halfWidth + characterWidth;
    }
  }
  return legibleTicks;
}

export function createChartLayout(chartData: ChartData, dimensions: ChartDimensions): ChartLayout {
  const { xAxis, yAxis } = chartData;
  const { width, height, fontSize, characterWidth } = dimensions;

  const top = PLOT_MARGIN;
  const bottom = height - fontSize - PLOT_MARGIN;
  const yTickCount = Math.max(2, (bottom - top) / (fontSize * Y_TICK_SPACING_LINE_COUNT));
  const yDomain = yAxis.domain ?? calculateDomain(listAxisValues(chartData, 'y'), 2);
  const yScale = scaleLinear(yDomain, [bottom, top]).clamp(true);
  if (!yAxis.domain) yScale.nice(yTickCount);
  const yTicks = createNumberTicks(yScale, yTickCount, yAxis);

  const yLabelLength = Math.max(2, ...yTicks.map(({ label }) => label.length));
  const left = yLabelLength * characterWidth + PLOT_MARGIN;
  const right = width - 1.5 * characterWidth;
  const xTickCount = Math.max(2, width / (characterWidth * X_TICK_SPACING_CHARACTER_COUNT));
  const xValues = listAxisValues(chartData, 'x');
  const xDomain =
    xAxis === 'time'
      ? calculateDomain(xValues, 4 * DAY_MS)
      : (xAxis.domain ?? calculateDomain(xValues, 2));
  const xScale = scaleLinear(xDomain, [left, right]).clamp(true);
  const xTicks =
    xAxis === 'time'
      ? createTimeTicks(xScale, xTickCount)
      : createNumberTicks(xScale, xTickCount, xAxis);

  return {
    ...dimensions,
    plotArea: { left, right, top, bottom },
    xScale,
    yScale,
    xTicks: selectLegibleTicks(xTicks, dimensions),
    yTicks,
  };
}
