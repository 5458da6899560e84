import type { PointOfSail, SessionReport } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SteadySailingCard } from '../SteadySailingCard';

const POINTS_OF_SAIL: PointOfSail[] = ['upwind', 'reach', 'downwind'];

export function PointsOfSailCard({
  pointsOfSail,
}: Pick<SessionReport, 'pointsOfSail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <SteadySailingCard
      icon="navigate-outline"
      title={t('summary.speed.byPointOfSail')}
      groups={POINTS_OF_SAIL.map((type) => ({
        label: t(`common.pointOfSail.${type}`),
        type,
        statistics: pointsOfSail[type].both,
      }))}
    />
  );
}
