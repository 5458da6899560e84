import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes VoiceOver speak each new `message`. Pair it with `aria-live`, which only Android has. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (!message || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
