import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRaces, useStartLine } from '@/hooks/useRaces';

import { StartReports } from '../../races/StartReports';
import { SteadySailingCard } from '../SteadySailingCard';
import type { SummaryTabProps } from '../types';
import { WindEmptyState } from '../WindEmptyState';
import { LaylinesCard } from './LaylinesCard';
import { StartLineCard } from './StartLineCard';

const BREAKDOWNS = [
  { type: 'upwind', icon: 'arrow-up-outline' },
  { type: 'downwind', icon: 'arrow-down-outline' },
] as const;

export function RaceTab({ session, report, race }: SummaryTabProps): ReactElement {
  const { t } = useTranslation();
  const races = useRaces(session);
  // A session with a single race shows that race's start without the sailor selecting it.
  const mappedRace = race ?? (races?.length === 1 ? races[0] : null);
  const line = useStartLine(session.id, mappedRace);

  return (
    <>
      <StartReports session={session} race={race} />
      {line && <StartLineCard session={session} report={report} race={mappedRace} line={line} />}
      {report.laylines.length > 0 ? (
        <LaylinesCard report={report} />
      ) : (
        <WindEmptyState session={session} report={report} subject="race" />
      )}
      {BREAKDOWNS.map(({ type, icon }) => (
        <SteadySailingCard
          key={type}
          icon={icon}
          title={t(`summary.race.byTack.${type}`)}
          groups={(['port', 'starboard'] as const).map((side) => ({
            label: t(`summary.race.side.${side}`),
            type,
            statistics: report.pointsOfSail[type][side],
          }))}
        />
      ))}
    </>
  );
}
