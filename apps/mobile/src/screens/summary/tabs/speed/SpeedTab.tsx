import type { PointOfSail, SessionReport } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SummaryTabProps } from '../../types';
import { SteadySailingCard } from '../SteadySailingCard';
import { HeelTrimCard } from './HeelTrimCard';
import { LegsCard } from './LegsCard';
import { PolarPrompt } from './PolarPrompt';
import { SpeedChartCard } from './SpeedChartCard';
import { TargetsCard } from './TargetsCard';

const POINTS_OF_SAIL: PointOfSail[] = ['upwind', 'reach', 'downwind'];

function PointsOfSailCard({ pointsOfSail }: Pick<SessionReport, 'pointsOfSail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <SteadySailingCard
      icon="navigate-outline"
      title={t('summary.speed.byPointOfSail')}
      note={t('summary.speed.steadyOnly')}
      groups={POINTS_OF_SAIL.map((type) => ({
        label: t(`common.pointOfSail.${type}`),
        type,
        statistics: pointsOfSail[type].both,
      }))}
    />
  );
}

export function SpeedTab({ session, report }: SummaryTabProps): ReactElement {
  const { legs, wind, totals, pointsOfSail, heelTrimSeries } = report;
  return (
    <>
      {legs.length > 0 && <LegsCard legs={legs} />}
      {wind && totals.avgPctPolar === null && <PolarPrompt session={session} wind={wind} />}
      <PointsOfSailCard pointsOfSail={pointsOfSail} />
      <TargetsCard pointsOfSail={pointsOfSail} />
      <SpeedChartCard vertices={report.vertices} totals={totals} />
      {heelTrimSeries.length > 0 && <HeelTrimCard heelTrimSeries={heelTrimSeries} legs={legs} />}
    </>
  );
}
