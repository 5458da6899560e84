import type { SessionReport } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DataTable } from '@/components/table/DataTable';
import { useUnits } from '@/hooks/useUnits';
import { formatMetricValue } from '@/widgets/metrics';

import { createMetricColumns } from '../../statisticsTable';

const TARGET_TYPES = ['upwind', 'downwind'] as const;

export function TargetsCard({
  pointsOfSail,
}: Pick<SessionReport, 'pointsOfSail'>): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const groups = TARGET_TYPES.map((type) => ({ type, ...pointsOfSail[type].both })).filter(
    ({ avgPctPolar }) => avgPctPolar !== null,
  );
  if (groups.length === 0) return null;
  const isTargetMissing = groups.some(({ targetSpeedKn }) => targetSpeedKn === null);

  return (
    <Card variant="flush" icon="locate-outline" title={t('summary.speed.targets')}>
      <DataTable
        columns={createMetricColumns(['targetSpeed', 'targetTwa', 'pctTargetVmg'], t)}
        rows={groups.map((group) => ({
          key: group.type,
          label: t(`common.pointOfSail.${group.type}`),
          values: [
            formatMetricValue('targetSpeed', group.targetSpeedKn, units),
            formatMetricValue('targetTwa', group.targetTwaDeg, units),
            formatMetricValue('pctTargetVmg', group.pctTargetVmg, units),
          ],
        }))}
        footnote={t(
          isTargetMissing ? 'summary.speed.missingTarget' : 'summary.speed.targetsFootnote',
        )}
      />
    </Card>
  );
}
