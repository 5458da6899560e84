import { requireBoth } from '@luffline/core';
import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProGate } from '@/components/ProGate';
import { Screen } from '@/components/Screen';
import { useSessions } from '@/hooks/useSession';

import { useTrackImport } from '../import/useTrackImport';
import { ComparisonCards } from './ComparisonCards';
import { SessionCard } from './SessionCard';
import { useComparedSessions } from './useComparedSessions';

function CompareContent(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const pickOwnFiles = useTrackImport({ onImported: ([first]) => navigation.setParams({ first }) });
  const pickRivalFiles = useTrackImport({
    isRival: true,
    onImported: ([second]) => navigation.setParams({ second }),
  });
  const sessionCount = useSessions().length;
  const [first, second] = useComparedSessions();
  const selections = requireBoth([first, second]);

  if (sessionCount === 0) {
    return (
      <EmptyState
        icon="git-compare-outline"
        title={t('compare.empty.title')}
        message={t('compare.empty.message')}
      >
        <Button icon="download-outline" label={t('import.action')} onPress={pickOwnFiles} />
      </EmptyState>
    );
  }

  const hintKey = sessionCount === 1 ? 'oneSession' : 'hint';
  return (
    <>
      <SessionCard side="first" selection={first} otherSession={second?.session} />
      <SessionCard side="second" selection={second} otherSession={first?.session} />
      {selections ? (
        <ComparisonCards selections={selections} />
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
            onPress={pickRivalFiles}
          />
        </Banner>
      )}
    </>
  );
}

export function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('compare.title')}>
      <ProGate feature="compare">
        <CompareContent />
      </ProGate>
    </Screen>
  );
}
