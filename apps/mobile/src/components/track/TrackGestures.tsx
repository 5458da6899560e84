import { useMemo, type ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createHorizontalPan } from '../createHorizontalPan';
import { zoomAdjustment, type Adjustment } from './adjustment';
import type { Point } from './types';
import type { ViewportControls } from './useViewport';
import type { Viewport } from './viewport';

interface TrackGesturesProps {
  fittedViewport: Viewport;
  controls: ViewportControls;
  /** When false, a vertical drag scrolls the enclosing screen. */
  canPanVertically: boolean;
  /** A view that follows a boat zooms about its middle, and otherwise about the fingers. */
  isFollowing: boolean;
  onTap(point: Point): void;
  children: ReactElement;
}

/** A redraw fills the edges that the gesture has exposed. This is about four a second at 60 Hz. */
const CHANGES_PER_REDRAW = 15;

/** Pan and pinch run as worklets on the UI thread, so they do not wait for a redraw. */
export function TrackGestures({
  fittedViewport,
  controls,
  canPanVertically,
  isFollowing,
  onTap,
  children,
}: TrackGesturesProps): ReactElement {
  const changeCount = useSharedValue(0);

  const gesture = useMemo(() => {
    // A worklet copies what it captures, so it must not capture the viewport and its projection.
    const { width, height } = fittedViewport;
    const { gestureAdjustment, zoomLimits, drawAdjustment } = controls;

    const requestRedraw = (): void => {
      'worklet';
      scheduleOnRN(drawAdjustment, gestureAdjustment.get());
    };
    const setAdjustment = (adjustment: Adjustment): void => {
      'worklet';
      gestureAdjustment.set(adjustment);
      changeCount.set(changeCount.get() + 1);
      if (changeCount.get() % CHANGES_PER_REDRAW === 0) requestRedraw();
    };

    const pan = (canPanVertically ? Gesture.Pan().minDistance(4) : createHorizontalPan())
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        'worklet';
        const { x, y, zoom } = gestureAdjustment.get();
        setAdjustment({ x: x + changeX, y: y + changeY, zoom });
      })
      .onEnd(requestRedraw)
      .withTestId('track-pan');
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        'worklet';
        const focalOffset = isFollowing
          ? { x: 0, y: 0 }
          : { x: focalX - width / 2, y: focalY - height / 2 };
        setAdjustment(
          zoomAdjustment(gestureAdjustment.get(), scaleChange, focalOffset, zoomLimits),
        );
      })
      .onEnd(requestRedraw)
      .withTestId('track-pinch');
    return Gesture.Simultaneous(pan, pinch);
  }, [fittedViewport, controls, changeCount, canPanVertically, isFollowing]);

  const gestureWithTap = useMemo(
    () => Gesture.Race(gesture, Gesture.Tap().runOnJS(true).onStart(onTap).withTestId('track-tap')),
    [gesture, onTap],
  );

  return <GestureDetector gesture={gestureWithTap}>{children}</GestureDetector>;
}
