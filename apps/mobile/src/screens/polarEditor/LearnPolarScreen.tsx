import { countPolarTargets, MIN_LEARNED_POINT_COUNT } from '@luffline/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NotFound } from '@/components/NotFound';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { useBoat } from '@/hooks/useBoats';
import { useServices } from '@/hooks/useServices';
import { formatTime } from '@/i18n/format';
import type { LearningProgress, LearningResult } from '@/services/polars/polarLearning';

import { PolarEditor } from './PolarEditor';
import { usePolarLearning } from './usePolarLearning';

function LearningInProgress({ completedCount, totalCount }: LearningProgress): ReactElement {
  const { t } = useTranslation();
  const message = t('polars.learning.progress', { number: completedCount + 1, totalCount });
  return (
    <EmptyState icon="analytics-outline" title={t('polars.learning.title')} message={message}>
      <ProgressBar fraction={completedCount / totalCount} label={message} />
      <Button variant="plain" label={t('common.cancel')} onPress={router.back} />
    </EmptyState>
  );
}

function findEmptyCause(result: LearningResult): 'noSessions' | 'noWind' | 'tooShort' {
  if (result.totalSessionCount === 0) return 'noSessions';
  return result.usedSessionCount === 0 ? 'noWind' : 'tooShort';
}

function EmptyLearningResult({ result }: { result: LearningResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="analytics-outline"
      title={t('polars.learning.emptyTitle')}
      message={t(`polars.learning.${findEmptyCause(result)}`, {
        minCount: MIN_LEARNED_POINT_COUNT,
      })}
    >
      <Button
        label={t('polars.learning.openSessions')}
        onPress={() => router.dismissTo('/sessions')}
      />
    </EmptyState>
  );
}

function LearningSummary({ result }: { result: LearningResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="info"
      title={t('polars.learning.summary', {
        targets: t('polars.targetCount', { count: countPolarTargets(result.grid) }),
        usedCount: result.usedSessionCount,
        count: result.totalSessionCount,
      })}
      message={t('polars.learning.message', { minCount: MIN_LEARNED_POINT_COUNT })}
    />
  );
}

export function LearnPolarScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices().ports;
  const { boatId } = useLocalSearchParams<{ boatId: string }>();
  const boat = useBoat(boatId);
  const { progress, result } = usePolarLearning(boatId);
  if (!boat) return <NotFound />;

  if (!result || countPolarTargets(result.grid) === 0) {
    return (
      <Screen title={t('polars.add.learn')}>
        {progress && <LearningInProgress {...progress} />}
        {result && <EmptyLearningResult result={result} />}
      </Screen>
    );
  }

  const name = t('polars.learning.defaultName', {
    date: formatTime(clock.getTimeMs(), 'shortDate'),
  });
  return (
    <PolarEditor
      draft={{ ...result.grid, boatId, name, source: 'learned' }}
      learnedPolar={result}
      preview={<LearningSummary result={result} />}
    />
  );
}
