import { getExitSide, type Manoeuvre } from '@luffline/core';
import { formatRecoveryTime } from '@luffline/protocol';
import type { TFunction } from 'i18next';

import { MISSING_VALUE } from './format';

/** Returns a name such as "Tack to port". */
export function formatManoeuvreName(manoeuvre: Manoeuvre, t: TFunction): string {
  const type = manoeuvre.isShallow
    ? t('summary.manoeuvres.shallowGybe')
    : t(`common.manoeuvre.${manoeuvre.type}`);
  return t('summary.manoeuvres.name', { type, side: t(`common.side.${getExitSide(manoeuvre)}`) });
}

export function formatRecovery(recoveryS: number | null): string {
  return recoveryS === null ? MISSING_VALUE : formatRecoveryTime(recoveryS);
}

/** Whether `distanceLostM` is negative once it is rounded for display. */
export function isGain(distanceLostM: number | null): boolean {
  return distanceLostM !== null && Math.round(distanceLostM) < 0;
}
