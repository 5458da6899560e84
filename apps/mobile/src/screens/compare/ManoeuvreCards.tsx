import {
  mapPair,
  summarizeManoeuvres,
  type ManoeuvreStatistics,
  type Pair,
  type SessionAnalysis,
} from '@luffline/core';
import type { Unit } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MANOEUVRE_ICONS } from '@/components/Icon';
import { useUnits } from '@/hooks/useUnits';
import { formatNumber } from '@/i18n/format';
import { formatRecovery } from '@/i18n/formatManoeuvre';

import { SideBySideCard } from './SideBySideCard';

interface ManoeuvreCardsProps {
  analyses: Pair<SessionAnalysis>;
  names: Pair<string>;
}

interface Statistic {
  field: keyof ManoeuvreStatistics;
  label: string;
  unit?: Unit;
  formatValue?(value: number | null): string;
}

const MANOEUVRE_TYPES = ['tack', 'gybe'] as const;

/** One table for each type of manoeuvre that either session has. */
export function ManoeuvreCards({ analyses, names }: ManoeuvreCardsProps): ReactElement[] {
  const { t } = useTranslation();
  const units = useUnits();
  const summaries = mapPair(analyses, ({ report }) => summarizeManoeuvres(report.manoeuvres));
  const types = MANOEUVRE_TYPES.filter((type) =>
    summaries.some((summary) => summary[type].both.count > 0),
  );
  const statistics: Statistic[] = [
    { field: 'count', label: t('compare.manoeuvres.count') },
    { field: 'avgSpeedKeptPct', label: t('metrics.speedKept.name'), unit: 'percent' },
    {
      field: 'avgRecoveryS',
      label: t('summary.columns.recovery'),
      unit: 'seconds',
      formatValue: formatRecovery,
    },
    { field: 'avgTurnAngleDeg', label: t('metrics.turnAngle.name'), unit: 'degrees' },
    { field: 'avgDistanceLostM', label: t('summary.manoeuvre.distanceLost'), unit: 'metres' },
  ];

  return types.map((type) => (
    <SideBySideCard
      key={type}
      icon={MANOEUVRE_ICONS[type]}
      title={t(`compare.manoeuvres.${type}`)}
      names={names}
      rows={statistics.map(({ field, label, unit, formatValue = formatNumber }) => ({
        label,
        values: mapPair(summaries, (summary) =>
          units.appendSymbol(formatValue(summary[type].both[field]), unit),
        ),
      }))}
    />
  ));
}
