import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useUnits } from '@/hooks/useUnits';
import { MONOSPACE_CHARACTER_WIDTH, spacing } from '@/theme';

import { createHorizontalPan } from '../createHorizontalPan';
import { Text } from '../Text';
import { createChartLayout, type ChartLayout } from './chartLayout';
import { ChartLegend } from './ChartLegend';
import { ChartPlot } from './ChartPlot';
import { findNearestX } from './chartShapes';
import { ChartTooltip } from './ChartTooltip';
import { convertChartData } from './convertChartData';
import { formatAxisTitle } from './formatAxis';
import type { ChartData } from './types';

interface LineChartProps extends ChartData {
  /** What the chart shows, for screen readers. */
  description: string;
  height?: number;
  /** Renders a control above the plot, which then takes no touches of its own. */
  renderOverlay?(layout: ChartLayout): ReactElement;
}

const TICK_FONT_SIZE = 11;
/** Larger tick labels would leave no room for the plot. */
const MAX_TICK_FONT_SCALE = 1.4;

export function LineChart(props: LineChartProps): ReactElement {
  const { series, xAxis, yAxis, referenceLines, markers } = props;
  const { description, height = 180 } = props;
  const units = useUnits();
  const windowSize = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();
  const [touchedX, setTouchedX] = useState<number | null>(null);
  const width = layoutSize?.width ?? windowSize.width - 4 * spacing.md;
  const fontSize = TICK_FONT_SIZE * Math.min(windowSize.fontScale, MAX_TICK_FONT_SCALE);

  const chartData = useMemo(
    () => convertChartData({ series, xAxis, yAxis, referenceLines, markers }, units),
    [series, xAxis, yAxis, referenceLines, markers, units],
  );
  const layout = useMemo(() => {
    const characterWidth = fontSize * MONOSPACE_CHARACTER_WIDTH;
    return createChartLayout(chartData, { width, height, fontSize, characterWidth });
  }, [chartData, width, height, fontSize]);

  const gesture = useMemo(() => {
    const handleTouch = ({ x }: { x: number }): void => setTouchedX(layout.xScale.invert(x));
    return Gesture.Race(
      createHorizontalPan().runOnJS(true).onUpdate(handleTouch).withTestId('chart-pan'),
      Gesture.Tap().runOnJS(true).onStart(handleTouch).withTestId('chart-tap'),
    );
  }, [layout]);

  const tooltipX = touchedX === null ? null : findNearestX(series, touchedX);

  return (
    <View style={styles.chart} onLayout={handleLayout}>
      <Text variant="caption" color="secondaryText">
        {formatAxisTitle(yAxis, units)}
      </Text>
      <View>
        <GestureDetector gesture={gesture}>
          <View accessible aria-label={description} role="img" style={{ height }}>
            <View style={styles.drawing}>
              <ChartPlot chartData={chartData} layout={layout} />
              {tooltipX !== null && (
                <ChartTooltip x={tooltipX} layout={layout} chartData={chartData} />
              )}
            </View>
          </View>
        </GestureDetector>
        {props.renderOverlay?.(layout)}
      </View>
      {xAxis !== 'time' && (
        <Text variant="caption" color="secondaryText" align="right">
          {formatAxisTitle(xAxis, units)}
        </Text>
      )}
      <ChartLegend chartData={chartData} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
