import { calculateDistanceM, type OrientedLine } from '@luffline/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { GpsBadge } from '@/components/GpsBadge';
import { Grid } from '@/components/Grid';
import { HoldButton } from '@/components/HoldButton';
import { Text } from '@/components/Text';
import { ToggleButton } from '@/components/ToggleButton';
import { useForegroundGps, useLiveState } from '@/hooks/useRecording';
import { useServices } from '@/hooks/useServices';
import { useApproach, useCurrentPings, useIsAfterGun } from '@/hooks/useTimer';
import { useUnits } from '@/hooks/useUnits';
import { formatNumber } from '@/i18n/format';
import { createStartLine } from '@/services/start/pings';
import { formatLineBias } from '@/widgets/formatStartReadings';
import { ReadingCell } from '@/widgets/ReadingCell';

import { LineDrawing } from './LineDrawing';
import { PingButton } from './PingButton';

function LineReadings({ line }: { line: OrientedLine }): ReactElement {
  const { t } = useTranslation();
  const approach = useApproach();
  const headingDeg = useLiveState((state) => state.headingDeg);
  const isAfterGun = useIsAfterGun();
  const isOver = approach !== null && approach.distanceM < 0 && !isAfterGun;
  const lengthM = formatNumber(calculateDistanceM(line.pin, line.boatEnd));

  return (
    <Grid columnCount={2}>
      <LineDrawing line={line} boatOffset={approach} headingDeg={headingDeg} isOver={isOver} />
      <View>
        <ReadingCell {...formatLineBias(line, t)} size={36} />
        <Text color="secondaryText" align="right">
          {t('start.line.length', { lengthM })}
        </Text>
      </View>
    </Grid>
  );
}

export function LinePanel(): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { start } = useServices();
  const pings = useCurrentPings();
  const line = createStartLine(pings);
  const twdDeg = useLiveState((state) => state.twdDeg);
  const isWindMeasured = useLiveState((state) => state.isWindMeasured);
  const isWindStale = useLiveState((state) => state.isWindStale);
  useForegroundGps();

  return (
    <Card icon="flag-outline" title={t('start.line.title')} accessory={<GpsBadge />}>
      {!line && (
        <Text variant="title" align="center">
          {t('start.line.needsPings')}
        </Text>
      )}
      {line && twdDeg !== null && <LineReadings line={{ ...line, twdDeg }} />}
      {isWindMeasured && (
        <Text variant="caption" color="secondaryText" align="center">
          {t(isWindStale ? 'start.line.staleWind' : 'start.line.measuredWind')}
        </Text>
      )}
      <Grid columnCount={2}>
        <PingButton end="pin" ping={pings.pin} />
        <PingButton end="boatEnd" ping={pings.boatEnd} />
        <Button
          variant={line && twdDeg === null ? 'primary' : 'secondary'}
          size="large"
          icon="compass-outline"
          label={
            twdDeg === null
              ? t('start.line.needsWind')
              : t('start.line.wind', { twd: units.format(twdDeg, 'bearing') })
          }
          onPress={() => router.navigate('/wind')}
        />
        <ToggleButton
          label={t('start.line.downwindStart')}
          icon={pings.isDownwindStart ? 'checkbox-outline' : 'square-outline'}
          value={pings.isDownwindStart}
          onChange={start.line.setDownwindStart}
        />
      </Grid>
      {(pings.pin || pings.boatEnd) && (
        <HoldButton
          variant="secondary"
          icon="close-circle-outline"
          label={t('start.line.clear.label')}
          hint={t('start.line.clear.hint')}
          onConfirm={start.line.clearLine}
        />
      )}
    </Card>
  );
}
