import { DAY_MS } from '@luffline/core';
import { createWeatherService } from '@luffline/server/src/weather/weatherService';

import { buildFields, NOON_T } from '@test/support/buildWeather';
import { createTestDatabase, type TestDatabase } from '@test/support/createTestDatabase';

import { runServerScript } from '../runServerScript';

const FIXTURE_PATH = 'test/fixtures/grib/regional.grib2';
const BOX_OPTION = '--bbox=-1,50,1,51';

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.drop());

function listWind() {
  return createWeatherService(database.repositories.weather).listWind({
    lat: 50,
    lon: 0,
    t: NOON_T,
  });
}

test('weather:import stores a file in PostgreSQL', async () => {
  const { status } = runServerScript(database.url, 'weather:import', BOX_OPTION, FIXTURE_PATH);

  expect(status).toBe(0);
  expect(await listWind()).toEqual([{ t: NOON_T, twdDeg: 270, twsKn: 11.66 }]);
});

describe('weather:import with a missing file before a valid one', () => {
  function runImport() {
    return runServerScript(
      database.url,
      'weather:import',
      BOX_OPTION,
      'absent.grib2',
      FIXTURE_PATH,
    );
  }

  test('reports the missing file', () => {
    expect(runImport()).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Nothing imported from absent.grib2'),
    });
  });

  test('imports the valid file', async () => {
    runImport();

    expect(await listWind()).toHaveLength(1);
  });
});

test('weather:prune deletes the fields that are older than --keep-days', async () => {
  await database.repositories.weather.saveFields(
    [29, 31].flatMap((ageDays) =>
      buildFields({ waveHeight: 1 }, { validT: Date.now() - ageDays * DAY_MS }),
    ),
  );

  const { stdout } = runServerScript(database.url, 'weather:prune', '--keep-days=30');

  expect(stdout).toContain('Fields deleted: 1');
});

test('weather:prune fails without --keep-days', () => {
  const { status, stderr } = runServerScript(database.url, 'weather:prune');

  expect(status).toBe(1);
  expect(stderr).toContain('expected --keep-days=DAYS');
});
