import { RADIANS_PER_DEG, type Attitude, type DeviceOrientation } from '@luffline/core';

import type { MotionPort } from '@/ports/motion';

import type { FakeBackground } from './background';
import { createEmitter } from './emitter';

export interface FakeMotion extends MotionPort {
  /** Delivers the sample of a phone that lies flat, top to the bow, on a boat at `attitude`. */
  emitAttitude(attitude: Attitude): void;
}

function createFlatOrientation(attitude: Attitude): DeviceOrientation {
  const { sin, cos } = Math;
  const heel = attitude.heelDeg * RADIANS_PER_DEG;
  const pitch = attitude.pitchDeg * RADIANS_PER_DEG;
  const heading = attitude.magneticHeadingDeg * RADIANS_PER_DEG;
  return {
    up: { x: -sin(heel) * cos(pitch), y: sin(pitch), z: cos(heel) * cos(pitch) },
    north: {
      x: cos(heading) * sin(pitch) * sin(heel) - sin(heading) * cos(heel),
      y: cos(heading) * cos(pitch),
      z: -cos(heading) * sin(pitch) * cos(heel) - sin(heading) * sin(heel),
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
