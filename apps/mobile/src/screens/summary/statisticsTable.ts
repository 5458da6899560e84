import type { PointOfSail, SailingStatistics } from '@luffline/core';
import type { TFunction } from 'i18next';

import type { TableColumn } from '@/components/table/tableLayout';
import type { UnitFormatter } from '@/i18n/unitFormatter';
import { formatMetricValue, METRICS, type MetricKey } from '@/widgets/metrics';

/** The columns that `formatSpeedValues` fills. STW is beside % polar, which is derived from it. */
export const SPEED_METRICS: MetricKey[] = ['sog', 'vmg', 'twa', 'stw', 'pctPolar'];

export function createMetricColumns(metrics: MetricKey[], t: TFunction): TableColumn[] {
  return metrics.map((key) => ({ label: t(`metrics.${key}.label`), unit: METRICS[key].unit }));
}

/** An asterisk marks an estimated target. It is a prefix, because a unit may follow the digits. */
function formatPctPolar(
  { avgPctPolar, isTargetEstimated }: SailingStatistics,
  units: UnitFormatter,
): string {
  const text = formatMetricValue('pctPolar', avgPctPolar, units);
  return isTargetEstimated ? `*${text}` : text;
}

/** Returns null on a reach, where the mean would mix upwind and downwind VMG. */
export function getMeanVmgKn(statistics: SailingStatistics, type: PointOfSail): number | null {
  return type === 'reach' ? null : statistics.avgVmg;
}

export function formatSpeedValues(
  statistics: SailingStatistics,
  type: PointOfSail,
  units: UnitFormatter,
): string[] {
  const vmgKn = getMeanVmgKn(statistics, type);
  return [
    formatMetricValue('sog', statistics.avgSog, units),
    formatMetricValue('vmg', vmgKn === null ? null : Math.abs(vmgKn), units),
    formatMetricValue('twa', statistics.avgTwaDeg, units),
    formatMetricValue('stw', statistics.avgStwKn, units),
    formatPctPolar(statistics, units),
  ];
}

/** Returns `note`, preceded by the meaning of any asterisk or dash and by the speed behind % polar. */
export function createSpeedFootnote(rows: SailingStatistics[], note: string, t: TFunction): string {
  const hasEstimate = rows.some(({ isTargetEstimated }) => isTargetEstimated);
  const missingCount = rows.filter(({ avgPctPolar }) => avgPctPolar === null).length;
  const isPartlyMissing = missingCount > 0 && missingCount < rows.length;
  const sources = [...new Set(rows.flatMap(({ polarSpeedSource }) => polarSpeedSource ?? []))];
  const source = sources.length > 1 ? 'mixed' : sources.at(0);
  return [
    hasEstimate && t('summary.speed.estimatedTarget'),
    isPartlyMissing && t('summary.speed.missingPctPolar'),
    source && t(`summary.speed.polarSpeedSource.${source}`),
    note,
  ]
    .filter(Boolean)
    .join('\n');
}
