import { useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { radii, spacing, touchTargets, useTheme } from '@/theme';

import { BUTTON_VARIANTS } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HOLD_DURATION_MS = 1200;

interface HoldButtonProps {
  label: string;
  /** Shown after a short tap. */
  hint: string;
  icon: IconName;
  onConfirm(): void;
  variant?: 'danger' | 'primary' | 'secondary';
  style?: StyleProp<ViewStyle>;
}

/** A button that spray or a knock cannot press. A screen reader activates it without the hold. */
export function HoldButton({
  label,
  hint,
  icon,
  onConfirm,
  variant = 'danger',
  style,
}: HoldButtonProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices().ports;
  const showToast = useToast();
  const [progress] = useState(() => new Animated.Value(0));
  const progressWidth = progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  const { fill, border, content } = BUTTON_VARIANTS[variant];

  function startProgress(): void {
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();
  }

  function handleConfirm(): void {
    haptics.playHaptic('heavy');
    onConfirm();
  }

  return (
    <Touchable
      aria-label={label}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={startProgress}
      onPressOut={() => progress.setValue(0)}
      onPress={() => showToast({ message: hint })}
      onLongPress={handleConfirm}
      // VoiceOver's double tap calls the first handler, and TalkBack's calls the second.
      onAccessibilityTap={handleConfirm}
      onAccessibilityAction={handleConfirm}
      accessibilityActions={[{ name: 'activate' }]}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      <Animated.View
        style={[styles.progress, { width: progressWidth, backgroundColor: colors[content] }]}
      />
      <Icon name={icon} color={content} size="standalone" />
      <Text variant="section" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: touchTargets.afloat,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  progress: { position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.35 },
  label: { flexShrink: 1, userSelect: 'none' },
});
