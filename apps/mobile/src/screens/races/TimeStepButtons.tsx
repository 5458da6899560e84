import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useIsLargeText } from '@/hooks/useWindow';
import { spacing } from '@/theme';

const STEPS_S = [60, 10, 1];

/** Fine adjustment, since one point of the chart's width can span many seconds. */
export function TimeStepButtons({ onStep }: { onStep(deltaMs: number): void }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  function renderButton(stepS: number): ReactElement {
    const durationS = Math.abs(stepS);
    const step =
      durationS < 60
        ? t('races.range.seconds', { count: durationS })
        : t('races.range.minutes', { count: durationS / 60 });
    const direction = stepS < 0 ? 'earlier' : 'later';
    return (
      <Button
        variant="secondary"
        isRepeatable
        label={t(`races.range.${direction}.label`, { step })}
        accessibilityLabel={t(`races.range.${direction}.name`, { step })}
        onPress={() => onStep(stepS * 1000)}
        style={[styles.button, isLargeText && styles.cell]}
      />
    );
  }

  // Each pair of opposite steps is a column, or a row when large text leaves no room for three.
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {STEPS_S.map((stepS) => (
        <View key={stepS} style={isLargeText ? styles.row : [styles.column, styles.cell]}>
          {renderButton(-stepS)}
          {renderButton(stepS)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  column: { gap: spacing.xs },
  cell: { flex: 1 },
  button: { paddingHorizontal: 0 },
});
