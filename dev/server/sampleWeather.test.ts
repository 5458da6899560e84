import { createWeatherService } from '@luffline/server/src/weather/weatherService';

import { buildFields, NOON_T } from '@test/support/buildWeather';

import { runSimulation } from '../simulator';
import { createMemoryWeatherRepository } from './repositories/memoryWeatherRepository';
import { addSampleWeather } from './sampleWeather';

const [{ lat, lon }] = runSimulation({ durationS: 10 }).trackPoints;
const VENUE_QUERY = { lat, lon, from: NOON_T, to: NOON_T };

function setUpSampleWeather() {
  const repository = addSampleWeather(createMemoryWeatherRepository());
  return { repository, service: createWeatherService(repository) };
}

test('labels the weather at the simulator’s venue as sample data', async () => {
  const { service } = setUpSampleWeather();

  expect(await service.listMarine(VENUE_QUERY)).toMatchObject([
    { source: 'Sample data, not a forecast' },
  ]);
});

test('has no weather elsewhere', async () => {
  const { service } = setUpSampleWeather();

  expect(await service.listWind({ lat: 41, lon: -70, t: NOON_T })).toEqual([]);
});

test('prefers imported weather to the sample', async () => {
  const { repository, service } = setUpSampleWeather();

  await repository.saveFields(buildFields({ waveHeight: 3 }));

  expect(await service.listMarine(VENUE_QUERY)).toMatchObject([{ waveHeightM: 3 }]);
});
