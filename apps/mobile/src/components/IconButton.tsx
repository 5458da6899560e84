import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { touchTargets, type Colors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: keyof Colors;
  size?: keyof typeof touchTargets;
  isDisabled?: boolean;
  /** Accepts quick repeated taps. */
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  size = 'regular',
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, { width: touchTargets[size], height: touchTargets[size] }]}
    >
      <Icon name={icon} size="standalone" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
