import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createMemoryWeatherRepository } from '@luffline/dev/server/repositories/memoryWeatherRepository';
import {
  importGribFile,
  type ImportOptions,
} from '@luffline/server/src/weather/grib/importGribFile';
import type { WeatherRepository } from '@luffline/server/src/weather/weatherRepository';
import { createWeatherService } from '@luffline/server/src/weather/weatherService';

import { NOON_T } from '@test/support/buildWeather';

// generate.sh, beside the fixtures, lists their values.
const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/grib');
const WORLD_BOX = { west: -180, south: -90, east: 180, north: 90 };

let repository: WeatherRepository;
let temporaryDirectory: string;

beforeEach(() => {
  repository = createMemoryWeatherRepository();
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'luffline-grib-'));
});
afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

function importFile(fileName: string, options: Partial<ImportOptions> = {}) {
  return importGribFile(repository, path.resolve(FIXTURE_DIRECTORY, fileName), {
    box: WORLD_BOX,
    ...options,
  });
}

function writeTemporaryFile(content: Uint8Array | string) {
  const filePath = path.join(temporaryDirectory, 'download.grib2');
  writeFileSync(filePath, content);
  return filePath;
}

function listWind(lat: number, lon: number, t = NOON_T) {
  return createWeatherService(repository).listWind({ lat, lon, t });
}

function listMarine(lat: number, lon: number) {
  return createWeatherService(repository).listMarine({ lat, lon, from: NOON_T, to: NOON_T });
}

test('imports the wind at 10 m, and not the wind aloft', async () => {
  await importFile('regional.grib2');

  expect(await listWind(50, -0.5)).toEqual([{ t: NOON_T, twdDeg: 270, twsKn: 9.72 }]);
});

test.each(['overstated-corner.grib2', 'column-major.grib2'])(
  'stores the values of %s at their nodes',
  async (fileName) => {
    await importFile(fileName);

    expect(await listMarine(10, -99)).toMatchObject([{ waveHeightM: 2 }]);
    expect(await listMarine(11, -98)).toMatchObject([{ waveHeightM: 6 }]);
  },
);

test('imports each time step of a file', async () => {
  await importFile('regional.grib2');

  expect(await listWind(50, 0, Date.UTC(2026, 5, 13, 15))).toMatchObject([
    { twdDeg: 180, twsKn: 11.66 },
  ]);
});

test('imports waves and current without the land points', async () => {
  await importFile('regional.grib2');

  expect(await listMarine(50.5, 0.5)).toEqual([
    {
      t: NOON_T,
      waveHeightM: 1.75,
      currentSpeedKn: 0.97,
      currentDirDeg: 270,
      source: expect.stringContaining('NCEP'),
    },
  ]);
});

test('credits the source that the operator names', async () => {
  await importFile('regional.grib2', { source: 'Harbour model' });

  expect(await listMarine(50, 0)).toMatchObject([{ source: 'Harbour model' }]);
});

test('stores nothing outside the bounding box', async () => {
  await importFile('regional.grib2', { box: { west: 0.2, south: 50, east: 0.8, north: 51 } });

  expect(await listWind(50, 0.5)).toHaveLength(1);
  expect(await listWind(50, -0.5)).toEqual([]);
});

test.each([
  { meridian: 0, west: -45, east: 45, westHeightM: 6.5, eastHeightM: 5.5 },
  { meridian: 180, west: 135, east: -135, westHeightM: 6.5, eastHeightM: 7.5 },
])(
  'crops a global grid across longitude $meridian',
  async ({ west, east, westHeightM, eastHeightM }) => {
    await importFile('global.grib2', { box: { west, east, south: 0, north: 45 } });

    expect(await listMarine(45, west)).toMatchObject([{ waveHeightM: westHeightM }]);
    expect(await listMarine(45, east)).toMatchObject([{ waveHeightM: eastHeightM }]);
  },
);

test('adds no field when a file is imported again', async () => {
  await importFile('regional.grib2');

  await importFile('regional.grib2');

  expect(await repository.deleteFieldsBefore(Infinity)).toBe(7);
});

test('reports progress after each field', async () => {
  const progress: string[] = [];

  await importFile('regional.grib2', {
    onProgress: (_field, fieldNumber, fieldCount) => progress.push(`${fieldNumber}/${fieldCount}`),
  });

  expect(progress).toEqual(['1/7', '2/7', '3/7', '4/7', '5/7', '6/7', '7/7']);
});

test('stores nothing from a truncated file', async () => {
  const bytes = readFileSync(path.join(FIXTURE_DIRECTORY, 'regional.grib2'));

  await expect(importFile(writeTemporaryFile(bytes.subarray(0, -50)))).rejects.toThrow(
    'exited with code',
  );

  expect(await listWind(50, 0)).toEqual([]);
});

test('rejects an error page that was saved as a download', async () => {
  await expect(importFile(writeTemporaryFile('<html>404</html>'))).rejects.toThrow(
    'no GRIB message',
  );
});

test.each([
  ['temperature.grib2', 'no GRIB2 message holds surface wind'],
  ['projected.grib2', 'message 1 has the unsupported gridType polar_stereographic'],
  ['absent.grib2', 'No such file'],
])('rejects %s and names the cause', async (fileName, message) => {
  await expect(importFile(fileName)).rejects.toThrow(message);
});

test('rejects a bounding box that misses the file', async () => {
  const box = { west: 10, south: 50, east: 20, north: 51 };

  await expect(importFile('regional.grib2', { box })).rejects.toThrow(
    'no field overlaps the bounding box',
  );
});
