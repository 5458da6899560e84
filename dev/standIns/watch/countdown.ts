export function convertMinutesToSeconds(minutes: number): number {
  return Math.round(minutes * 60);
}

/** Rounds up, so the result reaches 0 at the gun. It is negative from one second after it. */
export function calculateRemainingS(remainingMs: number): number {
  return Math.ceil(remainingMs / 1000);
}

/** Returns the delay, from 1 to 1000 ms, until `calculateRemainingS` changes. */
export function calculateNextSecondDelayMs(remainingMs: number): number {
  return remainingMs - (calculateRemainingS(remainingMs) - 1) * 1000;
}
