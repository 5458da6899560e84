import {
  findMaxBy,
  rankManoeuvres,
  type Manoeuvre,
  type ManoeuvreType,
  type SessionReport,
} from '@luffline/core';
import type { TFunction } from 'i18next';

import type { IconName } from '@/components/Icon';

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

/** Returns the top speed and the best and worst tack and gybe. `vertices` must not be empty. */
export function listBookmarks({ vertices, manoeuvres }: SessionReport, t: TFunction): Bookmark[] {
  const fastestVertex = findMaxBy(vertices, ({ isSailing, sogKn }) =>
    isSailing ? (sogKn ?? 0) : 0,
  );
  return [
    { t: fastestVertex.t, icon: 'speedometer-outline', title: t('replay.tab.topSpeed') },
    ...listManoeuvreBookmarks(manoeuvres, 'tack', t),
    ...listManoeuvreBookmarks(manoeuvres, 'gybe', t),
  ];
}
