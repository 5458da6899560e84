import type { Pair } from '@luffline/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LoadingState } from '@/components/LoadingState';

import { openWindEntry } from '../navigation';
import { HeadToHeadCards } from './HeadToHeadCards';
import { ManoeuvreCards } from './ManoeuvreCards';
import { SpeedByTwaCard } from './SpeedByTwaCard';
import { TotalsCard } from './TotalsCard';
import { useComparison, useSailNames, type ComparedSail } from './useComparedSails';

export function ComparisonCards({ sails }: { sails: Pair<ComparedSail> }): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const comparison = useComparison(sails);
  const names = useSailNames(sails);
  if (!comparison) return <LoadingState message={t('compare.loading')} />;

  const [first, second] = sails;
  if (first.session.id === second.session.id && first.race?.id === second.race?.id) {
    return <Banner tone="info" message={t('compare.sameSail')} />;
  }

  const { analyses, headToHead } = comparison;
  const sessionWithoutWind = sails.find(
    (_, index) => analyses[index].report.wind === null,
  )?.session;

  function openReplay(startT: number): void {
    router.navigate({ pathname: '/compare/replay', params: { ...params, t: startT } });
  }

  return (
    <>
      {headToHead && (
        <Button
          icon="play-outline"
          label={t('compare.headToHead.replay')}
          onPress={() => openReplay(headToHead.replay.timeRange.startT)}
        />
      )}
      {sessionWithoutWind && (
        <Banner tone="warning" message={t('compare.noWind', { name: sessionWithoutWind.name })}>
          <Button
            variant="secondary"
            label={t('weather.prompt.set')}
            onPress={() => openWindEntry(sessionWithoutWind.id)}
          />
        </Banner>
      )}
      {headToHead && !sessionWithoutWind && (
        <HeadToHeadCards headToHead={headToHead} names={names} onReplay={openReplay} />
      )}
      <SpeedByTwaCard analyses={analyses} names={names} />
      <TotalsCard analyses={analyses} names={names} />
      <ManoeuvreCards analyses={analyses} names={names} />
    </>
  );
}
