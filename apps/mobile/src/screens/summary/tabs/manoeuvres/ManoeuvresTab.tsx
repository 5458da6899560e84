import {
  isRankable,
  summarizeManoeuvres,
  TACK_SIDES,
  type Manoeuvre,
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
  manoeuvres: Manoeuvre[];
}

function AveragesCard({ type, manoeuvres }: AveragesCardProps): ReactElement | null {
  const { t } = useTranslation();
  const formatCount = (count: number): string => t(`summary.manoeuvres.count.${type}`, { count });
  const summary = summarizeManoeuvres(manoeuvres)[type];
  const averagedCount = summary.both.count;
  const totalCount = manoeuvres.filter((manoeuvre) => manoeuvre.type === type).length;
  if (averagedCount === 0) return null;

  const sailedSides = TACK_SIDES.filter((side) => summary[side].count > 0);
  const fromSides = sailedSides.length > 1 ? [...sailedSides, 'both' as const] : sailedSides;
  const rows = fromSides.map((fromSide) => {
    const statistics = summary[fromSide];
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
    <Card
      variant="flush"
      icon={MANOEUVRE_ICONS[type]}
      title={
        averagedCount === totalCount
          ? formatCount(totalCount)
          : t('summary.manoeuvres.subset', { averagedCount, total: formatCount(totalCount) })
      }
    >
      <DataTable
        columns={[
          { label: t('metrics.speedKept.label'), unit: 'percent' },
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
  const gradedManoeuvres = manoeuvres.filter(isRankable);
  const uncountedCount = manoeuvres.filter(({ context }) => context !== 'racing').length;
  return (
    <>
      {manoeuvres.some(({ grade }) => grade === null) && (
        <Banner tone="info" message={t('summary.manoeuvres.ungraded')} />
      )}
      {gradedManoeuvres.length > 0 && <GradesCard manoeuvres={gradedManoeuvres} />}
      <AveragesCard type="tack" manoeuvres={manoeuvres} />
      <AveragesCard type="gybe" manoeuvres={manoeuvres} />
      {uncountedCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('summary.manoeuvres.uncounted', { count: uncountedCount })}
        </Text>
      )}
    </>
  );
}
