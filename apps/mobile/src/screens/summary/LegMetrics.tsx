import type { Leg, SessionReport } from '@luffline/core';
import { describeLegLoss } from '@luffline/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useDebrief } from '@/hooks/useDebrief';
import { useUnits } from '@/hooks/useUnits';
import { joinDetails } from '@/i18n/format';
import { formatLegName, formatLegRace } from '@/i18n/formatLeg';
import { spacing } from '@/theme';
import { CellGrid, MetricCell } from '@/widgets/MetricCell';
import { formatMetric, formatMetricValue } from '@/widgets/metrics';
import { ReadingCell } from '@/widgets/ReadingCell';

import { getMeanVmgKn } from './statisticsTable';
import { selectLeg } from './summaryNavigation';

interface LegMetricsProps {
  sessionId: string;
  /** The stepper moves through its legs. */
  report: SessionReport;
  leg: Leg;
}

type TargetMetric = 'targetSpeed' | 'targetTwa' | 'pctTargetVmg';

function LegStepper({ leg, legs }: { leg: Leg; legs: Leg[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <View accessible role="heading" style={styles.title}>
        <Text variant="section">{formatLegName(leg, t)}</Text>
        <Text variant="caption" color="secondaryText">
          {joinDetails([formatLegRace(leg, legs, t), t(`common.pointOfSail.${leg.type}`)])}
        </Text>
      </View>
      <IconButton
        icon="chevron-back-outline"
        label={t('summary.legs.previous')}
        isDisabled={leg === legs[0]}
        onPress={() => selectLeg(leg.index - 1)}
      />
      <IconButton
        icon="chevron-forward-outline"
        label={t('summary.legs.next')}
        isDisabled={leg === legs.at(-1)}
        onPress={() => selectLeg(leg.index + 1)}
      />
      <IconButton
        icon="close-outline"
        label={t('summary.legs.clear')}
        onPress={() => selectLeg(undefined)}
      />
    </View>
  );
}

export function LegMetrics({ sessionId, report, leg }: LegMetricsProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { debrief } = useDebrief(sessionId, report);
  const legLoss = debrief.legs.find(({ index }) => index === leg.index);

  function formatTarget(metric: TargetMetric, value: number | null): string | undefined {
    if (value === null) return undefined;
    return t(`summary.legs.${metric}`, { value: formatMetricValue(metric, value, units) });
  }

  return (
    <>
      <LegStepper leg={leg} legs={report.legs} />
      <CellGrid columnCount={3}>
        <MetricCell metric="duration" value={leg.durationS} />
        <MetricCell metric="distance" value={leg.distanceNm} />
        <MetricCell metric="pctPolar" value={leg.avgPctPolar} />
        <ReadingCell
          {...formatMetric('sog', leg.avgSog, t, units)}
          note={formatTarget('targetSpeed', leg.targetSpeedKn)}
        />
        <ReadingCell
          {...formatMetric('twa', leg.avgTwaDeg, t, units)}
          note={formatTarget('targetTwa', leg.targetTwaDeg)}
        />
        <ReadingCell
          {...formatMetric('vmg', getMeanVmgKn(leg, leg.type), t, units)}
          note={formatTarget('pctTargetVmg', leg.pctTargetVmg)}
        />
      </CellGrid>
      {legLoss && <Text>{describeLegLoss(legLoss, debrief.reference)}</Text>}
      {leg.isTargetEstimated && (
        <Text variant="caption" color="secondaryText">
          {t('summary.legs.estimatedTarget')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    marginRight: -spacing.md,
  },
  title: { flex: 1 },
});
