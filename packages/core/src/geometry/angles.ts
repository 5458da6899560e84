export const RADIANS_PER_DEG = Math.PI / 180;

/** Returns the equivalent of `angleDeg` in [0, 360). */
export function normalizeDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent of `angleDeg` in (-180, 180]. */
export function normalizeSignedDeg(angleDeg: number): number {
  const unsignedDeg = normalizeDeg(angleDeg);
  return unsignedDeg > 180 ? unsignedDeg - 360 : unsignedDeg;
}
