import { calculateAttitude, type DeviceOrientation } from '@luffline/core';

const FLAT_AXES = {
  starboard: { x: 1, y: 0, z: 0 },
  bow: { x: 0, y: 1, z: 0 },
  mast: { x: 0, y: 0, z: 1 },
};

/** Returns, in whole degrees and without -0, the attitude of a boat whose phone lies flat. */
export function readFlatAttitude(orientation: DeviceOrientation) {
  const entries = Object.entries(calculateAttitude(orientation, FLAT_AXES));
  return Object.fromEntries(entries.map(([name, angleDeg]) => [name, Math.round(angleDeg) + 0]));
}
