import { RADIANS_PER_DEG, type Attitude, type DeviceOrientation } from '@luffline/core';

import type { MotionPort } from '@/ports/sensors';

import type { FakeBackground } from './background';
import { createEmitter } from './emitter';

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
