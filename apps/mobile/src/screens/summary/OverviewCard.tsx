import { sliceByTime, type Leg, type SessionTotals } from '@luffline/core';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { selectRaceLayers } from '@/components/track/raceLayers';
import { TrackView } from '@/components/track/TrackView';
import { useUnits } from '@/hooks/useUnits';
import { createStylesHook, spacing } from '@/theme';
import { CellGrid, MetricCell } from '@/widgets/MetricCell';
import { ReadingCell } from '@/widgets/ReadingCell';

import { ExcludedTimeRow } from './ExcludedTimeRow';
import { LegMetrics } from './LegMetrics';
import { openManoeuvre } from './summaryNavigation';
import type { SummaryTabProps } from './types';

interface OverviewCardProps extends SummaryTabProps {
  selectedLeg: Leg | null;
}

interface SessionMetricsProps {
  totals: SessionTotals;
  /** Null without a wind direction. */
  manoeuvreCount: number | null;
}

function SessionMetrics({ totals, manoeuvreCount }: SessionMetricsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CellGrid columnCount={3}>
      <MetricCell metric="duration" value={totals.durationS} />
      <MetricCell metric="distance" value={totals.distanceNm} />
      <MetricCell metric="pctPolar" value={totals.avgPctPolar} />
      <MetricCell metric="avgSog" value={totals.avgSogKn} />
      <MetricCell metric="maxSog" value={totals.maxSogKn} />
      <ReadingCell
        label={t('summary.turns.label')}
        name={t('summary.turns.name')}
        text={manoeuvreCount?.toString() ?? null}
      />
    </CellGrid>
  );
}

/** The map, above the totals of the report or the metrics of the selected leg. */
export function OverviewCard({
  session,
  report,
  race,
  selectedLeg,
}: OverviewCardProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const styles = useStyles();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const { vertices, totals, wind, manoeuvres, excludedPeriods } = report;
  const tracks = useMemo(() => [{ vertices }], [vertices]);
  const focus = useMemo(
    () => (selectedLeg ? sliceByTime(vertices, selectedLeg) : undefined),
    [vertices, selectedLeg],
  );

  return (
    <Card variant="flush">
      <TrackView
        description={t('summary.mapDescription', {
          distance: units.formatValue(totals.distanceNm, 'distance'),
          unit: units.getName('distance'),
        })}
        tracks={tracks}
        wind={wind}
        {...selectRaceLayers(report, selectedLeg?.raceNumber)}
        manoeuvres={manoeuvres}
        hasGrades={tab === 'manoeuvres'}
        highlightedRange={selectedLeg}
        focus={focus}
        height={280}
        onManoeuvrePress={(manoeuvre) => openManoeuvre(session.id, manoeuvre, race?.id)}
      />
      <View style={styles.metrics}>
        {selectedLeg ? (
          <LegMetrics sessionId={session.id} report={report} leg={selectedLeg} />
        ) : (
          <SessionMetrics totals={totals} manoeuvreCount={wind && manoeuvres.length} />
        )}
      </View>
      {excludedPeriods.length > 0 && (
        <ExcludedTimeRow sessionId={session.id} periods={excludedPeriods} />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  metrics: { gap: spacing.sm, padding: spacing.md, borderTopWidth: 1, borderColor: colors.border },
}));
