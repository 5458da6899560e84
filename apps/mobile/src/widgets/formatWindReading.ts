import type { TFunction } from 'i18next';

import { formatBearing, joinDetails } from '@/i18n/format';
import { appendUnit } from '@/i18n/formatUnits';
import { roundReading, type WindReading } from '@/services/weather/windReadings';

/** Returns text such as `045° · 12.5 kn`. */
export function formatWindReading(reading: WindReading, t: TFunction): string {
  const { twdDeg, twsKn } = roundReading(reading);
  return joinDetails([
    appendUnit(formatBearing(twdDeg), 'degrees', t),
    twsKn !== null && appendUnit(String(twsKn), 'knots', t),
  ]);
}
