import {
  calculateDistanceM,
  calculateLineOffset,
  calculateTimeToBurnS,
  type OrientedLine,
} from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Grid } from '@/components/Grid';
import { Text } from '@/components/Text';
import { useLiveState } from '@/hooks/useRecording';
import { useTimerState } from '@/hooks/useTimer';
import { formatNumber } from '@/i18n/format';
import {
  formatLineBias,
  formatLineDistance,
  formatStartTiming,
} from '@/widgets/formatStartReadings';
import { ReadingCell } from '@/widgets/ReadingCell';

import { LineDrawing } from './LineDrawing';

const VALUE_APPEARANCE = { size: 60, minCharacterCount: 4 };

export function LineReadings({ line }: { line: OrientedLine }): ReactElement {
  const { t } = useTranslation();
  const fix = useLiveState((state) => (state.isFixStale ? null : state.fix));
  const headingDeg = useLiveState((state) => state.headingDeg);
  const gunT = useTimerState((state) => state.gunT);
  const isAfterGun = useTimerState(({ remainingS }) => remainingS !== null && remainingS < 0);

  const offset = fix && calculateLineOffset(line, fix);
  const isOnCourseSide = offset !== null && offset.distanceM < 0;
  const isOver = isOnCourseSide && !isAfterGun;
  const lengthM = formatNumber(calculateDistanceM(line.pin, line.boatEnd));
  const distanceReading = formatLineDistance(offset?.distanceM ?? null, t);
  // The distance is as old as the fix, so the time remaining is taken at the fix too.
  const timeToBurnS =
    fix && offset && gunT !== null && !isAfterGun
      ? calculateTimeToBurnS({ ...offset, sogKn: fix.sogKn, remainingS: (gunT - fix.t) / 1000 })
      : null;

  return (
    <Grid columnCount={2}>
      <ReadingCell
        {...distanceReading}
        {...VALUE_APPEARANCE}
        note={isOnCourseSide && isAfterGun ? t('start.line.courseSide') : distanceReading.note}
        color={isOver ? 'error' : 'text'}
      />
      <ReadingCell
        {...formatStartTiming(timeToBurnS, t)}
        {...VALUE_APPEARANCE}
        label={t('start.line.timeToBurn')}
        name={t('start.line.timeToBurnName')}
        color={timeToBurnS !== null && Math.round(timeToBurnS) < 0 ? 'warning' : 'text'}
      />
      <LineDrawing line={line} boatOffset={offset} headingDeg={headingDeg} isOver={isOver} />
      <View>
        <ReadingCell {...formatLineBias(line, t)} size={36} />
        <Text color="secondaryText" align="right">
          {t('start.line.length', { lengthM })}
        </Text>
      </View>
    </Grid>
  );
}
