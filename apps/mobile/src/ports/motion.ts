import type { DeviceOrientation } from '@luffline/core';

import type { Unsubscribe } from './subscription';

export const MOTION_INTERVAL_MS = 100;

export interface MotionPort {
  /** Calls `listener` about every `MOTION_INTERVAL_MS`, or never on a phone without the sensors. */
  subscribe(listener: (orientation: DeviceOrientation) => void): Unsubscribe;
}
