import {
  calculateLegDrift,
  clipTrack,
  type MarineRecord,
  type SessionReport,
} from '@luffline/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DataTable } from '@/components/table/DataTable';
import { formatNumber, formatSignedNumber } from '@/i18n/format';
import { describeLeg, formatLegName } from '@/i18n/formatLeg';

import { LegDriftDiagram, SessionDriftDiagram } from './DriftDiagrams';
import { MarineModelCard } from './MarineCards';

const COLUMN_KEYS = ['distance', 'currentGain', 'shiftGain'] as const;

interface DriftCardProps {
  report: SessionReport;
  records: MarineRecord[];
}

/** The drift diagram, and what the current and the wind shifts did on each leg. */
export function DriftCard({ report, records }: DriftCardProps): ReactElement {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const entries = useMemo(
    () =>
      report.legs.map((leg) => {
        const groundTrack = clipTrack(report.vertices, leg);
        return { leg, groundTrack, drift: calculateLegDrift(groundTrack, records) };
      }),
    [report, records],
  );
  const selectedEntry = entries.find(({ leg }) => leg.index === selectedIndex);
  const shiftGainsM = new Map(report.shifts?.legGains.map((gain) => [gain.legIndex, gain.gainM]));
  const hasShiftGains = shiftGainsM.size > 0;
  const columnKeys = COLUMN_KEYS.filter((key) => key !== 'shiftGain' || hasShiftGains);
  const footnotes = [t('weather.conditions.drift.footnote')];
  if (hasShiftGains) footnotes.push(t('weather.conditions.drift.shiftGainFootnote'));

  const rows = entries.map(({ leg, drift }) => ({
    key: leg.index,
    label: formatLegName(leg, t),
    detail: describeLeg(leg, report.legs, t),
    values: [
      formatNumber(drift?.distanceM),
      formatSignedNumber(drift?.gainM),
      formatSignedNumber(shiftGainsM.get(leg.index)),
    ].slice(0, columnKeys.length),
    isSelected: leg.index === selectedIndex,
    onPress: drift
      ? () => setSelectedIndex(leg.index === selectedIndex ? null : leg.index)
      : undefined,
  }));

  return (
    <MarineModelCard
      variant="list"
      icon="git-branch-outline"
      title={t('weather.conditions.drift.title')}
    >
      {selectedEntry?.drift ? (
        <LegDriftDiagram
          leg={selectedEntry.leg}
          groundTrack={selectedEntry.groundTrack}
          drift={selectedEntry.drift}
        />
      ) : (
        <SessionDriftDiagram report={report} records={records} />
      )}
      {rows.length > 0 && (
        <DataTable
          columns={columnKeys.map((key) => ({
            label: t(`weather.conditions.drift.${key}`),
            unit: 'metres',
          }))}
          rows={rows}
          footnote={footnotes.join(' ')}
        />
      )}
    </MarineModelCard>
  );
}
