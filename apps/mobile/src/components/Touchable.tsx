import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useServices } from '@/hooks/useServices';
import { touchTargets } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum size, pressed and disabled styles, and a haptic. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactElement {
  const { haptics } = useServices().ports;

  function handlePress(): void {
    haptics.playHaptic('light');
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTargets.regular, minWidth: touchTargets.regular },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
