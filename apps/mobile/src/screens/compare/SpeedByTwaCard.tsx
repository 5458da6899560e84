import { calculateSpeedByTwa, type Pair } from '@luffline/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { Text } from '@/components/Text';
import type { Comparison } from '@/services/debrief/comparison';
import { useTheme } from '@/theme';

import { getSailColors } from './sailColors';

interface SpeedByTwaCardProps extends Pick<Comparison, 'analyses'> {
  names: Pair<string>;
}

export function SpeedByTwaCard({ analyses, names }: SpeedByTwaCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = getSailColors(useTheme());
  const curves = useMemo(
    () => analyses.map(({ samples }) => calculateSpeedByTwa(samples)),
    [analyses],
  );
  const hasSpeeds = curves.flat().some(({ sogKn }) => sogKn !== null);

  return (
    <Card icon="speedometer-outline" title={t('compare.speed.title')}>
      {hasSpeeds && (
        <LineChart
          description={t('compare.speed.description', { first: names[0], second: names[1] })}
          series={curves.map((curve, index) => ({
            label: names[index],
            color: colors[index],
            isDashed: index === 1,
            hasDots: true,
            points: curve.map(({ twaDeg, sogKn }) => ({ x: twaDeg, y: sogKn })),
          }))}
          xAxis={{ label: t('metrics.twa.name'), unit: 'degrees' }}
          yAxis={{ label: t('metrics.sog.label'), unit: 'speed', decimalCount: 1 }}
        />
      )}
      <Text variant="caption" color="secondaryText">
        {t(hasSpeeds ? 'summary.speed.steadyOnly' : 'compare.speed.none')}
      </Text>
    </Card>
  );
}
