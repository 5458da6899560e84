import { calculateDeclinationDeg } from '@luffline/core';
import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/database/schema';
import { createUnitFormatter, type UnitFormatter } from '@/i18n/unitFormatter';

import { useSetting } from './useSetting';

export const UnitsContext = createContext<UnitFormatter | null>(null);

/** On the route of a session, magnetic bearings use the declination at that session's venue. */
export function useUnits(): UnitFormatter {
  const units = useContext(UnitsContext);
  if (!units) throw new Error('useUnits requires a UnitsProvider');
  return units;
}

/**
 * Uses the declination at the venue of `session`, or else at the phone's last position. Bearings
 * are true while neither is known.
 */
export function useSessionUnits(session: Session | null): UnitFormatter {
  const { t } = useTranslation();
  const [speed] = useSetting('speedUnit');
  const [distance] = useSetting('distanceUnit');
  const [bearing] = useSetting('bearingUnit');
  const [localDeclinationDeg] = useSetting('localDeclinationDeg');
  const { venueLat: lat = null, venueLon: lon = null, startedAt = 0 } = session ?? {};

  const declinationDeg = useMemo(() => {
    if (bearing === 'degreesTrue') return null;
    if (lat === null || lon === null) return localDeclinationDeg;
    return calculateDeclinationDeg({ lat, lon, t: startedAt });
  }, [bearing, lat, lon, startedAt, localDeclinationDeg]);

  return useMemo(
    () =>
      createUnitFormatter(
        {
          speed,
          distance,
          bearing: declinationDeg === null ? 'degreesTrue' : 'degreesMagnetic',
          // A whole number, so that a typed bearing is displayed as it was typed.
          declinationDeg: Math.round(declinationDeg ?? 0),
        },
        t,
      ),
    [speed, distance, declinationDeg, t],
  );
}
