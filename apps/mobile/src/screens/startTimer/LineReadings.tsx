import { calculateDistanceM, type OrientedLine } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Grid } from '@/components/Grid';
import { Text } from '@/components/Text';
import { useLiveState } from '@/hooks/useRecording';
import { useApproach, useIsAfterGun } from '@/hooks/useTimer';
import { formatNumber } from '@/i18n/format';
import { formatLineBias } from '@/widgets/formatStartReadings';
import { ReadingCell } from '@/widgets/ReadingCell';

import { LineDrawing } from './LineDrawing';

export function LineReadings({ line }: { line: OrientedLine }): ReactElement {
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
