import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { LoadingState } from '@/components/LoadingState';
import { NotFound } from '@/components/NotFound';
import { Screen } from '@/components/Screen';
import { useRaces, type SessionRace } from '@/hooks/useRaces';
import { useSession } from '@/hooks/useSession';
import { formatDuration, formatTime, joinDetails } from '@/i18n/format';

function RaceRow({ race, sessionId }: { race: SessionRace; sessionId: string }): ReactElement {
  const { t } = useTranslation();
  const { id, number, timeRange, finishSource } = race;
  return (
    <ListRow
      icon="flag-outline"
      title={joinDetails([
        t('races.name', { number }),
        formatDuration((timeRange.endT - timeRange.startT) / 1000),
      ])}
      subtitle={joinDetails([
        t('races.timeRange', {
          start: formatTime(timeRange.startT, 'preciseTime'),
          finish: formatTime(timeRange.endT, 'preciseTime'),
        }),
        finishSource !== 'sailor' && t(`races.finishSource.${finishSource}`),
      ])}
      onPress={() => router.navigate(`/sessions/${sessionId}/races/${id}`)}
    />
  );
}

export function RacesScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const session = useSession(sessionId);
  const races = useRaces(session);

  if (!session) return <NotFound />;
  return (
    <Screen
      title={t('races.title')}
      footer={
        <Button
          icon="add-outline"
          label={t('races.add')}
          onPress={() => router.navigate(`/sessions/${sessionId}/races/new`)}
        />
      }
    >
      {!races && <LoadingState />}
      {races?.length === 0 && (
        <EmptyState
          icon="flag-outline"
          title={t('races.empty.title')}
          message={t('races.empty.message')}
        />
      )}
      {races && races.length > 0 && (
        <Card variant="list" title={session.name}>
          {races.map((race) => (
            <RaceRow key={race.id} race={race} sessionId={sessionId} />
          ))}
        </Card>
      )}
    </Screen>
  );
}
