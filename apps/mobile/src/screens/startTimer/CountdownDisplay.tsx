import { isInFinalMinute } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MetricValue } from '@/components/MetricValue';
import { Text } from '@/components/Text';
import { useTimerState } from '@/hooks/useTimer';
import { formatCountdown, joinDetails } from '@/i18n/format';
import { formatMarks } from '@/services/start/sequenceService';
import { radii, spacing, useTheme } from '@/theme';

/** The final minute has its own colours. A dark theme does not invert them, to avoid glare. */
const APPEARANCES = {
  normal: { fill: 'surface', border: 'border', caption: 'secondaryText', value: 'text' },
  lightFinalMinute: {
    fill: 'primary',
    border: 'primary',
    caption: 'onPrimary',
    value: 'onPrimary',
  },
  darkFinalMinute: { fill: 'selectedSurface', border: 'warning', caption: 'text', value: 'text' },
} as const;

/** Of the window, so that in landscape the digits leave room below them. */
const MAX_HEIGHT_FRACTION = 0.35;

export function CountdownDisplay(): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { width, height } = useWindowDimensions();
  const { remainingS, sequence } = useTimerState((state) => state);

  const text = formatCountdown(remainingS ?? sequence.marksMin[0] * 60);
  const isFinalMinute = isInFinalMinute(remainingS);
  const finalMinuteKey = isDark ? 'darkFinalMinute' : 'lightFinalMinute';
  const { fill, border, caption, value } = APPEARANCES[isFinalMinute ? finalMinuteKey : 'normal'];
  const marks = formatMarks(sequence.marksMin);
  let status = t('start.ready');
  if (remainingS !== null) status = remainingS > 0 ? t('start.toGun') : t('start.sinceGun');

  return (
    <View
      accessible
      role="timer"
      aria-label={`${status}, ${text}`}
      style={[styles.display, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <View style={styles.caption}>
        <Text variant="label" color={caption}>
          {status}
        </Text>
        <Text
          variant="label"
          color={caption}
          align="right"
          numberOfLines={1}
          style={styles.sequence}
        >
          {joinDetails([marks, sequence.name !== marks && sequence.name])}
        </Text>
      </View>
      <MetricValue
        text={text}
        size={Math.min(width, height * MAX_HEIGHT_FRACTION)}
        align="center"
        color={value}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.instrument,
  },
  caption: { flexDirection: 'row', gap: spacing.xs },
  sequence: { flex: 1 },
});
