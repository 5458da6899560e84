import type { LineReport, RaceReport } from '@luffline/core';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useUnits } from '@/hooks/useUnits';
import { formatNumber, formatTime } from '@/i18n/format';
import { openRaceEditor } from '@/screens/navigation';
import { spacing } from '@/theme';
import { formatLineDistance, formatStartTiming } from '@/widgets/formatStartReadings';
import { LineBiasCells } from '@/widgets/LineBiasCells';
import { formatMetric } from '@/widgets/metrics';
import { ReadingCell } from '@/widgets/ReadingCell';

import { StartApproach } from './StartApproach';

function describeLinePosition({ fractionFromPin, lengthM }: LineReport, t: TFunction): string {
  if (fractionFromPin < 0) return t('races.report.position.outsidePin');
  if (fractionFromPin > 1) return t('races.report.position.outsideBoat');
  if (fractionFromPin > 2 / 3) {
    const distanceM = formatNumber((1 - fractionFromPin) * lengthM);
    return t('races.report.position.boat', { distanceM });
  }
  const lineSection = fractionFromPin < 1 / 3 ? 'pin' : 'middle';
  return t(`races.report.position.${lineSection}`, {
    distanceM: formatNumber(fractionFromPin * lengthM),
  });
}

function StartDetails({ race: { start, line, summary } }: { race: RaceReport }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  if (!start) {
    return (
      <>
        <Text color="secondaryText">{t('races.report.noTrack')}</Text>
        {line && summary.wind && <LineBiasCells line={{ ...line, twdDeg: summary.wind.twdDeg }} />}
      </>
    );
  }

  const speedCell = (
    <ReadingCell {...formatMetric('sog', start.sogKn, t, units)} note={t('races.report.atGun')} />
  );

  if (!line || !start.line) {
    return (
      <>
        <Grid columnCount={2}>
          {speedCell}
          <ReadingCell
            label={t('races.report.settledSpeed')}
            name={t('races.report.settledSpeedName')}
            unit="speed"
            text={
              start.settledSogKn === null ? null : units.formatValue(start.settledSogKn, 'speed')
            }
            note={t('races.report.afterGun')}
          />
        </Grid>
        <Text color="secondaryText">
          {line ? t('races.report.noWind') : t('races.report.noLine')}
        </Text>
      </>
    );
  }

  const { distanceM, lateS, twdDeg } = start.line;
  return (
    <>
      <Grid columnCount={3}>
        <ReadingCell
          {...formatLineDistance(distanceM, t)}
          name={t('races.report.distanceName')}
          color={distanceM < 0 ? 'error' : 'text'}
        />
        {speedCell}
        <ReadingCell
          {...formatStartTiming(lateS === null ? null : -lateS, t)}
          label={t('races.report.crossing')}
          name={t('races.report.crossingName')}
        />
      </Grid>
      <Text>
        {lateS === null ? t('races.report.notCrossed') : describeLinePosition(start.line, t)}
      </Text>
      <LineBiasCells line={{ ...line, twdDeg }} />
    </>
  );
}

interface StartReportCardProps {
  sessionId: string;
  race: RaceReport;
  hasApproach: boolean;
}

export function StartReportCard({
  sessionId,
  race,
  hasApproach,
}: StartReportCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      variant="list"
      icon="stopwatch-outline"
      title={t('races.report.title', { number: race.number })}
      accessory={<Text variant="number">{formatTime(race.gunT, 'preciseTime')}</Text>}
    >
      <View style={styles.details}>
        <StartDetails race={race} />
        {race.source === 'detected' && (
          <Text variant="caption" color="secondaryText">
            {t('races.report.estimatedGun')}
          </Text>
        )}
      </View>
      {hasApproach && race.start && <StartApproach race={race} start={race.start} />}
      {!hasApproach && race.start && (
        <ListRow
          icon="map-outline"
          title={t('races.report.showApproach')}
          onPress={() => router.setParams({ raceId: race.id, legIndex: undefined })}
        />
      )}
      <ListRow
        icon="git-commit-outline"
        title={race.line ? t('races.line.edit') : t('races.line.place')}
        onPress={() => openRaceEditor(sessionId, race.id, 'line')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.md, padding: spacing.md } });
