import { calculateBowPosition, CodedError } from '@luffline/core';

import type { LiveState } from '@/store/liveStore';
import type { Ping } from '@/store/pingStore';

/** A boat at 6 kn moves 9 m in this time. */
const MAX_FIX_AGE_MS = 3000;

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
