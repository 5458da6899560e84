import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme';

interface ProgressBarProps {
  /** In [0, 1]. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const progressPct = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPct}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${progressPct}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { alignSelf: 'stretch', height: 4, borderRadius: 2, backgroundColor: colors.border },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.primary },
}));
