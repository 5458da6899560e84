import { findLeg, type Leg } from '@luffline/core';
import type { TFunction } from 'i18next';

import { joinDetails } from './format';

export function formatMinutes(durationS: number, t: TFunction): string {
  return t('summary.legs.minutes', { count: Math.max(1, Math.round(durationS / 60)) });
}

export function formatLegName({ name }: Pick<Leg, 'name'>, t: TFunction): string {
  return t(`summary.legs.names.${name.kind}`, { number: name.number });
}

/** Names a leg among `legs`, with its race if they are from several. */
export function formatLegNameAmong(legs: Leg[], legIndex: number, t: TFunction): string {
  const leg = findLeg(legs, legIndex);
  if (!leg) throw new Error(`legs has no leg with index ${legIndex}`);
  const name = formatLegName(leg, t);
  const isOneRace = legs.every(({ raceNumber }) => raceNumber === leg.raceNumber);
  return isOneRace ? name : t('summary.legs.nameInRace', { name, number: leg.raceNumber });
}

export function describeLeg({ type, durationS }: Leg, t: TFunction): string {
  return joinDetails([t(`common.pointOfSail.${type}`), formatMinutes(durationS, t)]);
}
