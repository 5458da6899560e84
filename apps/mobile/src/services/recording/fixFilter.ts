import type { Fix } from '@/ports/sensors';

const MAX_ACCURACY_M = 50;
/** Downsamples fixes to 1 Hz. Comparing whole seconds would drop those that jitter around a boundary. */
const MIN_FIX_SPACING_MS = 800;
/** A repeat of an older fix passes, and the track's primary key then ignores it. */
const RECENT_FIX_COUNT = 60;

/** Returns the new and usable fixes of one batch, in time order. */
type FixFilter = (fixes: Fix[]) => Fix[];

function isUsableFix({ lat, lon, accuracyM }: Fix): boolean {
  const isAccurate = accuracyM === null || accuracyM <= MAX_ACCURACY_M;
  return isAccurate && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

export function createFixFilter(): FixFilter {
  const recentTimesMs: number[] = [];

  return (fixes) => {
    const acceptedFixes: Fix[] = [];
    for (const fix of fixes.filter(isUsableFix).sort((first, second) => first.t - second.t)) {
      if (recentTimesMs.some((t) => Math.abs(fix.t - t) < MIN_FIX_SPACING_MS)) continue;
      acceptedFixes.push(fix);
      recentTimesMs.push(fix.t);
      if (recentTimesMs.length > RECENT_FIX_COUNT) recentTimesMs.shift();
    }
    return acceptedFixes;
  };
}
