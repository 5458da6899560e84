import { calculateDirectionDeg, RADIANS_PER_DEG } from '../geometry';
import type { Attitude, BoatAxes, DeviceOrientation, Mounting, Vector3 } from './types';

/** The phone's axis that points forward. Gravity alone cannot find the bow. */
const FORWARD_AXES: Record<Mounting, Vector3> = {
  flat: { x: 0, y: 1, z: 0 },
  upright: { x: 0, y: 0, z: -1 },
};

/** A bracket may tilt the forward axis this far from the horizontal. */
const MAX_FORWARD_TILT_DEG = 60;

function calculateDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function calculateCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function normalizeVector({ x, y, z }: Vector3): Vector3 {
  const length = Math.hypot(x, y, z);
  return { x: x / length, y: y / length, z: z / length };
}

/** Returns the unit vector along the sum of `vectors`, which must not be empty. */
function calculateMeanDirection(vectors: Vector3[]): Vector3 {
  return normalizeVector(vectors.reduce((a, b) => ({ x: a.x + b.x, y: a.y + b.y, z: a.z + b.z })));
}

/** `orientations` must not be empty. */
export function calculateMeanOrientation(orientations: DeviceOrientation[]): DeviceOrientation {
  return {
    up: calculateMeanDirection(orientations.map(({ up }) => up)),
    north: calculateMeanDirection(orientations.map(({ north }) => north)),
  };
}

/** Takes the orientation on a level boat. Returns null when it contradicts `mounting`. */
export function calibrateBoatAxes({ up }: DeviceOrientation, mounting: Mounting): BoatAxes | null {
  const forward = FORWARD_AXES[mounting];
  const tiltSine = Math.abs(calculateDotProduct(forward, up));
  if (tiltSine > Math.sin(MAX_FORWARD_TILT_DEG * RADIANS_PER_DEG)) return null;

  const starboard = normalizeVector(calculateCrossProduct(forward, up));
  return { bow: calculateCrossProduct(up, starboard), starboard, mast: up };
}

export function calculateAttitude({ up, north }: DeviceOrientation, axes: BoatAxes): Attitude {
  const east = calculateCrossProduct(north, up);
  const bowHeight = calculateDotProduct(axes.bow, up);
  const starboardHeight = calculateDotProduct(axes.starboard, up);
  const mastHeight = calculateDotProduct(axes.mast, up);
  return {
    heelDeg: Math.atan2(-starboardHeight, mastHeight) / RADIANS_PER_DEG,
    pitchDeg: Math.atan2(bowHeight, Math.hypot(starboardHeight, mastHeight)) / RADIANS_PER_DEG,
    magneticHeadingDeg: calculateDirectionDeg(
      calculateDotProduct(axes.bow, east),
      calculateDotProduct(axes.bow, north),
    ),
  };
}
