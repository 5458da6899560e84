import type { Leg } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Grid } from '@/components/Grid';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';
import { formatMetric } from '@/widgets/formatMetric';
import { MetricCell } from '@/widgets/MetricCell';
import { ReadingCell } from '@/widgets/ReadingCell';

import { selectLeg } from './navigation';
import { formatLegName, getMeanVmgKn } from './statisticsTable';

interface LegFiguresProps {
  leg: Leg;
  legCount: number;
}

function LegStepper({ leg, legCount }: LegFiguresProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <View accessible role="heading" style={styles.title}>
        <Text variant="section">{formatLegName(leg.index, t)}</Text>
        <Text variant="caption" color="secondaryText">
          {t(`common.pointOfSail.${leg.type}`)}
        </Text>
      </View>
      <IconButton
        icon="chevron-back-outline"
        label={t('summary.legs.previous')}
        isDisabled={leg.index === 0}
        onPress={() => selectLeg(leg.index - 1)}
      />
      <IconButton
        icon="chevron-forward-outline"
        label={t('summary.legs.next')}
        isDisabled={leg.index === legCount - 1}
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

export function LegFigures({ leg, legCount }: LegFiguresProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LegStepper leg={leg} legCount={legCount} />
      <Grid columnCount={3}>
        <MetricCell metric="distance" value={leg.distanceNm} />
        <MetricCell metric="duration" value={leg.durationS} />
        <MetricCell metric="pctPolar" value={leg.avgPctPolar} />
        <MetricCell metric="sog" value={leg.avgSog} />
        {/* The mean covers both tacks, so it has no side. */}
        <ReadingCell {...formatMetric('twa', leg.avgTwaDeg, t)} note={undefined} />
        <MetricCell metric="vmg" value={getMeanVmgKn(leg, leg.type)} />
      </Grid>
      {leg.targetSpeedKn !== null && (
        <Grid columnCount={3}>
          <MetricCell metric="targetSpeed" value={leg.targetSpeedKn} />
          <MetricCell metric="targetTwa" value={leg.targetTwaDeg} />
          <MetricCell metric="pctTargetVmg" value={leg.pctTargetVmg} />
        </Grid>
      )}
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
