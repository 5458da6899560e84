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

import { PairReplay } from './PairReplay';
import { useComparison, useSailNames, useSails, type Sail } from './useSails';

function PairReplayLoader({ sails }: { sails: Pair<Sail> }): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const comparison = useComparison(sails);
  const names = useSailNames(sails);
  if (!comparison) return <LoadingState />;
  if (comparison.headToHead) return <PairReplay headToHead={comparison.headToHead} names={names} />;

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

export function PairReplayScreen(): ReactElement {
  const { t } = useTranslation();
  const sails = requireBoth(useSails());
  const isPro = useIsPro();
  if (!sails) return <NotFound />;
  return (
    <Screen title={t('compare.headToHead.title')} isScrollable={!isPro}>
      <ProGate feature="compare">
        <PairReplayLoader sails={sails} />
      </ProGate>
    </Screen>
  );
}
