import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStylesHook, MONOSPACE_CHARACTER_WIDTH, touchTargets, typography } from '@/theme';

import { Text } from '../Text';
import type { Adjustment } from './adjustment';
import { calculateHandleOffsetY } from './labelLayout';
import { TAP_RADIUS } from './markerLayout';
import type { MapHandle, Point } from './types';
import type { Viewport } from './viewport';

interface DragHandleProps {
  handle: MapHandle;
  fittedViewport: Viewport;
  liveAdjustment: SharedValue<Adjustment>;
}

const BADGE_HEIGHT = 28;
const CHARACTER_WIDTH = typography.number.fontSize * MONOSPACE_CHARACTER_WIDTH;
/** Large enough to show around a fingertip. */
const DRAGGED_SCALE = 1.5;
/** What a screen reader offers in place of a drag, in screen points. */
const MOVE_ACTIONS = [
  { name: 'up', changeX: 0, changeY: -10 },
  { name: 'down', changeX: 0, changeY: 10 },
  { name: 'left', changeX: -10, changeY: 0 },
  { name: 'right', changeX: 10, changeY: 0 },
] as const;

/** Follows the finger, and the map's pan and zoom, on the UI thread. */
export function DragHandle({
  handle: { name, label, position, neighbour, onDrop },
  fittedViewport: { projection, center, scale },
  liveAdjustment,
}: DragHandleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { x, y } = projection.project(position);
  const neighbourPoint = neighbour && projection.project(neighbour.position);
  const defaultSign = neighbour?.defaultSign ?? 1;
  const extraWidth = (label.length - 1) * CHARACTER_WIDTH;
  const width = touchTargets.regular + extraWidth;
  const height = touchTargets.regular;
  const projectedPoint = useSharedValue<Point>({ x, y });
  const isDragged = useSharedValue(false);
  // The owner may snap a drop back to the same position, and the handle must then return to it.
  const [dropCount, setDropCount] = useState(0);
  useLayoutEffect(() => projectedPoint.set({ x, y }), [projectedPoint, x, y, dropCount]);

  function handleDrop(point: Point): void {
    const radiusM = TAP_RADIUS / (scale * liveAdjustment.get().zoom);
    onDrop({ position: projection.unproject(point), radiusM });
    setDropCount(dropCount + 1);
  }

  const calculateMovedPoint = (change: { changeX: number; changeY: number }): Point => {
    'worklet';
    const liveScale = scale * liveAdjustment.get().zoom;
    const point = projectedPoint.get();
    return { x: point.x + change.changeX / liveScale, y: point.y + change.changeY / liveScale };
  };

  /** The offset from `neighbour` is constant during a drag. */
  const calculateDrawnPoint = (point: Point, zoom: number): Point => {
    'worklet';
    if (!neighbourPoint) return point;
    const liveScale = scale * zoom;
    const separation = {
      x: (x - neighbourPoint.x) * liveScale,
      y: (y - neighbourPoint.y) * liveScale,
    };
    const offsetY = calculateHandleOffsetY(separation, { width, height }, defaultSign);
    return { x: point.x, y: point.y + offsetY / liveScale };
  };

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const moveAction = MOVE_ACTIONS.find((candidate) => candidate.name === nativeEvent.actionName);
    if (moveAction) handleDrop(calculateMovedPoint(moveAction));
  }

  const drag = Gesture.Pan()
    .minDistance(2)
    .onBegin(() => isDragged.set(true))
    .onChange((change) => projectedPoint.set(calculateMovedPoint(change)))
    .onEnd(() =>
      scheduleOnRN(
        handleDrop,
        calculateDrawnPoint(projectedPoint.get(), liveAdjustment.get().zoom),
      ),
    )
    .onFinalize(() => isDragged.set(false))
    .withTestId(`map-handle-${name}`);

  const animatedStyle = useAnimatedStyle(() => {
    const adjustment = liveAdjustment.get();
    const point = calculateDrawnPoint(projectedPoint.get(), adjustment.zoom);
    return {
      transform: [
        { translateX: (point.x - center.x) * scale * adjustment.zoom + adjustment.x },
        { translateY: (point.y - center.y) * scale * adjustment.zoom + adjustment.y },
        { scale: isDragged.get() ? DRAGGED_SCALE : 1 },
      ],
    };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        aria-label={name}
        accessibilityActions={MOVE_ACTIONS.map((moveAction) => ({
          name: moveAction.name,
          label: t(`charts.track.move.${moveAction.name}`),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.target, { width, marginLeft: -width / 2 }, animatedStyle]}
      >
        <View style={[styles.badge, { width: BADGE_HEIGHT + extraWidth }]}>
          <Text variant="number" color="onPrimary" allowFontScaling={false} selectable={false}>
            {label}
          </Text>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    height: touchTargets.regular,
    marginTop: -touchTargets.regular / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    height: BADGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: BADGE_HEIGHT / 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
