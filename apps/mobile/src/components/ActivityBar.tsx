import type { ReactElement } from 'react';

import { createStylesHook, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActivityBarProps {
  icon: IconName;
  label: string;
  /** The running time. */
  value: string;
  onPress(): void;
}

/** The bar does not scroll, so a wrapped label would take the height of the screen's content. */
const MAX_BAR_FONT_SCALE = 1.2;

/** A link to the screen of a running recording or countdown. */
export function ActivityBar({ icon, label, value, onPress }: ActivityBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.bar}>
      <Icon name={icon} color="onPrimary" />
      <Text
        variant="strong"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant="number"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </Text>
      <Icon name="chevron-forward" color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  label: { flex: 1 },
  value: { fontSize: 24, lineHeight: 32 },
}));
