import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SessionRow } from '@/components/sessions/SessionRow';
import { useRecorderState } from '@/hooks/useRecording';
import { useSessionsByOwner } from '@/hooks/useSession';

import { useTrackImport } from '../import/useTrackImport';
import { openSummary } from '../navigation';
import { ActiveBoatCard } from './ActiveBoatCard';
import { RecoveryPrompt } from './RecoveryPrompt';
import { StartSessionButton } from './StartSessionButton';

const RECENT_SESSION_COUNT = 3;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const recentSessions = useSessionsByOwner().own.slice(0, RECENT_SESSION_COUNT);
  const isIdle = useRecorderState((state) => state.status === 'idle');
  const pickFiles = useTrackImport();
  const importButton = (
    <Button
      variant="plain"
      icon="download-outline"
      label={t('import.action')}
      onPress={pickFiles}
    />
  );

  return (
    <Screen
      title={t('common.appName')}
      footer={
        <>
          <StartSessionButton />
          <Button
            variant="secondary"
            icon="timer-outline"
            label={t('home.startTimer')}
            onPress={() => router.navigate('/timer')}
          />
        </>
      }
    >
      <RecoveryPrompt />
      <ActiveBoatCard />
      {recentSessions.length === 0 ? (
        <EmptyState
          icon="navigate-outline"
          title={t('home.empty.title')}
          message={t(isIdle ? 'home.empty.message' : 'home.empty.recordingMessage')}
        >
          {importButton}
        </EmptyState>
      ) : (
        <>
          <Card variant="list" icon="time-outline" title={t('home.recentSessions')}>
            {recentSessions.map((session) => (
              <SessionRow
                key={session.id}
                session={session}
                onPress={() => openSummary(session.id)}
              />
            ))}
          </Card>
          {importButton}
        </>
      )}
    </Screen>
  );
}
