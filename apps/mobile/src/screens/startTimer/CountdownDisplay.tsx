import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Figure } from '@/components/Figure';
import { Text } from '@/components/Text';
import { useTimerState } from '@/hooks/useTimer';
import { joinDetails } from '@/i18n/format';
import { formatCountdown } from '@/i18n/formatCountdown';
import { formatMarks } from '@/services/start/sequenceService';
import { createStylesHook, radii, spacing } from '@/theme';

/** The colours invert in the final minute, which a sailor can see without reading the figure. */
export function CountdownDisplay(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { remainingS, sequence } = useTimerState((state) => state);

  const text = formatCountdown(remainingS ?? sequence.marksMin[0] * 60);
  const isFinalMinute = remainingS !== null && remainingS > 0 && remainingS <= 60;
  const captionColor = isFinalMinute ? 'onPrimary' : 'secondaryText';
  const marks = formatMarks(sequence.marksMin);
  let status = t('start.ready');
  if (remainingS !== null) status = remainingS > 0 ? t('start.toGun') : t('start.sinceGun');

  return (
    <View
      accessible
      role="timer"
      aria-label={`${status}, ${text}`}
      style={[styles.display, isFinalMinute && styles.finalMinute]}
    >
      <View style={styles.caption}>
        <Text variant="label" color={captionColor}>
          {status}
        </Text>
        <Text variant="label" color={captionColor} numberOfLines={1} style={styles.sequence}>
          {joinDetails([marks, sequence.name !== marks && sequence.name])}
        </Text>
      </View>
      <Figure
        text={text}
        size={width}
        align="center"
        color={isFinalMinute ? 'onPrimary' : 'text'}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  display: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.instrument,
    backgroundColor: colors.surface,
  },
  finalMinute: { borderColor: colors.primary, backgroundColor: colors.primary },
  caption: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  sequence: { flexShrink: 1 },
}));
