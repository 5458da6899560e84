import { convertMinutesToSeconds } from '@luffline/core';

export type Pulse = 'long' | 'short';

const SHORT_PULSE_WINDOW_S = 10;

/** Decides which haptic pulse is due, and returns each one once. */
export class PulseScheduler {
  private lastPulseRemainingS: number | null = null;

  /** `remainingS` is the displayed countdown, or null while the timer is stopped. */
  takeDuePulse(remainingS: number | null, marksMin: number[]): Pulse | null {
    if (remainingS === null) {
      this.lastPulseRemainingS = null;
      return null;
    }
    if (this.lastPulseRemainingS !== null) {
      // Sync or a clock correction can return the countdown to a second that has already pulsed.
      const rewindS = remainingS - this.lastPulseRemainingS;
      if (rewindS === 0 || rewindS === 1) return null;
      if (rewindS > 1) this.lastPulseRemainingS = null;
    }
    const pulse = findPulse(remainingS, marksMin);
    if (pulse !== null) this.lastPulseRemainingS = remainingS;
    return pulse;
  }
}

function findPulse(remainingS: number, marksMin: number[]): Pulse | null {
  if (remainingS === 0 || marksMin.map(convertMinutesToSeconds).includes(remainingS)) return 'long';
  return remainingS > 0 && remainingS <= SHORT_PULSE_WINDOW_S ? 'short' : null;
}
