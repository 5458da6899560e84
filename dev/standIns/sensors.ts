import { RADIANS_PER_DEG, type Attitude, type DeviceOrientation } from '@luffline/core';

import type { Ports } from '@/ports';
import {
  TICK_INTERVAL_MS,
  type BackgroundPort,
  type Fix,
  type LocationPort,
  type MotionPort,
} from '@/ports/sensors';

import { scheduleInterval } from './clock';
import { createEmitter } from './emitter';

export interface FakeBackground extends BackgroundPort {
  isExecuting(): boolean;
  /** A suspended app receives no ticks, fixes or motion. */
  isSuspended(): boolean;
  /** Sets the source of the delay before each later tick, to make ticks irregular. */
  setTickDelay(getDelayMs: () => number): void;
}

/** Behaves as Android does: it rejects a background start, and suspends an idle locked app. */
export function createFakeBackground({
  appState,
  clock,
}: Pick<Ports, 'appState' | 'clock'>): FakeBackground {
  let isExecuting = false;
  let getTickDelayMs = (): number => TICK_INTERVAL_MS;
  const isSuspended = (): boolean => !isExecuting && !appState.isForeground();

  return {
    isSuspended,
    isExecuting: () => isExecuting,
    setTickDelay(getDelayMs) {
      getTickDelayMs = getDelayMs;
    },
    async startExecution() {
      if (!appState.isForeground()) throw new Error('ForegroundServiceStartNotAllowedException');
      isExecuting = true;
    },
    async stopExecution() {
      isExecuting = false;
    },
    subscribeToTicks(listener) {
      function emitTick(): void {
        if (!isSuspended()) listener();
      }
      return scheduleInterval(clock, emitTick, () => getTickDelayMs());
    },
  };
}

export interface FakeLocation extends LocationPort {
  isUpdating(): boolean;
  /** Delivers `fixes` as one batch, unless updates are stopped or the app is suspended. */
  emitFixes(fixes: Fix[]): void;
}

export function createFakeLocation({ background }: { background: FakeBackground }): FakeLocation {
  let listener: ((fixes: Fix[]) => void) | null = null;
  return {
    isUpdating: () => listener !== null,
    emitFixes(fixes) {
      if (!background.isSuspended()) listener?.(fixes);
    },
    async startUpdates(onFixes) {
      listener = onFixes;
    },
    async stopUpdates() {
      listener = null;
    },
  };
}

export interface FakeMotion extends MotionPort {
  /** Delivers the sample of a phone that lies flat, top to the bow, on a boat at `attitude`. */
  emitAttitude(attitude: Attitude): void;
}

function createFlatOrientation(attitude: Attitude): DeviceOrientation {
  const { sin, cos } = Math;
  const heelRad = attitude.heelDeg * RADIANS_PER_DEG;
  const pitchRad = attitude.pitchDeg * RADIANS_PER_DEG;
  const headingRad = attitude.magneticHeadingDeg * RADIANS_PER_DEG;
  return {
    up: { x: -sin(heelRad) * cos(pitchRad), y: sin(pitchRad), z: cos(heelRad) * cos(pitchRad) },
    north: {
      x: cos(headingRad) * sin(pitchRad) * sin(heelRad) - sin(headingRad) * cos(heelRad),
      y: cos(headingRad) * cos(pitchRad),
      z: -cos(headingRad) * sin(pitchRad) * cos(heelRad) - sin(headingRad) * sin(heelRad),
    },
  };
}

export function createFakeMotion({ background }: { background: FakeBackground }): FakeMotion {
  const { emit, subscribe } = createEmitter<DeviceOrientation>();
  return {
    subscribe,
    emitAttitude(attitude) {
      if (!background.isSuspended()) emit(createFlatOrientation(attitude));
    },
  };
}
