import type { Sample } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Session } from '@/database/schema';
import { useStartLine, type SessionRace } from '@/hooks/useRaces';
import { useSessionReport } from '@/hooks/useSessionAnalysis';

import { LineBiasCells } from './LineBiasCells';
import { StartReportCard } from './StartReportCard';

interface StartReportsProps {
  session: Session;
  /** Null shows the start of every race. */
  race: SessionRace | null;
  races: SessionRace[];
  /** The whole session. */
  samples: Sample[];
}

/** Without a gun, the bias of a pinged line is measured against the session's mean wind. */
function NoRacesCard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const line = useStartLine(session.id, null);
  const wind = useSessionReport(session)?.wind;
  return (
    <Card icon="flag-outline" title={t('races.title')}>
      {line && wind && <LineBiasCells line={{ ...line, twdDeg: wind.twdDeg }} />}
      <Text color="secondaryText">{t('races.empty.message')}</Text>
      <Button
        variant="secondary"
        icon="add-outline"
        label={t('races.add')}
        onPress={() => router.navigate(`/sessions/${session.id}/races/new`)}
      />
    </Card>
  );
}

export function StartReports({ session, race, races, samples }: StartReportsProps): ReactElement {
  const { t } = useTranslation();
  if (races.length === 0) return <NoRacesCard session={session} />;

  return (
    <>
      {(race ? [race] : races).map((displayedRace) => (
        <StartReportCard key={displayedRace.id} race={displayedRace} samples={samples} />
      ))}
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('races.edit')}
        onPress={() => router.navigate(`/sessions/${session.id}/races`)}
      />
    </>
  );
}
