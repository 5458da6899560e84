import { MAX_RECOVERY_S } from '@luffline/core';

// Formats that the screens and the coach's sentences share.

export function formatDegrees(angleDeg: number): string {
  return `${Math.round(angleDeg)}°`;
}

export function formatPercent(percentage: number): string {
  return `${Math.round(percentage)}%`;
}

/** Returns `m:ss`, or `h:mm:ss` from one hour, for a non-negative duration. Rounds down. */
export function formatDuration(durationS: number): string {
  const hours = Math.floor(durationS / 3600);
  const minutes = Math.floor(durationS / 60) % 60;
  const seconds = String(Math.floor(durationS) % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Returns whole seconds, with a plus sign at the cap. */
export function formatRecoveryTime(recoveryS: number): string {
  return recoveryS === MAX_RECOVERY_S ? `${MAX_RECOVERY_S}+` : recoveryS.toFixed(0);
}

/** `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
