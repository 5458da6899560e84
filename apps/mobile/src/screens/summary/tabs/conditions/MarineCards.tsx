import type { MarineSummary } from '@luffline/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Text } from '@/components/Text';
import { useUnits } from '@/hooks/useUnits';
import { ReadingCell } from '@/widgets/ReadingCell';

/** A card whose metrics come from a model, not from the boat. */
export function MarineModelCard(
  props: Omit<ComponentProps<typeof Card>, 'accessory'>,
): ReactElement {
  const { t } = useTranslation();
  return <Card {...props} accessory={<Badge label={t('weather.conditions.modelled')} />} />;
}

const UNITS = { waves: 'metres', current: 'speed' } as const;

interface StatisticCellProps {
  subject: keyof typeof UNITS;
  statistic: 'mean' | 'max';
  value: number | null;
}

function StatisticCell({ subject, statistic, value }: StatisticCellProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <ReadingCell
      label={t(`weather.conditions.${subject}.${statistic}`)}
      name={t(`weather.conditions.${subject}.${statistic}Name`)}
      unit={UNITS[subject]}
      text={units.formatValue(value, UNITS[subject], 1)}
    />
  );
}

export function WavesCard({ summary }: { summary: MarineSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <MarineModelCard icon="water-outline" title={t('weather.conditions.waves.title')}>
      {summary.meanWaveHeightM === null ? (
        <Text>{t('weather.conditions.waves.none')}</Text>
      ) : (
        <>
          <Grid columnCount={2}>
            <StatisticCell subject="waves" statistic="mean" value={summary.meanWaveHeightM} />
            <StatisticCell subject="waves" statistic="max" value={summary.maxWaveHeightM} />
          </Grid>
          <Text variant="caption" color="secondaryText">
            {t('weather.conditions.waves.note')}
          </Text>
        </>
      )}
    </MarineModelCard>
  );
}

export function CurrentCard({ summary }: { summary: MarineSummary }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { currentDirDeg, meanCurrentSpeedKn, maxCurrentSpeedKn } = summary;
  return (
    <MarineModelCard icon="navigate-outline" title={t('weather.conditions.current.title')}>
      {meanCurrentSpeedKn === null ? (
        <Text>{t('weather.conditions.current.none')}</Text>
      ) : (
        <>
          <Grid columnCount={3}>
            <ReadingCell
              label={t('weather.conditions.current.set')}
              name={t('weather.conditions.current.setName')}
              unit="bearing"
              text={currentDirDeg === null ? null : units.formatValue(currentDirDeg, 'bearing')}
            />
            <StatisticCell subject="current" statistic="mean" value={meanCurrentSpeedKn} />
            <StatisticCell subject="current" statistic="max" value={maxCurrentSpeedKn} />
          </Grid>
          {currentDirDeg === null && (
            <Text variant="caption" color="secondaryText">
              {t('weather.conditions.current.unsteady')}
            </Text>
          )}
        </>
      )}
    </MarineModelCard>
  );
}
