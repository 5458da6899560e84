/**
 * Where the analysis got its wind direction. `track` follows the boat's tacks around a wind
 * record, and `estimated` had no record to start from.
 */
export const WIND_SOURCES = [
  'instrument',
  'fleet',
  'track',
  'manual',
  'observed',
  'marine',
  'estimated',
] as const;

export type WindSource = (typeof WIND_SOURCES)[number];

/** Whether `source` gives a direction that varies with time, in place of the wind records'. */
export function isSeriesSource(source: WindSource): source is 'instrument' | 'fleet' | 'track' {
  return source === 'instrument' || source === 'fleet' || source === 'track';
}
