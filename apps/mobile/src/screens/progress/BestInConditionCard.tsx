import type { BandProgress } from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DataTable } from '@/components/table/DataTable';
import type { TableRow } from '@/components/table/tableLayout';
import { useUnits } from '@/hooks/useUnits';
import { formatTime } from '@/i18n/format';
import { formatMetricWithUnit } from '@/widgets/metrics';

import { BestSessionSheet } from './BestSessionSheet';
import { formatBandName } from './formatProgress';

export function BestInConditionCard({ bands }: { bands: BandProgress[] }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedBand = selectedIndex === null ? null : bands[selectedIndex];

  const rows = bands.map(({ band, metric, results, best }, index): TableRow => ({
    key: index,
    label: formatBandName(band, t, units),
    detail: best
      ? `${best.session.name}\n${formatTime(best.session.startedAt, 'dateWithYear')}`
      : t('progress.records.none'),
    values: [best, results.at(-1)].map((result) =>
      formatMetricWithUnit(metric, result?.value ?? null, t, units),
    ),
    onPress: best ? () => setSelectedIndex(index) : undefined,
  }));

  return (
    <>
      <Card variant="flush" icon="trophy-outline" title={t('progress.records.title')}>
        <DataTable
          columns={[{ label: t('progress.best') }, { label: t('progress.latest') }]}
          rows={rows}
          footnote={t('progress.records.footnote')}
        />
      </Card>
      {selectedBand?.best && (
        <BestSessionSheet
          {...selectedBand}
          best={selectedBand.best}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </>
  );
}
