import { formatDuration } from './format';

/** Formats the time after the gun, a negative `remainingS`, with a plus sign. */
export function formatCountdown(remainingS: number): string {
  return remainingS < 0 ? `+${formatDuration(-remainingS)}` : formatDuration(remainingS);
}
