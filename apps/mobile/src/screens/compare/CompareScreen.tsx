import { requireBoth } from '@luffline/core';
import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProGate } from '@/components/pro/ProGate';
import { Screen } from '@/components/Screen';
import { useSessions } from '@/hooks/useSession';

import { useTrackImport } from '../import/useTrackImport';
import { ComparisonCards } from './ComparisonCards';
import { SailCard } from './SailCard';
import { useComparedSails } from './useComparedSails';

function CompareContent(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const pickOwnFiles = useTrackImport({ onImported: ([first]) => navigation.setParams({ first }) });
  const pickRivalFiles = useTrackImport({
    isRival: true,
    onImported: ([second]) => navigation.setParams({ second }),
  });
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
        <Button icon="download-outline" label={t('import.action')} onPress={pickOwnFiles} />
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
