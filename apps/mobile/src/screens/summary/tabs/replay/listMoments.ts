import {
  findMaxBy,
  rankManoeuvres,
  type Manoeuvre,
  type ManoeuvreType,
  type SessionReport,
} from '@luffline/core';
import type { TFunction } from 'i18next';

import type { IconName } from '@/components/Icon';

interface Moment {
  t: number;
  icon: IconName;
  title: string;
  detail?: string;
}

function listManoeuvreMoments(
  manoeuvres: Manoeuvre[],
  type: ManoeuvreType,
  t: TFunction,
): Moment[] {
  const ranked = rankManoeuvres(manoeuvres, type).map((manoeuvre) => ({
    t: manoeuvre.t,
    detail: t('summary.manoeuvres.kept', { value: manoeuvre.speedKeptPct }),
  }));
  if (ranked.length < 2) return [];
  return [
    { ...ranked[0], icon: 'ribbon-outline', title: t(`replay.tab.best.${type}`) },
    {
      ...ranked[ranked.length - 1],
      icon: 'trending-down-outline',
      title: t(`replay.tab.worst.${type}`),
    },
  ];
}

/** Returns the moments of a sail that a debrief looks at first. `vertices` must not be empty. */
export function listMoments({ vertices, manoeuvres }: SessionReport, t: TFunction): Moment[] {
  const fastestVertex = findMaxBy(vertices, ({ sogKn }) => sogKn ?? 0);
  return [
    { t: fastestVertex.t, icon: 'speedometer-outline', title: t('replay.tab.topSpeed') },
    ...listManoeuvreMoments(manoeuvres, 'tack', t),
    ...listManoeuvreMoments(manoeuvres, 'gybe', t),
  ];
}
