import { requireBoth } from '@luffline/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useGpxImport } from '@/components/gpxImport/useGpxImport';
import { ProGate } from '@/components/pro/ProGate';
import { Screen } from '@/components/Screen';
import { useSessions } from '@/hooks/useSession';

import { ComparisonCards } from './ComparisonCards';
import { SailCard } from './SailCard';
import { useComparedSails } from './useComparedSails';

function CompareContent({ onImport }: { onImport(): void }): ReactElement {
  const { t } = useTranslation();
  const sessionCount = useSessions().length;
  const [first, second] = useComparedSails();
  const sails = requireBoth([first, second]);

  if (sessionCount === 0) {
    return (
      <EmptyState
        icon="git-compare-outline"
        title={t('compare.empty.title')}
        message={t('compare.empty.message')}
      >
        <Button icon="download-outline" label={t('sessions.import.action')} onPress={onImport} />
      </EmptyState>
    );
  }

  const hintKey = sessionCount === 1 ? 'oneSession' : 'hint';
  return (
    <>
      <SailCard side="first" sail={first} otherSession={second?.session} />
      <SailCard side="second" sail={second} otherSession={first?.session} />
      {sails ? (
        <ComparisonCards sails={sails} />
      ) : (
        <Banner
          tone="info"
          title={t(`compare.${hintKey}.title`)}
          message={t(`compare.${hintKey}.message`)}
        >
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('compare.importRival')}
            onPress={onImport}
          />
        </Banner>
      )}
    </>
  );
}

export function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  const { first } = useLocalSearchParams<{ first?: string }>();
  const gpxImport = useGpxImport((sessionId) =>
    router.setParams(first ? { second: sessionId } : { first: sessionId }),
  );
  return (
    <Screen title={t('compare.title')}>
      <ProGate feature="compare">
        <CompareContent onImport={gpxImport.pickFile} />
      </ProGate>
      {gpxImport.sheet}
    </Screen>
  );
}
