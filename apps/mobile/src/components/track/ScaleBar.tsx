import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useUnits } from '@/hooks/useUnits';
import { createStylesHook, spacing } from '@/theme';

import { Text } from '../Text';
import { calculateScaleBarLength } from './scaleBarLength';
import type { Viewport } from './viewport';

/** Sits at the bottom right, because Google's logo must stay visible at the bottom left. */
export const ScaleBar = memo(function ScaleBar({ viewport }: { viewport: Viewport }): ReactElement {
  const units = useUnits();
  const styles = useStyles();
  const { distance, unit, width } = calculateScaleBarLength(viewport, units);
  return (
    <View style={styles.container}>
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
        {units.appendSymbol(String(distance), unit)}
      </Text>
      <View style={[styles.bar, { width }]} />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    alignItems: 'flex-end',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.secondaryText },
}));
