import {
  calculateTwaDeg,
  calculateVmgKn,
  classifyPointOfSail,
  type PolarLookup,
  type ResolvedWind,
} from '@luffline/core';

import { UNKNOWN_WIND_VALUES, type LiveState, type WindValues } from '@/store/liveStore';

export function calculateWindValues(
  { sogKn, headingDeg }: Pick<LiveState, 'sogKn' | 'headingDeg'>,
  wind: ResolvedWind | null,
  polar: PolarLookup | null,
): WindValues {
  if (!wind) return UNKNOWN_WIND_VALUES;
  const { twdDeg, twsKn } = wind;
  if (sogKn === null || headingDeg === null) return { ...UNKNOWN_WIND_VALUES, twdDeg, twsKn };

  const twaDeg = calculateTwaDeg(headingDeg, twdDeg);
  const vmgKn = calculateVmgKn(sogKn, twaDeg);
  const values = { ...UNKNOWN_WIND_VALUES, twdDeg, twsKn, twaDeg, vmgKn };
  if (!polar || twsKn === null) return values;

  const target = polar.getTarget(twsKn, twaDeg);
  const pointOfSail = classifyPointOfSail(twaDeg);
  const vmgTarget = pointOfSail === 'reach' ? null : polar.getVmgTarget(twsKn, pointOfSail);
  return {
    ...values,
    pctPolar: target && (100 * sogKn) / target.speedKn,
    isTargetEstimated: target?.isEstimated ?? false,
    targetSpeedKn: vmgTarget && vmgTarget.speedKn,
    targetTwaDeg: vmgTarget && vmgTarget.twaDeg,
    pctTargetVmg: vmgTarget && (100 * vmgKn) / vmgTarget.vmgKn,
  };
}
