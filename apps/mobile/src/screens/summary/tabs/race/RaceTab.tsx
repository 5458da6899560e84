import { TACK_SIDES } from '@luffline/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useLastLine } from '@/hooks/useRaces';
import { openRaces } from '@/screens/navigation';

import { RacesCard } from '../../../races/RacesCard';
import type { SummaryTabProps } from '../../types';
import { SteadySailingCard } from '../SteadySailingCard';
import { WindEmptyState } from '../WindEmptyState';
import { LaylinesCard } from './LaylinesCard';
import { MarksCard } from './MarksCard';
import { StartLineCard } from './StartLineCard';
import { StartReportCard } from './StartReportCard';

const POINTS_OF_SAIL = ['upwind', 'downwind'] as const;

export function RaceTab({ session, report }: SummaryTabProps): ReactElement {
  const { t } = useTranslation();
  const { races } = report;
  const lastLine = useLastLine(session.id, Infinity);

  return (
    <>
      <RacesCard sessionId={session.id} races={races}>
        <ListRow
          icon="pause-circle-outline"
          title={t('races.periods.title')}
          onPress={() => openRaces(session.id)}
        />
      </RacesCard>
      {races.length === 0 && lastLine && <StartLineCard report={report} line={lastLine} />}
      {races.map((race) => (
        <Fragment key={race.id}>
          {/* Each approach mounts a base map, so a list of races shows none. */}
          <StartReportCard sessionId={session.id} race={race} hasApproach={races.length === 1} />
          <MarksCard sessionId={session.id} race={race} />
        </Fragment>
      ))}
      {report.laylines.length > 0 ? (
        <LaylinesCard report={report} />
      ) : (
        <WindEmptyState session={session} report={report} subject="race" />
      )}
      <SteadySailingCard
        icon="swap-horizontal-outline"
        title={t('summary.race.byTack.title')}
        note={t('summary.race.byTack.note')}
        groups={POINTS_OF_SAIL.flatMap((type) =>
          TACK_SIDES.map((side) => ({
            label: t(`summary.race.byTack.${type}`, { side: t(`common.side.${side}`) }),
            type,
            statistics: report.pointsOfSail[type][side],
          })),
        )}
      />
    </>
  );
}
