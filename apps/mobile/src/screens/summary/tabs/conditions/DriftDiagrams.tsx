import {
  createDriftArrows,
  type Leg,
  type LegDrift,
  type MarineRecord,
  type SessionReport,
  type TrackVertex,
} from '@luffline/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrackView } from '@/components/track/TrackView';
import { useUnits } from '@/hooks/useUnits';
import { formatNumber } from '@/i18n/format';
import { formatLegName } from '@/i18n/formatLeg';
import { useTheme } from '@/theme';

interface SessionDriftDiagramProps {
  report: SessionReport;
  records: MarineRecord[];
}

export const SessionDriftDiagram = memo(function SessionDriftDiagram({
  report: { vertices, wind },
  records,
}: SessionDriftDiagramProps): ReactElement {
  const { t } = useTranslation();
  const { colors, chartSeries } = useTheme();
  const { durationMin, arrows = [] } = createDriftArrows(vertices, records) ?? {};
  const label = t('weather.conditions.drift.arrows', { minutes: durationMin });
  return (
    <TrackView
      description={t('weather.conditions.drift.sessionDescription')}
      tracks={[{ vertices, color: chartSeries[0], label: t('weather.conditions.drift.ground') }]}
      lines={arrows.map((arrow, index) => ({
        ...arrow,
        hasArrowhead: true,
        color: colors.warning,
        label: index === 0 ? label : undefined,
      }))}
      wind={wind}
    />
  );
});

interface LegDriftDiagramProps {
  leg: Leg;
  groundTrack: TrackVertex[];
  drift: LegDrift<TrackVertex>;
}

export const LegDriftDiagram = memo(function LegDriftDiagram({
  leg,
  groundTrack,
  drift: { waterTrack, distanceM, directionDeg },
}: LegDriftDiagramProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { colors, chartSeries } = useTheme();
  return (
    <TrackView
      description={t('weather.conditions.drift.legDescription', {
        leg: formatLegName(leg, t),
      })}
      tracks={[
        {
          vertices: groundTrack,
          color: chartSeries[0],
          label: t('weather.conditions.drift.ground'),
        },
        {
          vertices: waterTrack,
          color: chartSeries[1],
          isDashed: true,
          label: t('weather.conditions.drift.water'),
        },
      ]}
      highlightedRange={leg}
      lines={[
        {
          from: waterTrack[waterTrack.length - 1],
          to: groundTrack[groundTrack.length - 1],
          color: colors.warning,
          label: t('weather.conditions.drift.legArrow', {
            distanceM: formatNumber(distanceM),
            direction: units.format(directionDeg, 'bearing'),
          }),
          hasArrowhead: true,
        },
      ]}
    />
  );
});
