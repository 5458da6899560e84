import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Adjustment } from './adjustment';

interface AdjustedLayerProps {
  liveAdjustment: DerivedValue<Adjustment>;
  /** The adjustment that `children` were drawn for. */
  drawnAdjustment: Adjustment;
  children: ReactNode;
}

/**
 * Moves a finished drawing with a gesture or the camera. The inner view undoes `drawnAdjustment`
 * and the outer one applies `liveAdjustment`, so they cancel at rest. React commits the inner
 * transform together with the drawing. One combined transform would reach the screen a frame after
 * it, and flicker.
 */
export function AdjustedLayer({
  liveAdjustment,
  drawnAdjustment: drawn,
  children,
}: AdjustedLayerProps): ReactElement {
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = liveAdjustment.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  const transform = [{ scale: 1 / drawn.zoom }, { translateX: -drawn.x }, { translateY: -drawn.y }];

  return (
    <Animated.View style={[StyleSheet.absoluteFill, liveStyle]}>
      <View style={[StyleSheet.absoluteFill, { transform }]}>{children}</View>
    </Animated.View>
  );
}
