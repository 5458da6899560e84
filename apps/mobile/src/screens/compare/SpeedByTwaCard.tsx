import {
  calculateSpeedByTwa,
  selectRacingSamples,
  type Pair,
  type SessionAnalysis,
} from '@luffline/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme';

interface SpeedByTwaCardProps {
  analyses: Pair<SessionAnalysis>;
  names: Pair<string>;
}

export function SpeedByTwaCard({ analyses, names }: SpeedByTwaCardProps): ReactElement {
  const { t } = useTranslation();
  const { boatColors } = useTheme();
  const curves = useMemo(
    () =>
      analyses.map(({ samples, report }) =>
        calculateSpeedByTwa(selectRacingSamples(samples, report.races)),
      ),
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
            color: boatColors[index],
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
