import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { NotFound } from '@/components/NotFound';
import { Screen } from '@/components/Screen';
import { useQuery } from '@/hooks/useQuery';

import { SessionActionsSheet } from './actions/SessionActionsSheet';
import { SummaryContent } from './SummaryContent';

export function SessionSummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const session = useQuery(({ sessions }) => sessions.findSession(sessionId), [sessionId]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!session) return <NotFound />;

  if (session.deletedAt !== null) {
    return (
      <Screen title={session.name}>
        <EmptyState
          icon="trash-outline"
          title={t('summary.status.deleted.title')}
          message={t('sessions.deleted.retention')}
        >
          <Button
            label={t('summary.status.deleted.action')}
            onPress={() => router.replace('/recently-deleted')}
          />
        </EmptyState>
      </Screen>
    );
  }

  if (session.state === 'recording' || session.state === 'paused') {
    return (
      <Screen title={session.name}>
        <EmptyState
          icon="radio-button-on-outline"
          title={t('summary.status.recording.title')}
          message={t('summary.status.recording.message')}
        >
          <Button
            label={t('summary.status.recording.action')}
            onPress={() => router.replace('/live')}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={session.name}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('summary.actions.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <SummaryContent session={session} />
      {isSheetOpen && (
        <SessionActionsSheet session={session} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
