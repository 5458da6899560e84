import { createContext, useContext, useId, useRef, type RefObject } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

/** From the start of one touch to the start of the next. */
export const DOUBLE_TAP_INTERVAL_MS = 500;
/** In points. */
const DOUBLE_TAP_RADIUS = 44;

/** The system's `timestamp` stays right when a slow render delays the event. */
type TouchStart = Pick<NativeTouchEvent, 'timestamp' | 'pageX' | 'pageY'>;

export interface LastPress extends TouchStart {
  controlId: string;
}

export const LastPressContext = createContext<RefObject<LastPress | null> | null>(null);

interface PressGuard {
  handlePressIn(event: GestureResponderEvent): void;
  /** Returns false for the second tap of a double tap, whichever control took the first. */
  acceptPress(): boolean;
  /** Counts the current touch as a tap that began `delayMs` after its real start. */
  recordHold(delayMs: number): void;
}

/**
 * A first tap often replaces its control, and the second would press the replacement. A control
 * with `isRepeatable` accepts its own repeated taps, as a stepper must.
 */
export function usePressGuard(isRepeatable = false): PressGuard {
  const lastPressRef = useContext(LastPressContext);
  if (!lastPressRef) throw new Error('usePressGuard requires a LastPressContext provider');
  const controlId = useId();
  const touchRef = useRef<TouchStart | null>(null);

  return {
    handlePressIn({ nativeEvent: { timestamp, pageX, pageY } }) {
      touchRef.current = { timestamp, pageX, pageY };
    },

    acceptPress() {
      const touch = touchRef.current;
      touchRef.current = null;
      // A screen reader presses without a touch.
      if (!touch) return true;

      const lastPress = lastPressRef.current;
      const isRejected =
        lastPress !== null &&
        !(isRepeatable && lastPress.controlId === controlId) &&
        touch.timestamp - lastPress.timestamp < DOUBLE_TAP_INTERVAL_MS &&
        Math.hypot(touch.pageX - lastPress.pageX, touch.pageY - lastPress.pageY) <
          DOUBLE_TAP_RADIUS;
      lastPressRef.current = { ...touch, controlId: isRejected ? lastPress.controlId : controlId };
      return !isRejected;
    },

    recordHold(delayMs) {
      const touch = touchRef.current;
      if (!touch) return;
      lastPressRef.current = { ...touch, timestamp: touch.timestamp + delayMs, controlId };
    },
  };
}
