import { DAY_MS, HOUR_MS, MINUTE_MS } from '@luffline/core';

import { buildFields, NOON_T, ONE_CELL_GRID } from '@test/support/buildWeather';

import { setUpTestServer } from '../setUpTestServer';

const CELL_CENTER_QUERY = 'lat=50.5&lon=-2.5';
const WESTERLY = { windEast: 5, windNorth: 0 };
const NORTHERLY = { windEast: 0, windNorth: -5 };
const FINE_GRID = { ...ONE_CELL_GRID, latStepDeg: 0.5, lonStepDeg: 0.5 };

const server = setUpTestServer();

function saveFields(...buildArguments: Parameters<typeof buildFields>) {
  return server.repositories.weather.saveFields(buildFields(...buildArguments));
}

async function getWind(t: number | string = NOON_T, position = CELL_CENTER_QUERY) {
  return (await server.sendRequest(`GET /wind?${position}&t=${t}`)).body;
}

async function getMarine(from = NOON_T, to = from, position = CELL_CENTER_QUERY) {
  const { token } = await server.createAccount({ tier: 'pro' });
  return (await server.sendRequest(`GET /marine?${position}&from=${from}&to=${to}`, { token }))
    .body;
}

describe('GET /wind', () => {
  test.each([NOON_T, '2026-06-13T12:00:00.000Z', '2026-06-13T12:00Z', '2026-06-13T13:00:00+01:00'])(
    'returns where the wind comes from, in knots, without an account, for t=%s',
    async (t) => {
      await saveFields(WESTERLY);

      expect(await getWind(t)).toEqual([{ t: NOON_T, twdDeg: 270, twsKn: 9.72 }]);
    },
  );

  test('interpolates components in space, so winds either side of north give 0°', async () => {
    await saveFields({
      ...NORTHERLY,
      windEast: [
        [1, -1],
        [1, -1],
      ],
    });

    expect(await getWind()).toMatchObject([{ twdDeg: 0, twsKn: 9.72 }]);
  });

  test('interpolates components in time', async () => {
    await saveFields(WESTERLY);
    await saveFields(NORTHERLY, { validT: NOON_T + 6 * HOUR_MS });

    expect(await getWind(NOON_T + 3 * HOUR_MS)).toMatchObject([{ twdDeg: 315, twsKn: 6.87 }]);
  });

  test('returns an empty list between time steps that are over six hours apart', async () => {
    await saveFields(WESTERLY);
    await saveFields(WESTERLY, { validT: NOON_T + 7 * HOUR_MS });

    expect(await getWind(NOON_T + 3 * HOUR_MS)).toEqual([]);
  });

  test.each([-MINUTE_MS, MINUTE_MS])(
    'returns an empty list %d ms from the only time step',
    async (offsetMs) => {
      await saveFields(WESTERLY);

      expect(await getWind(NOON_T + offsetMs)).toEqual([]);
    },
  );

  test('returns an empty list outside the grid', async () => {
    await saveFields(WESTERLY);

    expect(await getWind(NOON_T, 'lat=51.1&lon=-2.5')).toEqual([]);
  });

  test('never combines the components of two runs', async () => {
    await saveFields({ windEast: 5 }, { runT: 1 });
    await saveFields({ windNorth: 5 }, { runT: 2 });

    expect(await getWind()).toEqual([]);
  });

  test('prefers the later run when it was imported with another bounding box', async () => {
    await saveFields(WESTERLY, { runT: 1 });
    await saveFields(NORTHERLY, { runT: 2, grid: { ...ONE_CELL_GRID, columnCount: 3 } });

    expect(await getWind()).toMatchObject([{ twdDeg: 0 }]);
  });

  test('prefers the model with the finer grid', async () => {
    await saveFields(WESTERLY);
    await saveFields(NORTHERLY, { model: 'fine', grid: FINE_GRID });

    expect(await getWind()).toMatchObject([{ twdDeg: 0 }]);
  });

  test('falls back to the coarser model at a time that the finer one lacks', async () => {
    await saveFields(WESTERLY);
    await saveFields(NORTHERLY, { model: 'fine', grid: FINE_GRID, validT: NOON_T + HOUR_MS });

    expect(await getWind()).toMatchObject([{ twdDeg: 270 }]);
  });

  test.each([
    ['lon=0&t=0', 'lat'],
    ['lat=&lon=0&t=0', 'lat'],
    ['lat=91&lon=0&t=0', 'lat'],
    ['lat=0&lon=181&t=0', 'lon'],
    ['lat=0&lon=0&lon=1&t=0', 'lon'],
    ['lat=0&lon=0&t=noon', 't'],
    ['lat=0&lon=0&t=2026-06-13T12:00:00', 't'],
    ['lat=0&lon=0&t=2026-02-30T12:00:00Z', 't'],
  ])('rejects %s and names %s', async (query, field) => {
    const response = await server.sendRequest(`GET /wind?${query}`);

    expect(response).toMatchObject({ status: 400, body: { parameters: { field } } });
  });

  test('rejects the 1,201st request of a minute from one address', async () => {
    for (let index = 0; index < 1200; index += 1) await getWind();

    expect(await getWind()).toMatchObject({ code: 'api.errors.rateLimited' });
  });
});

describe('GET /marine', () => {
  test('returns the wave height and the direction that the current sets towards', async () => {
    await saveFields({ waveHeight: 1.2 }, { source: 'Wave model' });
    await saveFields(
      { currentEast: 0.5, currentNorth: 0 },
      { model: 'ocean', source: 'Ocean model' },
    );

    expect(await getMarine()).toEqual([
      {
        t: NOON_T,
        waveHeightM: 1.2,
        currentSpeedKn: 0.97,
        currentDirDeg: 90,
        source: 'Wave model; Ocean model',
      },
    ]);
  });

  test('returns null for a current that the store lacks', async () => {
    await saveFields({ waveHeight: 0 });

    expect(await getMarine()).toMatchObject([
      { waveHeightM: 0, currentSpeedKn: null, currentDirDeg: null },
    ]);
  });

  test('returns both ends of the range and each half hour between', async () => {
    await saveFields({ waveHeight: 0 });
    await saveFields({ waveHeight: 6 }, { validT: NOON_T + HOUR_MS });

    expect(await getMarine(NOON_T + 10 * MINUTE_MS, NOON_T + 50 * MINUTE_MS)).toMatchObject([
      { t: NOON_T + 10 * MINUTE_MS, waveHeightM: 1 },
      { t: NOON_T + 30 * MINUTE_MS, waveHeightM: 3 },
      { t: NOON_T + 50 * MINUTE_MS, waveHeightM: 5 },
    ]);
  });

  test('interpolates over the sea nodes only', async () => {
    await saveFields({
      waveHeight: [
        [1, 2],
        [null, null],
      ],
    });

    expect(await getMarine()).toMatchObject([{ waveHeightM: 1.5 }]);
  });

  test('returns an empty list on a land node', async () => {
    await saveFields({
      waveHeight: [
        [1, 2],
        [null, null],
      ],
    });

    expect(await getMarine(NOON_T, NOON_T, 'lat=51&lon=-3')).toEqual([]);
  });

  test.each([-1, 7 * DAY_MS + 1])('rejects a range of %d ms', async (durationMs) => {
    expect(await getMarine(NOON_T, NOON_T + durationMs)).toMatchObject({
      parameters: { field: 'to' },
    });
  });
});
