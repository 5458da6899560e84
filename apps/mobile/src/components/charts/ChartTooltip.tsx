import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUnits } from '@/hooks/useUnits';
import { createStylesHook, radii, spacing, useTheme } from '@/theme';

import { Text } from '../Text';
import type { ChartLayout } from './chartLayout';
import { getSeriesColor } from './chartShapes';
import { formatAxisValue, formatXValue } from './formatAxis';
import type { ChartData } from './types';

interface ChartTooltipProps {
  x: number;
  layout: ChartLayout;
  chartData: ChartData;
}

const DOT_SIZE = 10;

/**
 * Shows the value of each series that has a point at exactly `x`. It is made of views above the
 * SVG, because any change inside an SVG rasterises all of it again.
 */
export function ChartTooltip({ x, layout, chartData }: ChartTooltipProps): ReactElement {
  const units = useUnits();
  const theme = useTheme();
  const styles = useStyles();
  const { top, bottom } = layout.plotArea;
  const left = layout.xScale(x);
  const side = left > layout.width / 2 ? { left: layout.plotArea.left } : { right: 0 };
  const readings = chartData.series.flatMap((series, index) => {
    const point = series.points.find((candidate) => candidate.x === x);
    const color = getSeriesColor(series, index, theme);
    return point ? [{ label: series.label, y: point.y, color }] : [];
  });

  return (
    <>
      <View style={[styles.cursor, { left, top, height: bottom - top }]} />
      {readings.map(({ y, color }, index) =>
        y === null ? null : (
          <View
            key={index}
            style={[styles.dot, { left, top: layout.yScale(y), backgroundColor: color }]}
          />
        ),
      )}
      <View style={[styles.tooltip, side]}>
        <Text variant="caption" color="secondaryText">
          {formatXValue(x, chartData.xAxis, layout, units)}
        </Text>
        {readings.map(({ label, y }, index) => (
          <Text key={index} variant="caption" numberOfLines={1}>
            <Text variant="number">{formatAxisValue(y, chartData.yAxis, units)}</Text>
            {chartData.series.length > 1 && ` ${label}`}
          </Text>
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  cursor: { position: 'absolute', width: 2, marginLeft: -1, backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  tooltip: {
    position: 'absolute',
    top: 0,
    maxWidth: '80%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.secondaryText,
    backgroundColor: colors.surface,
  },
}));
