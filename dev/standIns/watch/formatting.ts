const MISSING_VALUE = '—';

/** Formats the magnitude of `speedKn` with one decimal. */
export function formatSpeed(speedKn: number | null): string {
  if (speedKn === null) return MISSING_VALUE;
  const tenths = Math.round(Math.abs(speedKn) * 10);
  return `${Math.trunc(tenths / 10)}.${tenths % 10}`;
}

/** Formats `durationS` as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(durationS: number | null): string {
  if (durationS === null) return MISSING_VALUE;
  const hours = Math.trunc(durationS / 3600);
  const minutes = String(Math.trunc(durationS / 60) % 60);
  const seconds = String(durationS % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats the time after the gun, a negative `remainingS`, with a plus sign. */
export function formatCountdown(remainingS: number | null): string {
  return remainingS !== null && remainingS < 0
    ? `+${formatDuration(-remainingS)}`
    : formatDuration(remainingS);
}
