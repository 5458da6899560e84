import type { ReactElement } from 'react';

import { createStylesHook, radii, spacing, touchTargets } from '@/theme';

import { ButtonLabel } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ToggleButtonProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch in the shape of a `large` button, which is filled while `value` is true. */
export function ToggleButton({
  label,
  accessibilityLabel = label,
  icon,
  value,
  onChange,
}: ToggleButtonProps): ReactElement {
  const styles = useStyles();
  const color = value ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.button, value && styles.checked]}
    >
      {icon && <Icon name={icon} size="standalone" color={color} />}
      <ButtonLabel label={label} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: touchTargets.large,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
