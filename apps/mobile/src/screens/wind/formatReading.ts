import type { TFunction } from 'i18next';

import { formatBearing, joinDetails } from '@/i18n/format';
import { roundReading, type WindReading } from '@/services/weather/windReadings';
import { appendUnit } from '@/widgets/formatUnits';

/** Returns text such as `045° · 12.5 kn`. */
export function formatReading(reading: WindReading, t: TFunction): string {
  const { twdDeg, twsKn } = roundReading(reading);
  return joinDetails([
    appendUnit(formatBearing(twdDeg), 'degrees', t),
    twsKn !== null && appendUnit(String(twsKn), 'knots', t),
  ]);
}
