import { MINUTE_MS } from '../math';

/** After the gun, Sync applies only while the gun is still the nearest minute. */
const SYNC_WINDOW_S = 30;
/** A restart this soon after the gun is a general recall. A later one is the next race. */
const RECALL_WINDOW_S = 600;

export function convertMinutesToSeconds(minutes: number): number {
  return Math.round(minutes * 60);
}

/** Rounds up, so the result reaches 0 at the gun. It is negative from one second after it. */
export function calculateRemainingS(remainingMs: number): number {
  // Math.ceil returns -0 during the first second after the gun.
  return Math.ceil(remainingMs / 1000) || 0;
}

/** Returns the delay, from 1 to 1000 ms, until `calculateRemainingS` changes. */
export function calculateNextSecondDelayMs(remainingMs: number): number {
  return remainingMs - (calculateRemainingS(remainingMs) - 1) * 1000;
}

/** `remainingS` is null while the timer is stopped. */
export function isInFinalMinute(remainingS: number | null): boolean {
  return remainingS !== null && remainingS > 0 && remainingS <= 60;
}

export function canSyncCountdown(remainingS: number): boolean {
  return remainingS > -SYNC_WINDOW_S;
}

/** Returns the gun time that rounds the countdown displayed at `t` to a minute, half up. */
export function calculateSyncedGunT(gunT: number, t: number): number {
  const remainingS = calculateRemainingS(gunT - t);
  return canSyncCountdown(remainingS) ? t + Math.round(remainingS / 60) * MINUTE_MS : gunT;
}

export function canRecallStart(remainingS: number): boolean {
  return remainingS <= 0 && remainingS > -RECALL_WINDOW_S;
}

/** An adjustment applies only before the gun, and must leave the gun in the future. */
export function canAdjustCountdown(remainingS: number, deltaMin: number): boolean {
  return remainingS > 0 && remainingS + convertMinutesToSeconds(deltaMin) > 0;
}
