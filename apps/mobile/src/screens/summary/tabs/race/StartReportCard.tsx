import { createStartReport, type LineReport, type Sample, type StartLine } from '@luffline/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Text } from '@/components/Text';
import type { SessionRace } from '@/hooks/useRaces';
import { useUnits } from '@/hooks/useUnits';
import { formatNumber, formatTime } from '@/i18n/format';
import { formatLineDistance, formatStartTiming } from '@/widgets/formatStartReadings';
import { ReadingCell } from '@/widgets/ReadingCell';

import { LineBiasCells } from './LineBiasCells';

interface StartDetailsProps {
  gunT: number;
  line: StartLine | null;
  samples: Sample[];
}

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

function StartDetails({ gunT, line, samples }: StartDetailsProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const report = createStartReport({ gunT, line, samples });
  if (!report) return <Text color="secondaryText">{t('races.report.noTrack')}</Text>;

  const speedCell = (
    <ReadingCell
      label={t('races.report.speed')}
      unit="speed"
      text={report.sogKn === null ? null : units.formatValue(report.sogKn, 'speed')}
      note={t('races.report.atGun')}
    />
  );

  if (!line || !report.line) {
    return (
      <>
        <Grid columnCount={2}>
          {speedCell}
          <ReadingCell
            label={t('races.report.settledSpeed')}
            name={t('races.report.settledSpeedName')}
            unit="speed"
            text={
              report.settledSogKn === null ? null : units.formatValue(report.settledSogKn, 'speed')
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

  const { distanceM, lateS, twdDeg } = report.line;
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
        {lateS === null ? t('races.report.notCrossed') : describeLinePosition(report.line, t)}
      </Text>
      <LineBiasCells line={{ ...line, twdDeg }} />
    </>
  );
}

interface StartReportCardProps {
  race: SessionRace;
  /** The whole session. */
  samples: Sample[];
}

export function StartReportCard({ race, samples }: StartReportCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      icon="flag-outline"
      title={t('races.report.title', { number: race.number })}
      accessory={<Text variant="number">{formatTime(race.gunT, 'preciseTime')}</Text>}
    >
      <StartDetails gunT={race.gunT} line={race.line} samples={samples} />
    </Card>
  );
}
