import type { Replay } from '@luffline/core';
import { scaleLinear } from 'd3-scale';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { formatTime } from '@/i18n/format';
import type { ReplayPlayer } from '@/services/debrief/replayPlayer';
import { createStylesHook, spacing } from '@/theme';

import { createHorizontalPan } from '../createHorizontalPan';
import { TIMELINE_HEIGHT, TimelineTrace, type TimelineRace } from './TimelineTrace';
import type { LiveTime } from './useLiveTime';

interface TimelineProps extends LiveTime {
  replay: Replay;
  player: ReplayPlayer;
  races: TimelineRace[];
}

/** Keeps both ends clear of the system's back swipe. */
const SIDE_MARGIN = spacing.xl;
const ACCESSIBILITY_STEP_COUNT = 50;

/** A tap seeks, and a drag pauses and seeks. The cursor moves on the UI thread. */
export function Timeline({ replay, player, races, liveT, draggedT }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();
  const replayT = useStore(player.store, (state) => state.t);
  const { width } = layoutSize ?? windowSize;
  const { startT, endT } = replay.timeRange;
  const { pausePlayback, seekTo } = player;
  const right = width - SIDE_MARGIN;
  const msPerPoint = (endT - startT) / (right - SIDE_MARGIN);
  const stepMs = (endT - startT) / ACCESSIBILITY_STEP_COUNT;
  const xScale = useMemo(
    () => scaleLinear([startT, endT], [SIDE_MARGIN, right]),
    [startT, endT, right],
  );

  const gesture = useMemo(() => {
    const convertToTime = (x: number): number => {
      'worklet';
      return Math.min(endT, startT + Math.max(0, x - SIDE_MARGIN) * msPerPoint);
    };
    const pan = createHorizontalPan()
      .onStart(() => {
        'worklet';
        scheduleOnRN(pausePlayback);
      })
      .onUpdate(({ x }) => {
        'worklet';
        draggedT.set(convertToTime(x));
        scheduleOnRN(seekTo, convertToTime(x));
      })
      .onFinalize(() => {
        'worklet';
        draggedT.set(null);
      })
      .withTestId('timeline-pan');
    const tap = Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x }) => seekTo(convertToTime(x)));
    return Gesture.Race(pan, tap);
  }, [startT, endT, msPerPoint, draggedT, pausePlayback, seekTo]);

  const cursorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: SIDE_MARGIN + (liveT.get() - startT) / msPerPoint }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS derives no trait from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={t('replay.scrubber')}
        aria-valuetext={formatTime(replayT, 'preciseTime')}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekTo(replayT + (actionName === 'increment' ? stepMs : -stepMs))
        }
        onLayout={handleLayout}
        style={styles.timeline}
      >
        <View style={styles.drawing}>
          <TimelineTrace replay={replay} races={races} xScale={xScale} width={width} />
          <Animated.View style={[styles.cursor, cursorStyle]}>
            <View style={styles.thumb} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  timeline: {
    height: TIMELINE_HEIGHT + 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  thumb: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.text },
}));
