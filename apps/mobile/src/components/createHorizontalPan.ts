import { Gesture, type PanGesture } from 'react-native-gesture-handler';

// Drag distances in points.
const ACTIVATION_DISTANCE = 6;
const FAILURE_DISTANCE = 8;

/** Returns a pan that only a sideways drag starts, so that a vertical drag scrolls the screen. */
export function createHorizontalPan(): PanGesture {
  return Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-FAILURE_DISTANCE, FAILURE_DISTANCE]);
}
