import { getExitSide, MAX_RECOVERY_S, type Manoeuvre } from '@luffline/core';
import type { TFunction } from 'i18next';

import { formatNumber } from './format';

/** Returns a name such as "Tack to port". */
export function formatManoeuvreName(manoeuvre: Manoeuvre, t: TFunction): string {
  const type = manoeuvre.isShallow
    ? t('summary.manoeuvres.shallowGybe')
    : t(`common.manoeuvre.${manoeuvre.type}`);
  return t('summary.manoeuvres.name', { type, side: t(`common.side.${getExitSide(manoeuvre)}`) });
}

/** Returns whole seconds, with a plus sign at the cap. */
export function formatRecovery(recoveryS: number | null): string {
  return recoveryS === MAX_RECOVERY_S ? `${MAX_RECOVERY_S}+` : formatNumber(recoveryS);
}

/** Whether `distanceLostM` is negative once it is rounded for display. */
export function isGain(distanceLostM: number | null): boolean {
  return distanceLostM !== null && Math.round(distanceLostM) < 0;
}
