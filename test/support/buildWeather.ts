import type { MarineRecord } from '@luffline/core';
import type { Grid } from '@luffline/server/src/weather/grid';
import type {
  FieldWithValues,
  WeatherField,
  WeatherVariable,
} from '@luffline/server/src/weather/weatherRepository';

export const NOON_T = Date.UTC(2026, 5, 13, 12);

/** One cell, from 50°N 3°W to 51°N 2°W. */
export const ONE_CELL_GRID: Grid = {
  southLat: 50,
  westLon: 357,
  latStepDeg: 1,
  lonStepDeg: 1,
  rowCount: 2,
  columnCount: 2,
};

/** A number fills the grid. Rows run south to north. */
type FieldValues = Partial<Record<WeatherVariable, number | (number | null)[][]>>;

/** Returns a field for each variable, by default on `ONE_CELL_GRID` at `NOON_T`. */
export function buildFields(
  values: FieldValues,
  overrides: Partial<WeatherField> = {},
): FieldWithValues[] {
  const defaults = {
    model: 'test',
    grid: ONE_CELL_GRID,
    validT: NOON_T,
    runT: 0,
    source: 'Test model',
  };
  const { rowCount, columnCount } = overrides.grid ?? ONE_CELL_GRID;
  return Object.entries(values).map(([variable, rows]) => ({
    field: { ...defaults, ...overrides, variable: variable as WeatherVariable },
    rows: Array.isArray(rows) ? rows : Array(rowCount).fill(Array(columnCount).fill(rows)),
  }));
}

/** By default, 0.5 m waves and a 1 kn current that sets east. */
export function buildMarineRecord(t: number, overrides: Partial<MarineRecord> = {}): MarineRecord {
  return {
    t,
    waveHeightM: 0.5,
    currentSpeedKn: 1,
    currentDirDeg: 90,
    source: 'Test model',
    ...overrides,
  };
}
