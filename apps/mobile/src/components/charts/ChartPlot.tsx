import { Fragment, memo, type ReactElement } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import { spacing, useTheme } from '@/theme';

import { SvgLabel } from '../SvgLabel';
import type { ChartLayout } from './chartLayout';
import {
  createDotsPathData,
  createLinePathData,
  createMarkerPathData,
  getSeriesColor,
  groupMarkers,
} from './chartShapes';
import { MarkerPath, SeriesPath } from './ChartSymbols';
import type { ChartData, ChartMarker, ReferenceLine } from './types';

function ChartGrid({ layout }: { layout: ChartLayout }): ReactElement {
  const { colors } = useTheme();
  const { fontSize, height, xTicks, yTicks } = layout;
  const { left, right, top, bottom } = layout.plotArea;
  const lineProps = { stroke: colors.border, strokeOpacity: 0.6 };
  const labelProps = { fontSize, color: colors.secondaryText };
  const xLabelY = height - fontSize / 2 - 1;
  const yLabelX = left - spacing.xs - 2;

  return (
    <>
      {yTicks.map(({ offset, label }) => (
        <Fragment key={offset}>
          <Line {...lineProps} x1={left} x2={right} y1={offset} y2={offset} />
          <SvgLabel {...labelProps} text={label} x={yLabelX} y={offset} textAnchor="end" />
        </Fragment>
      ))}
      {xTicks.map(({ offset, label }) => (
        <Fragment key={offset}>
          <Line {...lineProps} x1={offset} x2={offset} y1={top} y2={bottom} />
          <SvgLabel {...labelProps} text={label} x={offset} y={xLabelY} textAnchor="middle" />
        </Fragment>
      ))}
      <Line stroke={colors.border} x1={left} x2={right} y1={bottom} y2={bottom} />
    </>
  );
}

interface ChartPlotProps {
  chartData: ChartData;
  layout: ChartLayout;
}

function createReferencePathData({ axis, value }: ReferenceLine, layout: ChartLayout): string {
  const { left, right, top, bottom } = layout.plotArea;
  return axis === 'x'
    ? `M${layout.xScale(value)} ${top}V${bottom}`
    : `M${left} ${layout.yScale(value)}H${right}`;
}

function createMarkersPathData(markers: ChartMarker[], layout: ChartLayout): string {
  const axisTop = layout.plotArea.bottom - 5;
  return markers
    .map((marker) => {
      const top = marker.y === undefined ? axisTop : layout.yScale(marker.y);
      return createMarkerPathData(marker, layout.xScale(marker.x), top);
    })
    .join('');
}

/** Returns the anchor of a vertical line's label, on the side of the line that has room. */
function calculateLabelAnchor(
  { value }: ReferenceLine,
  { plotArea: { left, right, top }, fontSize, xScale }: ChartLayout,
): { x: number; y: number; textAnchor: 'start' | 'end' } {
  const margin = fontSize / 2 + spacing.xs;
  const lineX = xScale(value);
  return lineX < (left + right) / 2
    ? { x: lineX + spacing.xs, y: top + margin, textAnchor: 'start' }
    : { x: lineX - spacing.xs, y: top + margin, textAnchor: 'end' };
}

export const ChartPlot = memo(function ChartPlot({
  chartData,
  layout,
}: ChartPlotProps): ReactElement {
  const theme = useTheme();
  const { referenceLines = [], markers = [] } = chartData;

  return (
    <Svg width={layout.width} height={layout.height} aria-hidden>
      <ChartGrid layout={layout} />
      <Path
        d={referenceLines.map((line) => createReferencePathData(line, layout)).join('')}
        stroke={theme.colors.secondaryText}
        strokeDasharray={[3, 3]}
      />
      {chartData.series.map((series, index) => {
        const color = getSeriesColor(series, index, theme);
        const pathData = createLinePathData(series.points, layout);
        return (
          <Fragment key={index}>
            <SeriesPath pathData={pathData} color={color} isDashed={series.isDashed} />
            {series.hasDots && <Path d={createDotsPathData(series.points, layout)} fill={color} />}
          </Fragment>
        );
      })}
      {groupMarkers(markers).map((group) => (
        <MarkerPath
          key={group[0].label}
          marker={group[0]}
          pathData={createMarkersPathData(group, layout)}
        />
      ))}
      {referenceLines.map((line, index) =>
        line.axis === 'x' && line.label ? (
          <SvgLabel
            key={index}
            {...calculateLabelAnchor(line, layout)}
            text={line.label}
            fontSize={layout.fontSize}
            color={theme.colors.text}
            outlineColor={theme.colors.surface}
          />
        ) : null,
      )}
    </Svg>
  );
});
