import { RADIANS_PER_DEG, type PolarLookup, type PolarTarget } from '@luffline/core';
import { lineRadial } from 'd3-shape';

const SAMPLED_ANGLES_DEG = Array.from({ length: 37 }, (_, index) => index * 5);

interface CurvePoint {
  twaDeg: number;
  target: PolarTarget | null;
}

/** SVG paths around the origin, with the wind from the top. */
interface PolarCurve {
  twsKn: number;
  /** Covers the angles that the polar's cells span. */
  measuredPathData: string;
  /** Also covers the estimated angles. */
  fullPathData: string;
}

export function createPolarCurve(
  lookup: PolarLookup,
  twsKn: number,
  twaBins: number[],
  scaleRadius: (speedKn: number) => number,
): PolarCurve {
  const points = [...new Set([...SAMPLED_ANGLES_DEG, ...twaBins])]
    .sort((left, right) => left - right)
    .map((twaDeg) => ({ twaDeg, target: lookup.getTarget(twsKn, twaDeg) }));
  const line = lineRadial<CurvePoint>()
    .angle(({ twaDeg }) => twaDeg * RADIANS_PER_DEG)
    .radius(({ target }) => scaleRadius(target?.speedKn ?? 0));
  return {
    twsKn,
    measuredPathData: line.defined(({ target }) => target?.isEstimated === false)(points) ?? '',
    fullPathData: line.defined(({ target }) => target !== null)(points) ?? '',
  };
}
