import type { SessionReport } from '@luffline/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DataTable } from '@/components/table/DataTable';
import { describeLeg, formatLegName } from '@/i18n/formatLeg';

import { selectLeg } from '../../navigation';
import {
  createColumns,
  createFootnote,
  formatSpeedValues,
  SPEED_METRICS,
} from '../../statisticsTable';

export function LegsCard({ legs }: Pick<SessionReport, 'legs'>): ReactElement {
  const { t } = useTranslation();
  const { legIndex } = useLocalSearchParams<{ legIndex?: string }>();
  const rows = legs.map((leg) => {
    const isSelected = String(leg.index) === legIndex;
    return {
      key: leg.index,
      label: formatLegName(leg.index, t),
      detail: describeLeg(leg, t),
      values: formatSpeedValues(leg, leg.type),
      isSelected,
      onPress: () => selectLeg(isSelected ? undefined : leg.index),
    };
  });

  return (
    <Card variant="flush" icon="git-commit-outline" title={t('summary.legs.title')}>
      <DataTable
        columns={createColumns(SPEED_METRICS, t)}
        rows={rows}
        footnote={createFootnote(legs, t('summary.legs.hint'), t)}
      />
    </Card>
  );
}
