import { useMemo, type ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createHorizontalPan } from '../createHorizontalPan';
import type { Point } from './types';
import type { ViewportControls } from './useViewport';

interface TrackGesturesProps {
  controls: ViewportControls;
  isZoomedIn: boolean;
  onTap(point: Point): void;
  children: ReactElement;
}

/** A vertical drag scrolls the enclosing screen, and pans the track only while it is zoomed in. */
export function TrackGestures({
  controls: { panBy, zoomBy },
  isZoomedIn,
  onTap,
  children,
}: TrackGesturesProps): ReactElement {
  const gesture = useMemo(() => {
    const pan = (isZoomedIn ? Gesture.Pan().minDistance(4) : createHorizontalPan())
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => panBy({ x: changeX, y: changeY }))
      .withTestId('track-pan');
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY }))
      .withTestId('track-pinch');
    const tap = Gesture.Tap().runOnJS(true).onStart(onTap).withTestId('track-tap');
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [panBy, zoomBy, isZoomedIn, onTap]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}
