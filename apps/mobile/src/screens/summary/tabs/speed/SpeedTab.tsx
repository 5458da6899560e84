import type { ReactElement } from 'react';

import type { SummaryTabProps } from '../../types';
import { HeelTrimCard } from './HeelTrimCard';
import { LegsCard } from './LegsCard';
import { PointsOfSailCard } from './PointsOfSailCard';
import { PolarPrompt } from './PolarPrompt';
import { SpeedChartCard } from './SpeedChartCard';
import { TargetsCard } from './TargetsCard';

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
