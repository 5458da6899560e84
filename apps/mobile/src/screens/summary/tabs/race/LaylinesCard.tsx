import {
  findLeg,
  OVERSTAND_TOLERANCE_M,
  sliceByTime,
  TACK_SIDES,
  type MarkLaylines,
  type SessionReport,
} from '@luffline/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DataTable } from '@/components/table/DataTable';
import { TrackView } from '@/components/track/TrackView';
import { formatNumber, formatTime, joinDetails } from '@/i18n/format';
import { formatLegNameAmong } from '@/i18n/formatLeg';
import { useTheme } from '@/theme';

interface LaylinesCardProps {
  /** Must have at least one entry in `laylines`. */
  report: SessionReport;
}

const LaylinesMap = memo(function LaylinesMap({
  report,
  laylines: { legIndex, mark, ends, twdDeg },
}: LaylinesCardProps & { laylines: MarkLaylines }): ReactElement {
  const { t } = useTranslation();
  const { colors, chartSeries } = useTheme();
  const leg = findLeg(report.legs, legIndex) ?? report.legs[0];
  return (
    <TrackView
      description={t('summary.race.laylinesDescription', {
        leg: formatLegNameAmong(report.legs, legIndex, t),
      })}
      tracks={[{ vertices: report.vertices, color: chartSeries[0] }]}
      highlightedRange={leg}
      focus={[mark, ...sliceByTime(report.vertices, leg)]}
      lines={TACK_SIDES.map((side) => ({
        from: mark,
        to: ends[side],
        color: colors[side],
        isDashed: true,
        label: t(`summary.race.layline.${side}`),
      }))}
      points={[{ position: mark, label: t('summary.race.mark'), color: colors.warning }]}
      windUpDeg={twdDeg}
      wind={{ twdDeg, twsKn: leg.avgTwsKn }}
    />
  );
});

/** Shows one windward mark at a time, because the laylines of several laps would coincide. */
export function LaylinesCard({ report }: LaylinesCardProps): ReactElement {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedLaylines = report.laylines.at(selectedIndex) ?? report.laylines[0];

  const rows = report.laylines.map((laylines, index) => ({
    key: laylines.legIndex,
    label: formatLegNameAmong(report.legs, laylines.legIndex, t),
    detail: joinDetails([
      formatTime(laylines.t, 'time'),
      laylines.approachSide
        ? t(`summary.race.layline.${laylines.approachSide}`)
        : t('summary.race.noTack'),
    ]),
    values: [formatNumber(laylines.overstoodM)],
    isSelected: laylines === selectedLaylines,
    onPress: () => setSelectedIndex(index),
  }));

  return (
    <Card variant="list" icon="triangle-outline" title={t('summary.race.laylines')}>
      <LaylinesMap report={report} laylines={selectedLaylines} />
      <DataTable
        columns={[{ label: t('summary.columns.overstood'), unit: 'metres' }]}
        rows={rows}
        footnote={t('summary.race.laylinesFootnote', {
          twa: formatNumber(selectedLaylines.twaDeg),
          tolerance: OVERSTAND_TOLERANCE_M,
        })}
      />
    </Card>
  );
}
