import { getExitSide, type Manoeuvre } from '@luffline/core';
import { formatRecoveryTime } from '@luffline/protocol';
import type { TFunction } from 'i18next';

import { MISSING_VALUE } from './format';

/** Counts from 1 among the racing turns of one type, as the coach does. Null for any other turn. */
export function getRacingNumber(manoeuvre: Manoeuvre, manoeuvres: Manoeuvre[]): number | null {
  const index = manoeuvres
    .filter(({ type, context }) => type === manoeuvre.type && context === 'racing')
    .indexOf(manoeuvre);
  return index < 0 ? null : index + 1;
}

/** Returns a name such as "Tack to port", or "Tack 3 to port" with a `number`. */
export function formatManoeuvreName(
  manoeuvre: Manoeuvre,
  t: TFunction,
  number: number | null = null,
): string {
  const type = manoeuvre.isShallow
    ? t('summary.manoeuvres.shallowGybe')
    : t(`common.manoeuvre.${manoeuvre.type}`);
  const side = t(`common.side.${getExitSide(manoeuvre)}`);
  return number === null
    ? t('summary.manoeuvres.name', { type, side })
    : t('summary.manoeuvres.numberedName', { type, number, side });
}

export function formatRecovery(recoveryS: number | null): string {
  return recoveryS === null ? MISSING_VALUE : formatRecoveryTime(recoveryS);
}

/** Whether `distanceLostM` is negative once it is rounded for display. */
export function isGain(distanceLostM: number | null): boolean {
  return distanceLostM !== null && Math.round(distanceLostM) < 0;
}
