import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useUnits } from '@/hooks/useUnits';
import { useIsLargeText } from '@/hooks/useWindow';
import { formatNumber, formatSignedNumber } from '@/i18n/format';
import { classifyGain } from '@/i18n/formatFleet';
import { createStylesHook, spacing } from '@/theme';

interface GainBarProps {
  name: string;
  detail?: string;
  gainS: number;
  /** The gain or loss that fills half of the width. */
  maxS: number;
  onPress?(): void;
}

/** A bar from the middle of the row: filled and to the left for a loss, outlined for a gain. */
export function GainBar({ name, detail, gainS, maxS, onPress }: GainBarProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const kind = classifyGain(gainS);
  const spokenGain = t(`fleet.gains.spoken.${kind}`, { seconds: formatNumber(Math.abs(gainS)) });
  const rowProps = {
    'aria-label': [name, spokenGain, detail].filter(Boolean).join(', '),
    style: styles.row,
  };

  const chart = (
    <View style={[styles.chart, !isLargeText && styles.column]}>
      {kind !== 'level' && (
        <View style={[styles.bar, styles[kind], { width: `${(50 * Math.abs(gainS)) / maxS}%` }]} />
      )}
      <View style={styles.axis} />
    </View>
  );
  const content = (
    <>
      <View style={styles.line}>
        <Text variant="strong" color={onPress ? 'primary' : 'text'} style={styles.column}>
          {name}
        </Text>
        {!isLargeText && chart}
        <Text variant="number" align="right" style={styles.value}>
          {units.appendSymbol(formatSignedNumber(gainS), 'seconds')}
        </Text>
      </View>
      {isLargeText && chart}
      {detail ? (
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      ) : null}
    </>
  );

  return onPress ? (
    <Touchable {...rowProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps} accessible>
      {content}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  column: { flex: 5 },
  chart: { height: 20, alignItems: 'center', justifyContent: 'center' },
  value: { flex: 3 },
  axis: { width: 1, height: '100%', backgroundColor: colors.secondaryText },
  bar: { position: 'absolute', height: 12 },
  lost: { right: '50%', backgroundColor: colors.primary },
  gained: { left: '50%', borderWidth: 2, borderLeftWidth: 0, borderColor: colors.success },
}));
