import { TACK_SIDES } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/LoadingState';
import { useRaces, useStartLine } from '@/hooks/useRaces';
import { useSessionAnalysis } from '@/hooks/useSessionAnalysis';

import type { SummaryTabProps } from '../../types';
import { SteadySailingCard } from '../SteadySailingCard';
import { WindEmptyState } from '../WindEmptyState';
import { LaylinesCard } from './LaylinesCard';
import { StartLineCard } from './StartLineCard';
import { StartReports } from './StartReports';

const BREAKDOWNS = [
  { type: 'upwind', icon: 'arrow-up-outline' },
  { type: 'downwind', icon: 'arrow-down-outline' },
] as const;

export function RaceTab({ session, report, race }: SummaryTabProps): ReactElement {
  const { t } = useTranslation();
  const races = useRaces(session);
  // A session with a single race shows that race's start without the sailor selecting it.
  const displayedRace = race ?? (races?.length === 1 ? races[0] : null);
  const lastLine = useStartLine(session.id, null);
  const line = displayedRace ? displayedRace.line : lastLine;
  const hasRaces = Boolean(races?.length);
  const analysis = useSessionAnalysis(hasRaces ? session : null);

  // The start reports load last, and would shift the cards below them.
  if (!races || (hasRaces && !analysis)) return <LoadingState />;
  const samples = analysis?.samples ?? [];

  return (
    <>
      <StartReports session={session} race={race} races={races} samples={samples} />
      {line && <StartLineCard samples={samples} report={report} race={displayedRace} line={line} />}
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
          groups={TACK_SIDES.map((side) => ({
            label: t(`summary.race.side.${side}`),
            type,
            statistics: report.pointsOfSail[type][side],
          }))}
        />
      ))}
    </>
  );
}
