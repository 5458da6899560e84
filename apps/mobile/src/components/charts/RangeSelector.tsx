import type { TimeRange } from '@luffline/core';
import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStylesHook } from '@/theme';

import { createHorizontalPan } from '../createHorizontalPan';
import type { ChartLayout } from './chartLayout';

type Boundary = keyof TimeRange;

interface RangeSelectorProps {
  layout: ChartLayout;
  range: TimeRange;
  onMoveBoundary(boundary: Boundary, t: number): void;
}

const HANDLE_WIDTH = 14;

/** Covers a time chart. A drag or a tap moves the nearer end of `range`. */
export function RangeSelector({ layout, range, onMoveBoundary }: RangeSelectorProps): ReactElement {
  const styles = useStyles();
  const { left, right, top, bottom } = layout.plotArea;
  const startX = layout.xScale(range.startT);
  const endX = layout.xScale(range.endT);
  // The ends follow the finger on the UI thread, and `range` is updated asynchronously.
  const ends = useSharedValue({ startX, endX });
  const draggedBoundary = useSharedValue<Boundary | null>(null);
  useLayoutEffect(() => {
    if (draggedBoundary.get() === null) ends.set({ startX, endX });
  }, [draggedBoundary, ends, range, startX, endX]);

  const reportMove = (boundary: Boundary, x: number): void =>
    onMoveBoundary(boundary, layout.xScale.invert(x));
  const findNearerBoundary = (x: number): Boundary => {
    'worklet';
    return x < (startX + endX) / 2 ? 'startT' : 'endT';
  };

  const pan = createHorizontalPan()
    .onBegin(({ x }) => {
      'worklet';
      draggedBoundary.set(findNearerBoundary(x));
    })
    .onUpdate(({ x }) => {
      'worklet';
      const boundary = draggedBoundary.get() ?? findNearerBoundary(x);
      ends.set(
        boundary === 'startT'
          ? { startX: Math.min(endX, Math.max(left, x)), endX }
          : { startX, endX: Math.max(startX, Math.min(right, x)) },
      );
      scheduleOnRN(reportMove, boundary, x);
    })
    .onFinalize(() => {
      'worklet';
      draggedBoundary.set(null);
    })
    .withTestId('range-pan');
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => reportMove(findNearerBoundary(x), x));

  const selectionStyle = useAnimatedStyle(() => ({
    left: ends.get().startX,
    width: ends.get().endX - ends.get().startX,
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.selection, { top, height: bottom - top }, selectionStyle]}>
          <View style={styles.fill} />
          <View style={[styles.handle, { left: -HANDLE_WIDTH / 2 - 1 }]} />
          <View style={[styles.handle, { right: -HANDLE_WIDTH / 2 - 1 }]} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  selection: {
    position: 'absolute',
    justifyContent: 'center',
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  fill: { position: 'absolute', inset: 0, opacity: 0.12, backgroundColor: colors.primary },
  handle: {
    position: 'absolute',
    width: HANDLE_WIDTH,
    height: 36,
    borderWidth: 2,
    borderRadius: HANDLE_WIDTH / 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
