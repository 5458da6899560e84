import { joinDetails } from '@/i18n/format';
import type { UnitFormatter } from '@/i18n/unitFormatter';
import type { WindReading } from '@/services/weather/windReadings';

/** Returns text such as `045° · 12.5 kn`. */
export function formatWindReading({ twdDeg, twsKn }: WindReading, units: UnitFormatter): string {
  return joinDetails([
    units.format(twdDeg, 'bearing'),
    twsKn !== null &&
      units.appendSymbol(String(Number(units.formatValue(twsKn, 'speed'))), 'speed'),
  ]);
}
