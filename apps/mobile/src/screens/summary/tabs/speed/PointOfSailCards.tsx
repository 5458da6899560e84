import type { PointOfSail, SessionReport } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DataTable } from '@/components/table/DataTable';
import { formatMetricValue } from '@/widgets/formatMetric';

import { createColumns } from '../../statisticsTable';
import { SteadySailingCard } from '../SteadySailingCard';

type PointOfSailCardProps = Pick<SessionReport, 'pointsOfSail'>;

const POINTS_OF_SAIL: PointOfSail[] = ['upwind', 'reach', 'downwind'];

export function PointsOfSailCard({ pointsOfSail }: PointOfSailCardProps): ReactElement {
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

export function TargetsCard({ pointsOfSail }: PointOfSailCardProps): ReactElement | null {
  const { t } = useTranslation();
  const groups = POINTS_OF_SAIL.map((type) => ({ type, ...pointsOfSail[type].both })).filter(
    ({ type, avgPctPolar }) => type !== 'reach' && avgPctPolar !== null,
  );
  if (groups.length === 0) return null;
  const isTargetMissing = groups.some(({ targetSpeedKn }) => targetSpeedKn === null);

  return (
    <Card variant="flush" icon="locate-outline" title={t('summary.speed.targets')}>
      <DataTable
        columns={[
          ...createColumns(['sog', 'twa'], t),
          { label: t('summary.columns.vmgMade'), unit: 'percent' },
        ]}
        rows={groups.map((group) => ({
          key: group.type,
          label: t(`common.pointOfSail.${group.type}`),
          values: [
            formatMetricValue('targetSpeed', group.targetSpeedKn),
            formatMetricValue('targetTwa', group.targetTwaDeg),
            formatMetricValue('pctTargetVmg', group.pctTargetVmg),
          ],
        }))}
        footnote={t(
          isTargetMissing ? 'summary.speed.missingTarget' : 'summary.speed.targetsFootnote',
        )}
      />
    </Card>
  );
}
