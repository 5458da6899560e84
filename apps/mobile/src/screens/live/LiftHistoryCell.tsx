import { clampValue } from '@luffline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useTacticsState } from '@/hooks/useRecording';
import { LIFT_HISTORY_LENGTH } from '@/store/tacticsStore';
import { spacing, useTheme } from '@/theme';

// The view box has one unit for each interval and for each degree.
const MAX_LIFT_DEG = 15;
const VIEW_BOX = `0 ${-MAX_LIFT_DEG} ${LIFT_HISTORY_LENGTH} ${2 * MAX_LIFT_DEG}`;
const BAR_WIDTH = 0.85;

function createBarsPathData(liftsDeg: (number | null)[], sign: 1 | -1): string {
  const bars = liftsDeg.map((liftDeg, index) => {
    const height = clampValue(sign * (liftDeg ?? 0), 0, MAX_LIFT_DEG);
    return `M${index} 0v${(-sign * height).toFixed(1)}h${BAR_WIDTH}V0z`;
  });
  return bars.join('');
}

/** Lifts rise above the line and headers hang below it. The present is at the right. */
export function LiftHistoryCell(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const liftsDeg = useTacticsState((state) => state.liftHistoryDeg);
  return (
    <View accessible role="img" aria-label={t('live.cells.liftHistory.name')} style={styles.cell}>
      <Text variant="label" color="secondaryText" align="right">
        {t('live.cells.liftHistory.label', { rangeDeg: MAX_LIFT_DEG })}
      </Text>
      <View style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="none">
          <Path d={createBarsPathData(liftsDeg, 1)} fill={colors.primary} />
          <Path d={createBarsPathData(liftsDeg, -1)} fill={colors.warning} />
          <Rect y={-0.15} width={LIFT_HISTORY_LENGTH} height={0.3} fill={colors.secondaryText} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, marginHorizontal: spacing.md, marginVertical: spacing.xs },
  plot: { flex: 1 },
});
