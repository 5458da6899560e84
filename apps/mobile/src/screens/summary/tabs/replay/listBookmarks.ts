import {
  rankManoeuvres,
  type Manoeuvre,
  type ManoeuvreType,
  type SessionReport,
  type SessionTotals,
} from '@luffline/core';
import type { TFunction } from 'i18next';

import type { IconName } from '@/components/Icon';
import type { UnitFormatter } from '@/i18n/unitFormatter';

interface Bookmark {
  t: number;
  icon: IconName;
  title: string;
  detail?: string;
}

function listManoeuvreBookmarks(
  manoeuvres: Manoeuvre[],
  type: ManoeuvreType,
  t: TFunction,
): Bookmark[] {
  const rankedEntries = rankManoeuvres(manoeuvres, type).map((manoeuvre) => ({
    t: manoeuvre.t,
    detail: t('summary.manoeuvres.kept', { value: manoeuvre.speedKeptPct }),
  }));
  if (rankedEntries.length < 2) return [];
  return [
    { ...rankedEntries[0], icon: 'ribbon-outline', title: t(`replay.tab.best.${type}`) },
    {
      ...rankedEntries[rankedEntries.length - 1],
      icon: 'trending-down-outline',
      title: t(`replay.tab.worst.${type}`),
    },
  ];
}

function listSpeedBookmarks(
  { maxSogKn, maxSogT }: SessionTotals,
  units: UnitFormatter,
  t: TFunction,
): Bookmark[] {
  if (maxSogT === null) return [];
  return [
    {
      t: maxSogT,
      icon: 'speedometer-outline',
      title: t('replay.tab.topSpeed'),
      detail: units.format(maxSogKn, 'speed'),
    },
  ];
}

/** Returns the top speed and the best and worst tack and gybe, with the summary's values. */
export function listBookmarks(
  { totals, manoeuvres }: SessionReport,
  units: UnitFormatter,
  t: TFunction,
): Bookmark[] {
  return [
    ...listSpeedBookmarks(totals, units, t),
    ...listManoeuvreBookmarks(manoeuvres, 'tack', t),
    ...listManoeuvreBookmarks(manoeuvres, 'gybe', t),
  ];
}
