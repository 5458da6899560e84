export const RADIANS_PER_DEG = Math.PI / 180;

/** Returns the equivalent of `angleDeg` in [0, 360). */
export function normalizeDeg(angleDeg: number): number {
  if (angleDeg >= 0 && angleDeg < 360) return angleDeg;
  const wrappedDeg = angleDeg - 360 * Math.floor(angleDeg / 360);
  // A tiny negative angle rounds to exactly 360.
  return wrappedDeg === 360 ? 0 : wrappedDeg;
}

/** Returns the equivalent of `angleDeg` in (-180, 180]. */
export function normalizeSignedDeg(angleDeg: number): number {
  if (angleDeg > -180 && angleDeg <= 180) return angleDeg;
  const unsignedDeg = normalizeDeg(angleDeg);
  return unsignedDeg > 180 ? unsignedDeg - 360 : unsignedDeg;
}

/** Returns the smaller angle between two directions, in [0, 180]. */
export function calculateSeparationDeg(firstDeg: number, secondDeg: number): number {
  return Math.abs(normalizeSignedDeg(firstDeg - secondDeg));
}

/** Returns the true direction of a vector, in [0, 360). */
export function calculateDirectionDeg(east: number, north: number): number {
  return normalizeDeg(Math.atan2(east, north) / RADIANS_PER_DEG);
}

/** Returns the components of a vector, in the unit of `magnitude`. */
export function calculateComponents(
  magnitude: number,
  directionDeg: number,
): [east: number, north: number] {
  const directionRadians = directionDeg * RADIANS_PER_DEG;
  return [magnitude * Math.sin(directionRadians), magnitude * Math.cos(directionRadians)];
}

/** Returns the direction at `fraction` of the shorter arc from `fromDeg` to `toDeg`. */
export function interpolateDeg(fromDeg: number, toDeg: number, fraction: number): number {
  return normalizeDeg(fromDeg + normalizeSignedDeg(toDeg - fromDeg) * fraction);
}

/** Returns the vector mean in [0, 360), or null for no angles. */
export function calculateCircularMeanDeg(anglesDeg: number[]): number | null {
  if (anglesDeg.length === 0) return null;
  // Summing offsets from the first angle returns equal angles without a rounding error.
  const referenceDeg = anglesDeg[0];
  let sineSum = 0;
  let cosineSum = 0;
  for (const angleDeg of anglesDeg) {
    const offsetRadians = (angleDeg - referenceDeg) * RADIANS_PER_DEG;
    sineSum += Math.sin(offsetRadians);
    cosineSum += Math.cos(offsetRadians);
  }
  return normalizeDeg(referenceDeg + Math.atan2(sineSum, cosineSum) / RADIANS_PER_DEG);
}
