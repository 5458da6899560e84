import type { HapticPattern, HapticsPort } from '@/ports/haptics';

export interface FakeHaptics extends HapticsPort {
  playedPatterns: HapticPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedPatterns: HapticPattern[] = [];
  return { playedPatterns, playHaptic: (pattern) => void playedPatterns.push(pattern) };
}
