import {
  mapPair,
  type Pair,
  type SessionAnalysis,
  type SessionReport,
  type SessionWind,
} from '@luffline/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnits } from '@/hooks/useUnits';
import type { UnitFormatter } from '@/i18n/unitFormatter';
import { formatMetricWithUnit, type MetricKey } from '@/widgets/metrics';

import { SideBySideCard, type SideBySideRow } from './SideBySideCard';

interface TotalsCardProps {
  analyses: Pair<SessionAnalysis>;
  names: Pair<string>;
}

function formatWindDirection(wind: SessionWind | null, t: TFunction, units: UnitFormatter): string {
  const text = formatMetricWithUnit('twd', wind?.twdDeg ?? null, t, units);
  return wind?.source === 'estimated' ? `${text}*` : text;
}

export function TotalsCard({ analyses, names }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const winds = mapPair(analyses, ({ report }) => report.wind);

  function createRow(
    metric: MetricKey,
    getValue: (report: SessionReport) => number | null,
    label: string = t(`metrics.${metric}.name`),
  ): SideBySideRow {
    const values = mapPair(analyses, ({ report }) =>
      formatMetricWithUnit(metric, getValue(report), t, units),
    );
    return { label, values };
  }

  const rows = [
    {
      label: t('metrics.twd.name'),
      values: mapPair(winds, (wind) => formatWindDirection(wind, t, units)),
    },
    {
      label: t('metrics.tws.name'),
      values: mapPair(winds, (wind) => formatMetricWithUnit('tws', wind?.twsKn ?? null, t, units)),
    },
    createRow('duration', ({ totals }) => totals.durationS),
    createRow('distance', ({ totals }) => totals.distanceNm),
    createRow('avgSog', ({ totals }) => totals.avgSogKn),
    createRow('pctPolar', ({ totals }) => totals.avgPctPolar, t('charts.track.pctPolar')),
    createRow(
      'twa',
      ({ pointsOfSail }) => pointsOfSail.upwind.both.avgTwaDeg,
      t('compare.totals.upwindTwa'),
    ),
    createRow(
      'vmg',
      ({ pointsOfSail }) => pointsOfSail.upwind.both.avgVmg,
      t('compare.totals.upwindVmg'),
    ),
    createRow(
      'vmg',
      ({ pointsOfSail }) => pointsOfSail.downwind.both.avgVmg,
      t('compare.totals.downwindVmg'),
    ),
  ];
  const notes = [
    winds.some((wind) => wind?.source === 'estimated') && t('compare.totals.estimatedWind'),
    analyses.some(({ report }) => report.totals.avgPctPolar === null) &&
      t('compare.totals.noPolar'),
  ];

  return (
    <SideBySideCard
      icon="git-compare-outline"
      title={t('compare.totals.title')}
      names={names}
      rows={rows}
      footnote={notes.filter(Boolean).join('\n')}
    />
  );
}
