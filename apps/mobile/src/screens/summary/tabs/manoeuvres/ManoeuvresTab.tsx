import {
  isRankable,
  summarizeManoeuvres,
  type ManoeuvreSummary,
  type ManoeuvreType,
} from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { MANOEUVRE_ICONS } from '@/components/Icon';
import { DataTable } from '@/components/table/DataTable';
import { Text } from '@/components/Text';
import { formatNumber } from '@/i18n/format';
import { formatRecovery } from '@/i18n/formatManoeuvre';

import type { SummaryTabProps } from '../../types';
import { WindEmptyState } from '../WindEmptyState';
import { GradesCard } from './GradesCard';

interface AveragesCardProps {
  type: ManoeuvreType;
  summary: ManoeuvreSummary;
}

const FROM_SIDES = ['port', 'starboard', 'both'] as const;

function AveragesCard({ type, summary }: AveragesCardProps): ReactElement | null {
  const { t } = useTranslation();
  const formatCount = (count: number): string => t(`summary.manoeuvres.count.${type}`, { count });
  const totalCount = summary[type].both.count;
  if (totalCount === 0) return null;

  const rows = FROM_SIDES.map((fromSide) => {
    const statistics = summary[type][fromSide];
    return {
      key: fromSide,
      label: t(`summary.manoeuvres.fromSide.${fromSide}`),
      detail: fromSide === 'both' ? undefined : formatCount(statistics.count),
      values: [
        formatNumber(statistics.avgSpeedKeptPct),
        formatRecovery(statistics.avgRecoveryS),
        formatNumber(statistics.avgTurnAngleDeg),
        formatNumber(statistics.avgDistanceLostM),
      ],
    };
  });

  return (
    <Card variant="flush" icon={MANOEUVRE_ICONS[type]} title={formatCount(totalCount)}>
      <DataTable
        columns={[
          { label: t('summary.columns.kept'), unit: 'percent' },
          { label: t('summary.columns.recovery'), unit: 'seconds' },
          { label: t('metrics.turnAngle.label'), unit: 'degrees' },
          { label: t('summary.columns.lost'), unit: 'metres' },
        ]}
        rows={rows}
      />
    </Card>
  );
}

/** `ReportList` renders a row for each manoeuvre below this content. */
export function ManoeuvresTab({ session, report }: SummaryTabProps): ReactElement {
  const { t } = useTranslation();
  const { manoeuvres } = report;
  if (manoeuvres.length === 0) {
    return <WindEmptyState session={session} report={report} subject="manoeuvres" />;
  }
  const summary = summarizeManoeuvres(manoeuvres);
  const gradedManoeuvres = manoeuvres.filter(isRankable);
  const uncountedCount = manoeuvres.filter(({ context }) => context !== 'racing').length;
  return (
    <>
      {manoeuvres.some(({ grade }) => grade === null) && (
        <Banner tone="info" message={t('summary.manoeuvres.ungraded')} />
      )}
      {gradedManoeuvres.length > 0 && <GradesCard manoeuvres={gradedManoeuvres} />}
      <AveragesCard type="tack" summary={summary} />
      <AveragesCard type="gybe" summary={summary} />
      {uncountedCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('summary.manoeuvres.uncounted', { count: uncountedCount })}
        </Text>
      )}
    </>
  );
}
