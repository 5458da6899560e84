import type { PointOfSail, SailingStatistics } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { DataTable } from '@/components/table/DataTable';
import { useUnits } from '@/hooks/useUnits';
import { formatMinutes } from '@/i18n/formatLeg';

import {
  createMetricColumns,
  createSpeedFootnote,
  formatSpeedValues,
  SPEED_METRICS,
} from '../statisticsTable';

interface SteadySailingCardProps {
  title: string;
  icon: IconName;
  note: string;
  groups: { label: string; type: PointOfSail; statistics: SailingStatistics }[];
}

/** A table with one row for each of `groups` that was sailed. Renders nothing if none was. */
export function SteadySailingCard({
  title,
  icon,
  note,
  groups,
}: SteadySailingCardProps): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const sailedGroups = groups.filter(({ statistics }) => statistics.durationS > 0);
  if (sailedGroups.length === 0) return null;
  const rowStatistics = sailedGroups.map(({ statistics }) => statistics);

  return (
    <Card variant="flush" icon={icon} title={title}>
      <DataTable
        columns={createMetricColumns(SPEED_METRICS, t)}
        rows={sailedGroups.map(({ label, type, statistics }) => ({
          key: label,
          label,
          detail: formatMinutes(statistics.durationS, t),
          values: formatSpeedValues(statistics, type, units),
        }))}
        footnote={createSpeedFootnote(rowStatistics, note, t)}
      />
    </Card>
  );
}
