import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, touchTargets, useTheme, type Colors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const BUTTON_VARIANTS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surface', border: 'primary', content: 'primary' },
  danger: { fill: 'error', border: 'error', content: 'onError' },
  plain: { fill: null, border: null, content: 'primary' },
} as const;

export const BUTTON_STYLES = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { flexDirection: 'column', gap: 0, paddingHorizontal: 2, paddingVertical: 2 },
  label: { flexShrink: 1 },
});

interface ButtonLabelProps {
  label: string;
  color: keyof Colors;
  isCompact?: boolean;
}

export function ButtonLabel({ label, color, isCompact }: ButtonLabelProps): ReactElement {
  const variant = isCompact ? 'strongCaption' : 'section';
  return (
    <Text variant={variant} color={color} align="center" style={BUTTON_STYLES.label}>
      {label}
    </Text>
  );
}

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof BUTTON_VARIANTS;
  size?: keyof typeof touchTargets;
  icon?: IconName;
  /** Puts a small label below the icon, so that four buttons fit in a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Accepts quick repeated taps. */
  isRepeatable?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isCompact = false,
  isDisabled = false,
  isPending = false,
  isRepeatable,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, content } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        BUTTON_STYLES.button,
        isCompact && BUTTON_STYLES.compact,
        { minHeight: touchTargets[size] },
        fill && { backgroundColor: colors[fill], borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
    >
      {isPending && <ActivityIndicator color={colors[content]} />}
      {icon && !isPending && (
        <Icon name={icon} color={content} size={size === 'large' ? 'standalone' : 'inline'} />
      )}
      <ButtonLabel label={label} color={content} isCompact={isCompact} />
    </Touchable>
  );
}
