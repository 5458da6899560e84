import { buildTrack, START_T } from '@test/support/buildTrack';
import { buildMarineRecord } from '@test/support/buildWeather';

import { calculateDistanceM } from '../geometry';
import { clipTrack } from './clipTrack';
import { calculateLegDrift } from './drift';
import { createDriftArrows } from './driftArrows';

const END_T = START_T + 360_000;
/** Six minutes, in which 1 kn covers 185 m. */
const EASTWARD_LEG = buildTrack([{ durationS: 361, headingDeg: 90, speedKn: 6 }]);

describe('calculateLegDrift', () => {
  test.each([
    { currentDirDeg: 90, gainM: 185 },
    { currentDirDeg: 270, gainM: -185 },
    { currentDirDeg: 180, gainM: 0 },
  ])(
    'gains $gainM m on an eastward leg in a current setting $currentDirDeg°',
    ({ currentDirDeg, gainM }) => {
      const drift = calculateLegDrift(EASTWARD_LEG, [
        buildMarineRecord(START_T, { currentDirDeg }),
      ]);

      expect(drift).toMatchObject({
        distanceM: expect.closeTo(185, 0),
        directionDeg: expect.closeTo(currentDirDeg, 0),
        gainM: expect.closeTo(gainM, 0),
      });
    },
  );

  test('cancels a current that reverses during the leg', () => {
    const records = [buildMarineRecord(START_T), buildMarineRecord(END_T, { currentDirDeg: 270 })];

    expect(calculateLegDrift(EASTWARD_LEG, records)?.distanceM).toBeCloseTo(0);
  });

  test('gives a water track of 5 kn for 6 kn over the ground in a fair current of 1 kn', () => {
    const { waterTrack } = calculateLegDrift(EASTWARD_LEG, [buildMarineRecord(START_T)])!;

    expect(calculateDistanceM(waterTrack[0], waterTrack[360])).toBeCloseTo(926, 0);
  });

  test('returns null when the records have only waves', () => {
    const record = buildMarineRecord(START_T, { currentSpeedKn: null, currentDirDeg: null });

    expect(calculateLegDrift(EASTWARD_LEG, [record])).toBeNull();
  });

  test('returns null when part of the leg is over 30 minutes from a record', () => {
    expect(calculateLegDrift(EASTWARD_LEG, [buildMarineRecord(START_T - 27 * 60_000)])).toBeNull();
  });
});

describe('createDriftArrows', () => {
  test('draws the longest standard duration that fits a quarter of the track', () => {
    const { durationMin, arrows } = createDriftArrows(EASTWARD_LEG, [buildMarineRecord(START_T)])!;

    expect(durationMin).toBe(5);
    expect(calculateDistanceM(arrows[0].from, arrows[0].to)).toBeCloseTo(154, 0);
  });

  test('adds no arrows where the boat retraces its track', () => {
    const track = buildTrack([90, 270, 90].map((headingDeg) => ({ durationS: 358, headingDeg })));

    expect(createDriftArrows(track, [buildMarineRecord(START_T)])?.arrows).toHaveLength(5);
  });

  test('returns null without a current', () => {
    expect(createDriftArrows(EASTWARD_LEG, [])).toBeNull();
  });
});

test('clipTrack interpolates a vertex at each end of a range inside one line', () => {
  const vertices = [EASTWARD_LEG[0], EASTWARD_LEG[360]];

  const [start, end] = clipTrack(vertices, { startT: START_T + 60_000, endT: START_T + 120_000 });

  expect(calculateDistanceM(start, EASTWARD_LEG[60])).toBeCloseTo(0, 1);
  expect(calculateDistanceM(end, EASTWARD_LEG[120])).toBeCloseTo(0, 1);
});
