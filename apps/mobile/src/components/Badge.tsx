import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii, spacing, type Colors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  iconColor?: keyof Colors;
}

/** A badge shares a header with a title, which larger text would push out. */
const MAX_BADGE_FONT_SCALE = 1.3;

export function Badge({ label, icon, iconColor }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} color={iconColor} />}
      <Text
        variant="strongCaption"
        maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.selectedSurface,
  },
  label: { flexShrink: 1 },
}));
