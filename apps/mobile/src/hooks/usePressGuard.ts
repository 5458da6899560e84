import { createContext, useContext, useId, useRef, type RefObject } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** From the start of one touch to the start of the next. */
export const DOUBLE_TAP_INTERVAL_MS = 500;
/** From the end of a slow touch to the start of the next. */
const BOUNCE_INTERVAL_MS = 250;
/** In points. About half of the smallest control, so that a tap on its neighbour is outside it. */
const DOUBLE_TAP_RADIUS = 24;

/** The times are the system's timestamps, which stay right when a slow render delays the event. */
interface Touch {
  pageX: number;
  pageY: number;
  startMs: number;
  /** A touch that starts at the same position before this time repeats this one. */
  guardEndMs: number;
}

export interface LastPress extends Touch {
  controlId: string;
}

export const LastPressContext = createContext<RefObject<LastPress | null> | null>(null);

interface PressGuard {
  handlePressIn(event: GestureResponderEvent): void;
  handlePressOut(event: GestureResponderEvent): void;
  /** Returns false for the second tap of a double tap, whichever control took the first. */
  acceptPress(): boolean;
  /** Counts the current touch as a tap that began `delayMs` after its real start. */
  recordHold(delayMs: number): void;
}

function isSecondTap(touch: Touch, firstTouch: Touch): boolean {
  const distance = Math.hypot(touch.pageX - firstTouch.pageX, touch.pageY - firstTouch.pageY);
  return touch.startMs < firstTouch.guardEndMs && distance < DOUBLE_TAP_RADIUS;
}

/**
 * A first tap often replaces its control, and the second would press the replacement. A control
 * with `isRepeatable` accepts its own repeated taps, as a stepper must.
 */
export function usePressGuard(isRepeatable = false): PressGuard {
  const lastPressRef = useContext(LastPressContext);
  if (!lastPressRef) throw new Error('usePressGuard requires a LastPressContext provider');
  const controlId = useId();
  const touchRef = useRef<Touch | null>(null);

  return {
    handlePressIn({ nativeEvent: { timestamp, pageX, pageY } }) {
      const guardEndMs = timestamp + DOUBLE_TAP_INTERVAL_MS;
      touchRef.current = { pageX, pageY, startMs: timestamp, guardEndMs };
    },

    // This precedes the press only after a slow touch, and a quick one needs no extension.
    handlePressOut({ nativeEvent: { timestamp } }) {
      const touch = touchRef.current;
      if (touch) touch.guardEndMs = Math.max(touch.guardEndMs, timestamp + BOUNCE_INTERVAL_MS);
    },

    acceptPress() {
      const touch = touchRef.current;
      touchRef.current = null;
      // A screen reader presses without a touch.
      if (!touch) return true;

      const lastPress = lastPressRef.current;
      const isOwnRepeat = isRepeatable && lastPress?.controlId === controlId;
      if (lastPress && !isOwnRepeat && isSecondTap(touch, lastPress)) return false;
      lastPressRef.current = { ...touch, controlId };
      return true;
    },

    recordHold(delayMs) {
      const touch = touchRef.current;
      if (!touch) return;
      lastPressRef.current = { ...touch, guardEndMs: touch.guardEndMs + delayMs, controlId };
    },
  };
}
