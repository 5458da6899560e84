import {
  calculateTwaDeg,
  calculateVmgKn,
  classifyPointOfSail,
  isWaterSpeedPlausible,
  type PolarLookup,
} from '@luffline/core';

import { UNKNOWN_WIND_VALUES, type LiveState, type WindValues } from '@/store/liveStore';

export function calculateWindValues(
  { sogKn, headingDeg, stwKn }: Pick<LiveState, 'sogKn' | 'headingDeg'> & { stwKn?: number },
  { twdDeg, twsKn }: Pick<LiveState, 'twdDeg' | 'twsKn'>,
  polar: PolarLookup | null,
): WindValues {
  const closeHauledTarget = twsKn === null ? null : polar?.getVmgTarget(twsKn, 'upwind');
  const windValues = {
    ...UNKNOWN_WIND_VALUES,
    twdDeg,
    twsKn,
    closeHauledSpeedKn: closeHauledTarget?.speedKn ?? null,
    closeHauledTwaDeg: closeHauledTarget?.twaDeg ?? null,
  };
  if (twdDeg === null || sogKn === null || headingDeg === null) return windValues;

  const twaDeg = calculateTwaDeg(headingDeg, twdDeg);
  const vmgKn = calculateVmgKn(sogKn, twaDeg);
  const values = { ...windValues, twaDeg, vmgKn };
  if (!polar || twsKn === null) return values;

  const target = polar.getTarget(twsKn, twaDeg);
  const pointOfSail = classifyPointOfSail(twaDeg);
  const vmgTarget = pointOfSail === 'reach' ? null : polar.getVmgTarget(twsKn, pointOfSail);
  const boatSpeedKn = stwKn !== undefined && isWaterSpeedPlausible(stwKn, sogKn) ? stwKn : sogKn;
  return {
    ...values,
    pctPolar: target && (100 * boatSpeedKn) / target.speedKn,
    isTargetEstimated: target?.isEstimated ?? false,
    targetSpeedKn: vmgTarget && vmgTarget.speedKn,
    targetTwaDeg: vmgTarget && vmgTarget.twaDeg,
    pctTargetVmg: vmgTarget && (100 * vmgKn) / vmgTarget.vmgKn,
  };
}
