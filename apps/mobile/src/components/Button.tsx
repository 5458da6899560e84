import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { touchTargets, useTheme } from '@/theme';

import { ButtonLabel } from './ButtonLabel';
import { BUTTON_STYLES, BUTTON_VARIANTS } from './buttonStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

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
