import { calculateBowPosition, CodedError, HOUR_MS, type StartLine } from '@luffline/core';

import type { LiveState } from '@/store/liveStore';
import type { LinePingState, Ping } from '@/store/pingStores';

/** A boat at 6 kn moves 9 m in this time. */
const MAX_FIX_AGE_MS = 3000;
/** Longer than a day's racing and shorter than a night. */
const EXPIRY_AGE_MS = 8 * HOUR_MS;

/** Returns the bow's position, or throws a `CodedError` if the fix is unusable. */
export function createBowPing(state: LiveState, nowMs: number): Ping {
  const { fix, gpsStatus, accuracyM } = state;
  if (gpsStatus === 'weak') {
    throw new CodedError('start.errors.weakFix', `gpsStatus is weak at accuracyM ${accuracyM}`);
  }
  if (!fix || nowMs - fix.t > MAX_FIX_AGE_MS) {
    throw new CodedError('start.errors.staleFix', `no fix in the last ${MAX_FIX_AGE_MS} ms`);
  }
  return { ...calculateBowPosition(fix, state), t: nowMs };
}

export interface CurrentPings {
  pin: Ping | null;
  boatEnd: Ping | null;
  isDownwindStart: boolean;
}

/** Whether a ping or gun at `t` belongs to an earlier day's racing. */
export function hasExpired(t: number, nowMs: number): boolean {
  return nowMs - t > EXPIRY_AGE_MS;
}

export function selectCurrentPings(state: LinePingState, nowMs: number): CurrentPings {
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
