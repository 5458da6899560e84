import { calculateDeclinationDeg } from '@luffline/core';

import type { Fix } from '@/ports/location';
import type { SettingsStore } from '@/store/settingsStore';

/** The declination changes by about a degree in 100 nm. */
const UPDATE_INTERVAL_MS = 600_000;

/** Returns a fix listener that keeps `localDeclinationDeg` up to date. */
export function createDeclinationTracker(settingsStore: SettingsStore): (fix: Fix) => void {
  let nextUpdateT = -Infinity;
  return (fix) => {
    if (fix.t < nextUpdateT) return;
    nextUpdateT = fix.t + UPDATE_INTERVAL_MS;
    settingsStore.setState({ localDeclinationDeg: calculateDeclinationDeg(fix) });
  };
}
