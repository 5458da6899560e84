import { HOUR_MS, type StartLine } from '@luffline/core';

import type { Ping, PingState } from '@/store/pingStore';

/** Longer than a day's racing and shorter than a night. */
const EXPIRY_AGE_MS = 8 * HOUR_MS;

export interface CurrentPings {
  pin: Ping | null;
  boatEnd: Ping | null;
  isDownwindStart: boolean;
}

/** Whether a ping or gun at `t` belongs to an earlier day's racing. */
export function hasExpired(t: number, nowMs: number): boolean {
  return nowMs - t > EXPIRY_AGE_MS;
}

export function selectCurrentPings(state: PingState, nowMs: number): CurrentPings {
  const isCurrent = (entry: { t: number } | null): boolean =>
    entry !== null && !hasExpired(entry.t, nowMs);
  return {
    pin: isCurrent(state.pin) ? state.pin : null,
    boatEnd: isCurrent(state.boatEnd) ? state.boatEnd : null,
    isDownwindStart: isCurrent(state.downwindStart),
  };
}

/** Returns null until both ends are pinged. */
export function createStartLine({ pin, boatEnd, isDownwindStart }: CurrentPings): StartLine | null {
  return pin && boatEnd && { pin, boatEnd, isDownwindStart };
}
