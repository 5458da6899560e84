export type HapticPattern = 'light' | 'heavy' | 'success' | 'error';

export interface HapticsPort {
  playHaptic(pattern: HapticPattern): void;
}
