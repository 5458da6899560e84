import { findLeg, type Leg } from '@luffline/core';
import type { TFunction } from 'i18next';

import { joinDetails } from './format';

type RaceLeg = Pick<Leg, 'raceNumber'>;

function isOneRace(legs: RaceLeg[]): boolean {
  return legs.at(0)?.raceNumber === legs.at(-1)?.raceNumber;
}

/** A longer duration is shown with its hours. */
const MAX_MINUTE_COUNT = 119;

export function formatMinutes(durationS: number, t: TFunction): string {
  const minuteCount = Math.max(1, Math.round(durationS / 60));
  return minuteCount <= MAX_MINUTE_COUNT
    ? t('summary.legs.minutes', { count: minuteCount })
    : t('summary.legs.hoursAndMinutes', {
        hours: Math.floor(minuteCount / 60),
        minutes: minuteCount % 60,
      });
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

/** Names the leg that contains `timeMs`. Returns null if none does. */
export function formatLegNameAt(legs: Leg[], timeMs: number, t: TFunction): string | null {
  const leg = legs.find(({ startT, endT }) => startT <= timeMs && timeMs <= endT);
  return leg ? formatLegNameAmong(legs, leg.index, t) : null;
}

/** Returns the name of the leg's race, or null unless `legs` are from several races. */
export function formatLegRace(leg: RaceLeg, legs: RaceLeg[], t: TFunction): string | null {
  return isOneRace(legs) ? null : t('races.name', { number: leg.raceNumber });
}

export function describeLeg(leg: Leg, legs: Leg[], t: TFunction): string {
  return joinDetails([formatLegRace(leg, legs, t), formatMinutes(leg.durationS, t)]);
}
