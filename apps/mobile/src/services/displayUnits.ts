import { calculateDeclinationDeg } from '@luffline/core';
import type { DisplayUnits } from '@luffline/protocol';

import type { Session } from '@/database/schema';
import type { Fix } from '@/ports/sensors';
import type { Settings, SettingsStore } from '@/store/settingsStore';

type UnitSettings = Pick<
  Settings,
  'speedUnit' | 'distanceUnit' | 'bearingUnit' | 'localDeclinationDeg'
>;
type Venue = Pick<Session, 'venueLat' | 'venueLon' | 'startedAt'>;

function findDeclinationDeg(settings: UnitSettings, venue: Venue | null): number | null {
  if (settings.bearingUnit === 'degreesTrue') return null;
  if (!venue || venue.venueLat === null || venue.venueLon === null)
    return settings.localDeclinationDeg;
  return calculateDeclinationDeg({ lat: venue.venueLat, lon: venue.venueLon, t: venue.startedAt });
}

/**
 * Uses the declination at `venue`, or else at the phone's last position. Bearings are true while
 * neither is known.
 */
export function resolveDisplayUnits(settings: UnitSettings, venue: Venue | null): DisplayUnits {
  const declinationDeg = findDeclinationDeg(settings, venue);
  return {
    speed: settings.speedUnit,
    distance: settings.distanceUnit,
    bearing: declinationDeg === null ? 'degreesTrue' : 'degreesMagnetic',
    // A whole number, so that a typed bearing is displayed as it was typed.
    declinationDeg: Math.round(declinationDeg ?? 0),
  };
}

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
