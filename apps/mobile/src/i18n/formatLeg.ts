import type { Leg } from '@luffline/core';
import type { TFunction } from 'i18next';

import { joinDetails } from './format';

export function formatMinutes(durationS: number, t: TFunction): string {
  return t('summary.legs.minutes', { count: Math.max(1, Math.round(durationS / 60)) });
}

export function formatLegName(legIndex: number, t: TFunction): string {
  return t('summary.legs.name', { number: legIndex + 1 });
}

export function describeLeg({ type, durationS }: Leg, t: TFunction): string {
  return joinDetails([t(`common.pointOfSail.${type}`), formatMinutes(durationS, t)]);
}
