import type { SessionReport } from '@luffline/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DataTable } from '@/components/table/DataTable';
import { useUnits } from '@/hooks/useUnits';
import { describeLeg, formatLegName } from '@/i18n/formatLeg';

import {
  createMetricColumns,
  createSpeedFootnote,
  formatSpeedValues,
  SPEED_METRICS,
} from '../../statisticsTable';
import { selectLeg } from '../../summaryNavigation';

export function LegsCard({ legs }: Pick<SessionReport, 'legs'>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { legIndex } = useLocalSearchParams<{ legIndex?: string }>();
  const rows = legs.map((leg) => {
    const isSelected = String(leg.index) === legIndex;
    return {
      key: leg.index,
      label: formatLegName(leg, t),
      detail: describeLeg(leg, legs, t),
      values: formatSpeedValues(leg, leg.type, units),
      isSelected,
      onPress: () => selectLeg(isSelected ? undefined : leg.index),
    };
  });

  return (
    <Card variant="flush" icon="git-commit-outline" title={t('summary.legs.title')}>
      <DataTable
        columns={createMetricColumns(SPEED_METRICS, t)}
        rows={rows}
        footnote={createSpeedFootnote(legs, t('summary.legs.hint'), t)}
      />
    </Card>
  );
}
