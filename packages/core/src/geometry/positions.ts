import CheapRuler from 'cheap-ruler';

import {
  calculateComponents,
  calculateDirectionDeg,
  normalizeSignedDeg,
  RADIANS_PER_DEG,
} from './angles';

/** A WGS 84 position in degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** Metres east (`x`) and north (`y`) of an origin. */
export interface LocalPoint {
  x: number;
  y: number;
}

export interface LocalProjection {
  project(position: Position): LocalPoint;
  unproject(point: LocalPoint): Position;
}

/** Returns a flat projection around `origin`. It is continuous across the antimeridian. */
export function createLocalProjection(origin: Position): LocalProjection {
  const { kx, ky } = new CheapRuler(origin.lat, 'meters');
  return {
    project: ({ lat, lon }) => ({
      x: normalizeSignedDeg(lon - origin.lon) * kx,
      y: (lat - origin.lat) * ky,
    }),
    unproject: ({ x, y }) => ({
      lat: origin.lat + y / ky,
      lon: normalizeSignedDeg(origin.lon + x / kx),
    }),
  };
}

let cachedRuler = { lat: 0, ruler: new CheapRuler(0, 'meters') };

/** Returns the ruler for `lat` rounded to 0.001°, which consecutive fixes usually share. */
function getRuler(lat: number): CheapRuler {
  const roundedLat = Math.round(lat * 1000) / 1000;
  if (roundedLat !== cachedRuler.lat) {
    cachedRuler = { lat: roundedLat, ruler: new CheapRuler(roundedLat, 'meters') };
  }
  return cachedRuler.ruler;
}

/** Returns the displacement from `from` to `to`. Accurate to 0.1% up to 500 km. */
export function calculateOffset(from: Position, to: Position): LocalPoint {
  const { kx, ky } = getRuler((from.lat + to.lat) / 2);
  return { x: normalizeSignedDeg(to.lon - from.lon) * kx, y: (to.lat - from.lat) * ky };
}

export function calculateDistanceM(from: Position, to: Position): number {
  const { x, y } = calculateOffset(from, to);
  return Math.sqrt(x * x + y * y);
}

/** Returns the true bearing from `from` to `to`, in [0, 360). */
export function calculateBearingDeg(from: Position, to: Position): number {
  const { x, y } = calculateOffset(from, to);
  return calculateDirectionDeg(x, y);
}

/** Returns the signed component along `bearingDeg` of the displacement from `from` to `to`. */
export function calculateDistanceAlongM(from: Position, to: Position, bearingDeg: number): number {
  const { x, y } = calculateOffset(from, to);
  return x * Math.sin(bearingDeg * RADIANS_PER_DEG) + y * Math.cos(bearingDeg * RADIANS_PER_DEG);
}

export function calculateDestination(
  from: Position,
  distanceM: number,
  bearingDeg: number,
): Position {
  const [x, y] = calculateComponents(distanceM, bearingDeg);
  return createLocalProjection(from).unproject({ x, y });
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: normalizeSignedDeg(from.lon + normalizeSignedDeg(to.lon - from.lon) * fraction),
  };
}
