import { findLeg, type Leg } from '@luffline/core';
import type { TFunction } from 'i18next';

import { joinDetails } from './format';

type RaceLeg = Pick<Leg, 'raceNumber'>;

function isOneRace(legs: RaceLeg[]): boolean {
  return legs.at(0)?.raceNumber === legs.at(-1)?.raceNumber;
}

export function formatMinutes(durationS: number, t: TFunction): string {
  return t('summary.legs.minutes', { count: Math.max(1, Math.round(durationS / 60)) });
}

export function formatLegName({ name }: Pick<Leg, 'name'>, t: TFunction): string {
  return t('summary.legs.name', {
    kind: t(`summary.legs.kinds.${name.kind}`),
    number: name.number,
  });
}

/** Names a leg among `legs`, with its race if they are from several. */
export function formatLegNameAmong(legs: Leg[], legIndex: number, t: TFunction): string {
  const leg = findLeg(legs, legIndex);
  if (!leg) throw new Error(`legs has no leg with index ${legIndex}`);
  const name = formatLegName(leg, t);
  return isOneRace(legs) ? name : t('summary.legs.nameInRace', { name, number: leg.raceNumber });
}

/** Returns the name of the leg's race, or null unless `legs` are from several races. */
export function formatLegRace(leg: RaceLeg, legs: RaceLeg[], t: TFunction): string | null {
  return isOneRace(legs) ? null : t('races.name', { number: leg.raceNumber });
}

export function describeLeg(leg: Leg, legs: Leg[], t: TFunction): string {
  return joinDetails([formatLegRace(leg, legs, t), formatMinutes(leg.durationS, t)]);
}
