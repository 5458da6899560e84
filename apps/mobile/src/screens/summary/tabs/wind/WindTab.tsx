import type { Leg, ShiftAnalysis } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { DataTable } from '@/components/table/DataTable';
import { Text } from '@/components/Text';
import { useUnits } from '@/hooks/useUnits';
import { formatNumber, formatSignedNumber } from '@/i18n/format';
import { formatLegNameAmong } from '@/i18n/formatLeg';
import { ReadingCell } from '@/widgets/ReadingCell';

import type { SummaryTabProps } from '../../types';
import { WindEmptyState } from '../WindEmptyState';
import { ShiftTimeline } from './ShiftTimeline';

function ShiftMetrics({ shifts }: { shifts: ShiftAnalysis }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <Grid columnCount={3}>
      <ReadingCell
        label={t('summary.columns.lifted')}
        name={t('summary.shifts.liftedName')}
        unit="percent"
        text={shifts.liftedTackPct === null ? null : formatNumber(shifts.liftedTackPct)}
      />
      <ReadingCell
        label={t('summary.shifts.mean')}
        name={t('summary.shifts.meanName')}
        unit="bearing"
        text={units.formatValue(shifts.meanTwdDeg, 'bearing')}
      />
      <ReadingCell
        label={t('summary.shifts.tackingAngle')}
        name={t('summary.shifts.tackingAngleName')}
        unit="degrees"
        text={formatNumber(shifts.tackingAngleDeg)}
      />
    </Grid>
  );
}

function LegGainsCard({
  legGains,
  legs,
}: Pick<ShiftAnalysis, 'legGains'> & { legs: Leg[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="flush" icon="git-commit-outline" title={t('summary.shifts.byLeg')}>
      <DataTable
        columns={[
          { label: t('summary.columns.lifted'), unit: 'percent' },
          { label: t('summary.columns.gain'), unit: 'metres' },
        ]}
        rows={legGains.map(({ legIndex, liftedTackPct, gainM }) => ({
          key: legIndex,
          label: formatLegNameAmong(legs, legIndex, t),
          values: [formatNumber(liftedTackPct), formatSignedNumber(gainM)],
        }))}
        footnote={t('summary.shifts.gainFootnote')}
      />
    </Card>
  );
}

export function WindTab({ session, report }: SummaryTabProps): ReactElement {
  const { t } = useTranslation();
  const { shifts, manoeuvres } = report;
  if (!shifts) return <WindEmptyState session={session} report={report} subject="shifts" />;

  return (
    <>
      <Card
        icon="swap-horizontal-outline"
        title={t('summary.shifts.title')}
        accessory={<Badge label={t('summary.estimated')} />}
      >
        <ShiftMetrics shifts={shifts} />
        <ShiftTimeline shifts={shifts} manoeuvres={manoeuvres} />
        <Text variant="caption" color="secondaryText">
          {t('summary.shifts.explanation')}
        </Text>
      </Card>
      {shifts.legGains.length > 0 && <LegGainsCard legs={report.legs} legGains={shifts.legGains} />}
    </>
  );
}
