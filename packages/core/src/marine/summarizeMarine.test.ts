import { buildMarineRecord } from '@test/support/buildWeather';

import { summarizeMarine } from './summarizeMarine';

const MINUTE_MS = 60_000;
const RECORDS = [
  buildMarineRecord(0, { waveHeightM: 1, currentSpeedKn: 1 }),
  buildMarineRecord(30 * MINUTE_MS, { waveHeightM: 2, currentSpeedKn: 3 }),
];

test('returns the means, the maxima and each source once', () => {
  expect(summarizeMarine(RECORDS)).toEqual({
    meanWaveHeightM: 1.5,
    maxWaveHeightM: 2,
    meanCurrentSpeedKn: 2,
    maxCurrentSpeedKn: 3,
    currentDirDeg: 90,
    sources: ['Test model'],
  });
});

test('averages directions either side of north as vectors', () => {
  const records = [350, 30].map((currentDirDeg, t) => buildMarineRecord(t, { currentDirDeg }));

  expect(summarizeMarine(records)?.currentDirDeg).toBeCloseTo(10);
});

test('gives no direction to a current that reverses', () => {
  const records = [90, 270].map((currentDirDeg, t) => buildMarineRecord(t, { currentDirDeg }));

  expect(summarizeMarine(records)).toMatchObject({ meanCurrentSpeedKn: 1, currentDirDeg: null });
});

test.each([
  { title: 'the records inside a race', startMin: 20, endMin: 40, meanWaveHeightM: 2 },
  {
    title: 'the records either side of a short race',
    startMin: 10,
    endMin: 20,
    meanWaveHeightM: 1.5,
  },
])('uses $title', ({ startMin, endMin, meanWaveHeightM }) => {
  const timeRange = { startT: startMin * MINUTE_MS, endT: endMin * MINUTE_MS };

  expect(summarizeMarine(RECORDS, timeRange)).toMatchObject({ meanWaveHeightM });
});

test('returns null for a race that no record covers', () => {
  expect(summarizeMarine(RECORDS, { startT: 61 * MINUTE_MS, endT: 90 * MINUTE_MS })).toBeNull();
});
