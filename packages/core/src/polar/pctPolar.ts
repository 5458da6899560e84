import type { PolarLookup, PolarTarget } from './types';

/**
 * Integer steps per unit of each input of % polar. Progress stores the inputs at this precision, and
 * the analysis rounds them to it, so that both calculate the same % polar.
 */
export const POLAR_INPUT_SCALES = { speedKn: 100, twsKn: 100, twaDeg: 10 };

/** Exceeds every scaled angle, so that each wind speed and angle has its own key. */
const TWS_KEY_STRIDE = 360 * POLAR_INPUT_SCALES.twaDeg;

/** Caches the targets, because without a wind instrument a whole track needs only a few hundred. */
export function createTargetFinder(
  polar: PolarLookup,
): (scaledTws: number, scaledTwa: number) => PolarTarget | null {
  const targetsByKey = new Map<number, PolarTarget | null>();
  return (scaledTws, scaledTwa) => {
    const key = scaledTws * TWS_KEY_STRIDE + Math.abs(scaledTwa);
    let target = targetsByKey.get(key);
    if (target === undefined) {
      target = polar.getTarget(
        scaledTws / POLAR_INPUT_SCALES.twsKn,
        scaledTwa / POLAR_INPUT_SCALES.twaDeg,
      );
      targetsByKey.set(key, target);
    }
    return target;
  };
}

export function calculatePctPolar(scaledSpeed: number, target: PolarTarget): number {
  return (100 * scaledSpeed) / POLAR_INPUT_SCALES.speedKn / target.speedKn;
}
