import type { Sample } from '../track/sample';
import type { PolarLookup, PolarTarget } from './types';

/**
 * Integer steps per unit of each input of % polar. Progress stores the inputs at this precision, so
 * rounding them here gives stored and newly analysed samples the same % polar.
 */
export const PCT_POLAR_INPUT_SCALES = { sogKn: 100, stwKn: 100, twsKn: 100, twaDeg: 10 };

export type PolarSample = Pick<
  Sample,
  keyof typeof PCT_POLAR_INPUT_SCALES | 'durationS' | 'pctPolar' | 'isTargetEstimated'
>;

/** Sets `pctPolar` and `isTargetEstimated` of each sample for which `polar` has a target. */
export function assignPctPolar(samples: PolarSample[], polar: PolarLookup): void {
  const { sogKn: speedScale, twsKn: twsScale, twaDeg: twaScale } = PCT_POLAR_INPUT_SCALES;
  // Without a wind instrument, thousands of samples share a few hundred winds and angles.
  const targetsByKey = new Map<number, PolarTarget | null>();
  for (const sample of samples) {
    const { sogKn, stwKn, twsKn, twaDeg } = sample;
    if (sogKn === null || twsKn === null || twaDeg === null) continue;
    const scaledTws = Math.round(twsKn * twsScale);
    const scaledTwa = Math.abs(Math.round(twaDeg * twaScale));
    const key = scaledTws * 360 * twaScale + scaledTwa;
    let target = targetsByKey.get(key);
    if (target === undefined) {
      target = polar.getTarget(scaledTws / twsScale, scaledTwa / twaScale);
      targetsByKey.set(key, target);
    }
    if (target === null) continue;
    const speedKn = Math.round((stwKn ?? sogKn) * speedScale) / speedScale;
    sample.pctPolar = (100 * speedKn) / target.speedKn;
    sample.isTargetEstimated = target.isEstimated;
  }
}
