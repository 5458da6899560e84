import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { usePressGuard } from '@/hooks/usePressGuard';
import { useServices } from '@/hooks/useServices';
import { touchTargets } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  /** Accepts quick repeated taps. Any other control ignores the second tap of a double tap. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum size, pressed and disabled styles, and a haptic. */
export function Touchable({
  onPress,
  onPressIn,
  onPressOut,
  isRepeatable,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { haptics } = useServices().ports;
  const pressGuard = usePressGuard(isRepeatable);

  function handlePressIn(event: GestureResponderEvent): void {
    pressGuard.handlePressIn(event);
    onPressIn?.(event);
  }

  function handlePressOut(event: GestureResponderEvent): void {
    pressGuard.handlePressOut(event);
    onPressOut?.(event);
  }

  function handlePress(): void {
    if (!pressGuard.acceptPress()) return;
    haptics.playHaptic('light');
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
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
