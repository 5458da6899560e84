import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/database/schema';
import { createUnitFormatter, type UnitFormatter } from '@/i18n/unitFormatter';
import { resolveDisplayUnits } from '@/services/displayUnits';

import { useSetting } from './useSetting';

export const UnitsContext = createContext<UnitFormatter | null>(null);

/** On the route of a session, magnetic bearings use the declination at that session's venue. */
export function useUnits(): UnitFormatter {
  const units = useContext(UnitsContext);
  if (!units) throw new Error('useUnits requires a UnitsProvider');
  return units;
}

export function useSessionUnits(session: Session | null): UnitFormatter {
  const { t } = useTranslation();
  const [speedUnit] = useSetting('speedUnit');
  const [distanceUnit] = useSetting('distanceUnit');
  const [bearingUnit] = useSetting('bearingUnit');
  const [localDeclinationDeg] = useSetting('localDeclinationDeg');
  const { venueLat = null, venueLon = null, startedAt = 0 } = session ?? {};

  return useMemo(() => {
    const settings = { speedUnit, distanceUnit, bearingUnit, localDeclinationDeg };
    return createUnitFormatter(resolveDisplayUnits(settings, { venueLat, venueLon, startedAt }), t);
  }, [speedUnit, distanceUnit, bearingUnit, localDeclinationDeg, venueLat, venueLon, startedAt, t]);
}
