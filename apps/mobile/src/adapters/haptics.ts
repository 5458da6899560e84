import * as Haptics from 'expo-haptics';

import type { CrashReporter } from '@/ports/crashReporter';
import type { HapticPattern, HapticsPort } from '@/ports/haptics';

const PATTERNS: Record<HapticPattern, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function createHapticsAdapter(crashReporter: CrashReporter): HapticsPort {
  return {
    playHaptic(pattern) {
      PATTERNS[pattern]().catch((error: unknown) => crashReporter.reportError(error, 'playHaptic'));
    },
  };
}
