import { calculateElapsedS, type RaceReport } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useRemoveRace } from '@/hooks/useRaces';
import { formatDuration, formatTime, joinDetails } from '@/i18n/format';
import { openRaceEditor } from '@/screens/navigation';

function RaceRow({ sessionId, race }: { sessionId: string; race: RaceReport }): ReactElement {
  const { t } = useTranslation();
  const removeAction = useRemoveRace(sessionId);
  const { id, number, gunT, finishT, finishSource } = race;
  const isDetected = race.source === 'detected';
  const finishNote = finishSource !== 'sailor' && t(`races.finishSource.${finishSource}`);

  return (
    <ListRow
      icon="create-outline"
      title={joinDetails([t('races.name', { number }), formatDuration(calculateElapsedS(race))])}
      subtitle={joinDetails([
        t('races.timeRange', {
          start: formatTime(gunT, 'preciseTime'),
          finish: formatTime(finishT, 'preciseTime'),
        }),
        isDetected ? t('races.found') : finishNote,
      ])}
      trailing={
        isDetected && (
          <IconButton
            icon="close-circle-outline"
            color="secondaryText"
            label={t('races.dismiss', { number })}
            onPress={() => removeAction.run(race)}
          />
        )
      }
      onPress={() => openRaceEditor(sessionId, id, 'times')}
    />
  );
}

interface RacesCardProps {
  sessionId: string;
  races: RaceReport[];
  /** More rows, at the end of the card. */
  children?: ReactNode;
}

export function RacesCard({ sessionId, races, children }: RacesCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="list" icon="flag-outline" title={t('races.title')}>
      {races.length === 0 && (
        <ListRow title={t('races.empty.title')} subtitle={t('races.empty.message')} />
      )}
      {races.map((race) => (
        <RaceRow key={race.id} sessionId={sessionId} race={race} />
      ))}
      <ListRow
        icon="add-outline"
        title={t('races.add')}
        onPress={() => router.navigate(`/sessions/${sessionId}/races/new`)}
      />
      {children}
    </Card>
  );
}
