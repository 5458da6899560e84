import type { ProgressSession } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useBoats } from '@/hooks/useBoats';

import { useTrackImport } from '../import/useTrackImport';
import { openPolars, openWindEntry } from '../navigation';

export function NoSessionsPrompt(): ReactElement {
  const { t } = useTranslation();
  const pickFiles = useTrackImport();
  const hasRivals = useBoats().some(({ isRival }) => isRival);
  return (
    <EmptyState
      icon="trending-up-outline"
      title={t('progress.empty.title')}
      message={t('progress.empty.message')}
    >
      <Button label={t('common.goHome')} onPress={() => router.navigate('/')} />
      <Button variant="secondary" label={t('import.action')} onPress={pickFiles} />
      {hasRivals && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('progress.empty.rivals')}
        </Text>
      )}
    </EmptyState>
  );
}

export function NoPolarPrompt({ boatId }: { boatId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner tone="info" message={t('progress.noPolar')}>
      <Button
        variant="secondary"
        label={t('summary.polarPrompt.noPolar.action')}
        onPress={() => openPolars(boatId)}
      />
    </Banner>
  );
}

/** Opens the latest of the sessions that have no wind speed, and renders nothing without one. */
export function NoWindSpeedPrompt({
  sessions,
}: {
  sessions: ProgressSession[];
}): ReactElement | null {
  const { t } = useTranslation();
  const incompleteSessions = sessions.filter(({ hasWindSpeed }) => !hasWindSpeed);
  const latestSession = incompleteSessions.at(-1);
  if (!latestSession) return null;
  return (
    <Banner
      tone="info"
      message={t('progress.noWindSpeed', {
        count: incompleteSessions.length,
        name: latestSession.name,
      })}
    >
      <Button
        variant="secondary"
        label={t('summary.polarPrompt.noWindSpeed.action')}
        onPress={() => openWindEntry(latestSession.id)}
      />
    </Banner>
  );
}
