import { convertMinutesToSeconds } from '@luffline/core';

export type Pulse = 'long' | 'short';

const SHORT_PULSE_WINDOW_S = 10;
const MAX_SIGNAL_DELAY_S = 2;

/** Decides which haptic pulse is due, and returns each one once. */
export class PulseScheduler {
  private lastPulseRemainingS: number | null = null;
  private isLateSignalAllowed = false;

  /** Start, Sync and Recall put the countdown on a signal, which passes while the message travels. */
  allowLateSignal(): void {
    this.isLateSignalAllowed = true;
  }

  /** `remainingS` is the displayed countdown, or null while the timer is stopped. */
  takeDuePulse(remainingS: number | null, marksMin: number[]): Pulse | null {
    const maxDelayS = this.isLateSignalAllowed ? MAX_SIGNAL_DELAY_S : 0;
    this.isLateSignalAllowed = false;
    if (remainingS === null) {
      this.lastPulseRemainingS = null;
      return null;
    }
    const dueSignalS = [...marksMin.map(convertMinutesToSeconds), 0].find(
      (signalS) => signalS >= remainingS && signalS <= remainingS + maxDelayS,
    );
    if (dueSignalS !== undefined) return this.takePulse('long', dueSignalS);
    const isShortPulseDue = remainingS > 0 && remainingS <= SHORT_PULSE_WINDOW_S;
    return this.takePulse(isShortPulseDue ? 'short' : null, remainingS);
  }

  private takePulse(pulse: Pulse | null, remainingS: number): Pulse | null {
    if (this.lastPulseRemainingS !== null) {
      // Sync or a clock correction can return the countdown to a second that has already pulsed.
      const rewindS = remainingS - this.lastPulseRemainingS;
      if (rewindS === 0 || rewindS === 1) return null;
      if (rewindS > 1) this.lastPulseRemainingS = null;
    }
    if (pulse !== null) this.lastPulseRemainingS = remainingS;
    return pulse;
  }
}
