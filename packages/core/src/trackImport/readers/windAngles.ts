import { calculateComponents } from '../../geometry';
import { calculateTrueWind } from '../../nmea/trueWind';
import type { TrackPoint } from '../../track/types';
import type { FileContent } from '../fileContent';

/** Converts a logged wind angle to one that is clockwise from the bow. */
type AngleConversion = (angleDeg: number, point: TrackPoint) => number;

const MAX_SAMPLE_COUNT = 2000;
/** On a constant heading both interpretations are equally steady, and the logged one is kept. */
const MIN_STEADINESS_GAIN = 0.05;

/** Returns 1 if the relative winds give a constant true direction, and 0 for a random one. */
export function measureWindSteadiness(
  { relativeWinds }: FileContent,
  convertAngle: AngleConversion = (angleDeg) => angleDeg,
): number {
  const points = Array.from(relativeWinds.keys());
  const stride = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  let eastSum = 0;
  let northSum = 0;
  let sampleCount = 0;
  for (let index = 0; index < points.length; index += stride) {
    const point = points[index];
    const loggedWind = relativeWinds.get(point)!;
    const wind = { ...loggedWind, angleDeg: convertAngle(loggedWind.angleDeg, point) };
    const { twdDeg } = calculateTrueWind(wind, point.headingDeg, point);
    if (twdDeg === null || Number.isNaN(twdDeg)) continue;
    const [east, north] = calculateComponents(1, twdDeg);
    eastSum += east;
    northSum += north;
    sampleCount += 1;
  }
  return sampleCount === 0 ? 0 : Math.hypot(eastSum, northSum) / sampleCount;
}

/**
 * For a format whose wind angles have two possible meanings. Under the wrong one the wind turns
 * with the boat, so `convertAngle` is applied if it gives the steadier wind.
 */
export function convertWindAnglesIfSteadier(
  content: FileContent,
  convertAngle: AngleConversion,
): void {
  const gain = measureWindSteadiness(content, convertAngle) - measureWindSteadiness(content);
  if (gain < MIN_STEADINESS_GAIN) return;
  content.relativeWinds.forEach((wind, point) => {
    wind.angleDeg = convertAngle(wind.angleDeg, point);
  });
}
