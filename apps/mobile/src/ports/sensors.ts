import type { DeviceOrientation, TrackPoint } from '@luffline/core';

import type { Unsubscribe } from './subscription';

/** One GPS reading in the app's units. `t` is a whole number, on the same clock as `Clock`. */
export type Fix = Pick<TrackPoint, 't' | 'lat' | 'lon' | 'sogKn' | 'cogDeg' | 'accuracyM'>;

export interface LocationPort {
  /**
   * Delivers about one fix a second. Fixes can be cached, late, batched, repeated or out of order.
   * Requires precise location access and, on a locked phone, background execution.
   */
  startUpdates(onFixes: (fixes: Fix[]) => void): Promise<void>;
  /** Also stops updates that a killed process left running. */
  stopUpdates(): Promise<void>;
}

export const MOTION_INTERVAL_MS = 100;

export interface MotionPort {
  /** Calls `listener` about every `MOTION_INTERVAL_MS`, or never on a phone without the sensors. */
  subscribe(listener: (orientation: DeviceOrientation) => void): Unsubscribe;
}

export const TICK_INTERVAL_MS = 100;

export interface BackgroundPort {
  /**
   * Keeps the process running on a locked phone, where Android shows `notification`. Requires
   * location access, and can reject when the app is already in the background.
   */
  startExecution(notification: { title: string; body: string }): Promise<void>;
  stopExecution(): Promise<void>;
  /** Calls `listener` about every `TICK_INTERVAL_MS` for as long as the process runs. */
  subscribeToTicks(listener: () => void): Unsubscribe;
}

/** The ports that a recording needs on a locked phone. Each platform implements them together. */
export interface SensorPorts {
  background: BackgroundPort;
  location: LocationPort;
  motion: MotionPort;
}
