import type { Manoeuvre } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { GradeBadge } from '@/components/GradeBadge';
import { Grid } from '@/components/Grid';
import { formatNumber } from '@/i18n/format';
import { formatRecovery, isGain } from '@/i18n/formatManoeuvre';
import { CellGrid, MetricCell } from '@/widgets/MetricCell';
import { ReadingCell } from '@/widgets/ReadingCell';

export function ManoeuvreMetrics({ manoeuvre }: { manoeuvre: Manoeuvre }): ReactElement {
  const { t } = useTranslation();
  // Fixes that are too sparse for a grade also miss the entry speed.
  const distanceLostM = manoeuvre.grade === null ? null : manoeuvre.distanceLostM;
  const distanceLabels = isGain(distanceLostM)
    ? { label: t('summary.columns.gain'), name: t('summary.manoeuvre.distanceGained') }
    : { label: t('summary.columns.lost'), name: t('summary.manoeuvre.distanceLost') };

  return (
    <Card>
      <View style={styles.headline}>
        <GradeBadge grade={manoeuvre.grade} size="large" />
        <View style={styles.headlineCells}>
          <Grid columnCount={2}>
            <MetricCell metric="speedKept" value={manoeuvre.speedKeptPct} size={36} />
            <ReadingCell
              label={t('summary.columns.recovery')}
              unit="seconds"
              text={formatRecovery(manoeuvre.recoveryS)}
              size={36}
            />
          </Grid>
        </View>
      </View>
      <CellGrid columnCount={4}>
        <MetricCell metric="entrySpeed" value={manoeuvre.entrySpeedKn} />
        <MetricCell metric="minSpeed" value={manoeuvre.minSpeedKn} />
        <MetricCell metric="turnAngle" value={manoeuvre.turnAngleDeg} />
        <ReadingCell
          {...distanceLabels}
          unit="metres"
          text={distanceLostM === null ? null : formatNumber(Math.abs(distanceLostM))}
        />
      </CellGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'flex-start' },
  headlineCells: { flex: 1 },
});
