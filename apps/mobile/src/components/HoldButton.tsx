import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  Animated,
  Easing,
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { usePressGuard } from '@/hooks/usePressGuard';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { spacing, touchTargets, useTheme } from '@/theme';

import { BUTTON_STYLES, BUTTON_VARIANTS, ButtonLabel } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const HOLD_DURATION_MS = 1200;
/** The time in which a finger reacts to the confirmation and lifts. */
const RELEASE_DELAY_MS = 500;

interface HoldButtonProps {
  label: string;
  /** Shown after a short tap. */
  hint: string;
  icon: IconName;
  onConfirm(): void;
  variant?: 'danger' | 'primary' | 'secondary';
  /** Puts a small label below the icon. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Calls `onConfirm` after a press of `HOLD_DURATION_MS`, or immediately for a screen reader. */
export function HoldButton({
  label,
  hint,
  icon,
  onConfirm,
  variant = 'danger',
  isCompact = false,
  style,
}: HoldButtonProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices().ports;
  const showToast = useToast();
  const pressGuard = usePressGuard();
  const [progress] = useState(() => new Animated.Value(0));
  const progressWidth = progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  const { fill, border, content } = BUTTON_VARIANTS[variant];
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isConfirmedRef = useRef(false);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  function handleConfirm(): void {
    isConfirmedRef.current = true;
    pressGuard.recordHold(HOLD_DURATION_MS + RELEASE_DELAY_MS);
    haptics.playHaptic('heavy');
    onConfirm();
  }

  function cancelHold(): void {
    clearTimeout(timeoutRef.current);
    progress.setValue(0);
  }

  /** Replaces `onLongPress`, which is cancelled when the touch moves by 10 points. */
  function startHold(event: GestureResponderEvent): void {
    pressGuard.handlePressIn(event);
    // A quick second press cancels the first one's `onPressOut`.
    cancelHold();
    isConfirmedRef.current = false;
    timeoutRef.current = setTimeout(handleConfirm, HOLD_DURATION_MS);
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();
  }

  function handlePress(): void {
    if (!isConfirmedRef.current) showToast({ message: hint });
  }

  return (
    <Touchable
      aria-label={label}
      onPressIn={startHold}
      onPressOut={cancelHold}
      onPress={handlePress}
      // VoiceOver's double tap calls the first handler, and TalkBack's calls the second.
      onAccessibilityTap={handleConfirm}
      onAccessibilityAction={handleConfirm}
      accessibilityActions={[{ name: 'activate' }]}
      style={[
        styles.button,
        isCompact && BUTTON_STYLES.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      <Animated.View
        style={[styles.progress, { width: progressWidth, backgroundColor: colors[content] }]}
      />
      <Icon name={icon} color={content} size="standalone" />
      <ButtonLabel label={label} color={content} isCompact={isCompact} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...BUTTON_STYLES.button,
    minHeight: touchTargets.large,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    overflow: 'hidden',
  },
  progress: { position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.35 },
});
