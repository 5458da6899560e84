import { clampValue } from '@luffline/core';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useUnits } from '@/hooks/useUnits';
import { MONOSPACE_CHARACTER_WIDTH, spacing } from '@/theme';

import { createHorizontalPan } from '../createHorizontalPan';
import { Text } from '../Text';
import { ChartCursor } from './ChartCursor';
import { createChartLayout, type ChartLayout } from './chartLayout';
import { ChartLegend } from './ChartLegend';
import { ChartPlot } from './ChartPlot';
import { findNearestX } from './chartShapes';
import { ChartTooltip } from './ChartTooltip';
import { convertChartData } from './convertChartData';
import { formatAxisTitle, formatXValue } from './formatAxis';
import type { ChartData } from './types';

interface LineChartProps extends ChartData {
  /** What the chart shows, for screen readers. */
  description: string;
  height?: number;
  /** Draws a cursor that the caller controls. */
  cursorX?: number;
  /** Makes the chart a scrubber: a touch reports its `x` and shows no tooltip. */
  onScrub?(x: number): void;
  /** Renders a control above the plot, which then takes no touches of its own. */
  renderOverlay?(layout: ChartLayout): ReactElement;
}

const TICK_FONT_SIZE = 11;
/** Larger tick labels would leave no room for the plot. */
const MAX_TICK_FONT_SCALE = 1.4;
const ACCESSIBILITY_STEP_COUNT = 50;

function createSliderProps(
  { xScale }: ChartLayout,
  cursorX: number,
  onScrub: (x: number) => void,
): ViewProps {
  const [minX, maxX] = xScale.domain();
  const step = (maxX - minX) / ACCESSIBILITY_STEP_COUNT;
  return {
    // iOS derives no trait from `role="slider"`.
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      onScrub(clampValue(cursorX + (actionName === 'increment' ? step : -step), minX, maxX)),
  };
}

export function LineChart(props: LineChartProps): ReactElement {
  const { series, xAxis, yAxis, referenceLines, markers } = props;
  const { description, height = 180, cursorX, onScrub } = props;
  const units = useUnits();
  const windowSize = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();
  const [touchedX, setTouchedX] = useState<number | null>(null);
  const width = layoutSize?.width ?? windowSize.width - 4 * spacing.md;
  const fontSize = TICK_FONT_SIZE * Math.min(windowSize.fontScale, MAX_TICK_FONT_SCALE);

  const data = useMemo(
    () => convertChartData({ series, xAxis, yAxis, referenceLines, markers }, units),
    [series, xAxis, yAxis, referenceLines, markers, units],
  );
  const layout = useMemo(() => {
    const characterWidth = fontSize * MONOSPACE_CHARACTER_WIDTH;
    return createChartLayout(data, { width, height, fontSize, characterWidth });
  }, [data, width, height, fontSize]);

  const gesture = useMemo(() => {
    const selectX = onScrub ?? setTouchedX;
    const handleTouch = ({ x }: { x: number }): void => selectX(layout.xScale.invert(x));
    return Gesture.Race(
      createHorizontalPan().runOnJS(true).onUpdate(handleTouch).withTestId('chart-pan'),
      Gesture.Tap().runOnJS(true).onStart(handleTouch).withTestId('chart-tap'),
    );
  }, [layout, onScrub]);

  const tooltipX = touchedX === null ? null : findNearestX(series, touchedX);
  const roleProps: ViewProps =
    onScrub && cursorX !== undefined
      ? {
          ...createSliderProps(layout, cursorX, onScrub),
          'aria-valuetext': formatXValue(cursorX, xAxis, layout, units),
        }
      : { role: 'img' };

  return (
    <View style={styles.chart} onLayout={handleLayout}>
      <Text variant="caption" color="secondaryText">
        {formatAxisTitle(yAxis, units)}
      </Text>
      <View>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View accessible aria-label={description} {...roleProps} style={{ height }}>
            <View style={styles.drawing}>
              <ChartPlot data={data} layout={layout} />
              {cursorX !== undefined && <ChartCursor x={cursorX} layout={layout} />}
              {tooltipX !== null && <ChartTooltip x={tooltipX} layout={layout} data={data} />}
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
      <ChartLegend data={data} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
