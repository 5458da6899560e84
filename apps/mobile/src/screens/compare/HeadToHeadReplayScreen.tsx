import { requireBoth, type Pair } from '@luffline/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { NotFound } from '@/components/NotFound';
import { ProGate } from '@/components/pro/ProGate';
import { Screen } from '@/components/Screen';
import { useIsPro } from '@/hooks/usePro';

import { HeadToHeadReplay } from './HeadToHeadReplay';
import {
  useComparedSails,
  useComparison,
  useSailNames,
  type ComparedSail,
} from './useComparedSails';

function HeadToHeadReplayLoader({ sails }: { sails: Pair<ComparedSail> }): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const comparison = useComparison(sails);
  const names = useSailNames(sails);
  if (!comparison) return <LoadingState />;
  if (comparison.headToHead)
    return <HeadToHeadReplay headToHead={comparison.headToHead} names={names} />;

  return (
    <EmptyState
      icon="git-compare-outline"
      title={t('compare.headToHead.apart.title')}
      message={t('compare.headToHead.apart.message')}
    >
      <Button
        label={t('compare.headToHead.apart.action')}
        onPress={() => router.dismissTo({ pathname: '/compare', params })}
      />
    </EmptyState>
  );
}

export function HeadToHeadReplayScreen(): ReactElement {
  const { t } = useTranslation();
  const sails = requireBoth(useComparedSails());
  const isPro = useIsPro();
  if (!sails) return <NotFound />;
  return (
    <Screen title={t('compare.headToHead.title')} isScrollable={!isPro}>
      <ProGate feature="compare">
        <HeadToHeadReplayLoader sails={sails} />
      </ProGate>
    </Screen>
  );
}
