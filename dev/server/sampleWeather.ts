import { calculateComponents, HOUR_MS, METRES_PER_SECOND_PER_KN } from '@luffline/core';
import type { Grid } from '@luffline/server/src/weather/grid';
import type {
  StoredField,
  WeatherRepository,
  WeatherVariable,
} from '@luffline/server/src/weather/weatherRepository';

const TIDAL_PERIOD_HOURS = 12.42;

/** One cell over Weymouth Bay. It is coarser than any real model, so imported data wins. */
const SAMPLE_GRID: Grid = {
  southLat: 49.25,
  westLon: 357.25,
  latStepDeg: 1.5,
  lonStepDeg: 0.65,
  rowCount: 2,
  columnCount: 2,
};

/** No repository assigns the id 0. */
const SAMPLE_FIELD = {
  id: 0,
  model: 'sample',
  grid: SAMPLE_GRID,
  runT: 0,
  source: 'Sample data, not a forecast',
};

function sampleSine(t: number, periodHours: number): number {
  return Math.sin((2 * Math.PI * t) / (periodHours * HOUR_MS));
}

/** About the simulator's wind of 12 kn from 225°, and a stream that rotates with the tide. */
function calculateValues(t: number): Record<WeatherVariable, number> {
  const windSpeedMps = (12 + sampleSine(t, 7)) * METRES_PER_SECOND_PER_KN;
  const [windEast, windNorth] = calculateComponents(windSpeedMps, 45 + 4 * sampleSine(t, 11));
  const currentSpeedMps = (0.6 + 0.2 * sampleSine(t, 6)) * METRES_PER_SECOND_PER_KN;
  const currentDirDeg = (360 * t) / (TIDAL_PERIOD_HOURS * HOUR_MS);
  const [currentEast, currentNorth] = calculateComponents(currentSpeedMps, currentDirDeg);
  const waveHeight = 0.6 + 0.15 * sampleSine(t, 9);
  return { windEast, windNorth, waveHeight, currentEast, currentNorth };
}

/**
 * Adds hourly sample weather at the simulator's venue to what `repository` holds. It is computed
 * on each read, so it covers a session on any date and never reaches a database.
 */
export function addSampleWeather(repository: WeatherRepository): WeatherRepository {
  return {
    ...repository,

    async listFields(variables, startT, endT) {
      const fields: StoredField[] = await repository.listFields(variables, startT, endT);
      for (let validT = Math.ceil(startT / HOUR_MS) * HOUR_MS; validT <= endT; validT += HOUR_MS) {
        fields.push(...variables.map((variable) => ({ ...SAMPLE_FIELD, variable, validT })));
      }
      return fields;
    },

    async readValues(nodes) {
      const storedValues = await repository.readValues(nodes);
      return nodes.map(({ field }, index) =>
        field.id === SAMPLE_FIELD.id
          ? calculateValues(field.validT)[field.variable]
          : storedValues[index],
      );
    },
  };
}
