import { normalizeSignedDeg, type Position } from '../geometry';

/** Returns the index of the point between the two indices that is farthest from their chord. */
function findFarthestIndex(
  points: readonly Position[],
  startIndex: number,
  endIndex: number,
): number {
  const { lat: startLat, lon: startLon } = points[startIndex];
  const chordLon = normalizeSignedDeg(points[endIndex].lon - startLon);
  const chordLat = points[endIndex].lat - startLat;
  let farthestIndex = (startIndex + endIndex) >>> 1;
  let maxArea = 0;
  for (let index = startIndex + 1; index < endIndex; index += 1) {
    const { lat, lon } = points[index];
    // Projecting to metres would scale every triangle's area equally.
    const area = Math.abs(
      chordLon * (lat - startLat) - chordLat * normalizeSignedDeg(lon - startLon),
    );
    if (area > maxArea) {
      maxArea = area;
      farthestIndex = index;
    }
  }
  return farthestIndex;
}

/**
 * Returns at most `maxVertexCount` (2 or more) of `points`: both ends, and the farthest point of
 * each equal interval. Unlike Douglas-Peucker, it takes linear time and keeps straight legs dense.
 */
export function simplifyTrack<Point extends Position>(
  points: readonly Point[],
  maxVertexCount: number,
): Point[] {
  if (points.length <= maxVertexCount) return [...points];
  const intervalCount = maxVertexCount - 2;
  const intervalLength = (points.length - 2) / intervalCount;
  const innerVertices = Array.from({ length: intervalCount }, (_, index) => {
    const startIndex = Math.round(index * intervalLength);
    const endIndex = Math.round((index + 1) * intervalLength) + 1;
    return points[findFarthestIndex(points, startIndex, endIndex)];
  });
  return [points[0], ...innerVertices, points[points.length - 1]];
}
