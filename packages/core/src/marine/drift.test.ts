import { buildTrack, START_T } from '@test/support/buildTrack';
import { buildMarineRecord } from '@test/support/buildWeather';

import { calculateDistanceM } from '../geometry';
import { calculateLegDrift } from './drift';

const END_T = START_T + 360_000;
/** Six minutes, in which 1 kn covers 185 m. */
const EASTWARD_LEG = buildTrack([{ durationS: 361, headingDeg: 90, speedKn: 6 }]);

test.each([
  { currentDirDeg: 90, gainM: 185 },
  { currentDirDeg: 270, gainM: -185 },
  { currentDirDeg: 180, gainM: 0 },
])(
  'gains $gainM m on an eastward leg in a current setting $currentDirDeg°',
  ({ currentDirDeg, gainM }) => {
    const drift = calculateLegDrift(EASTWARD_LEG, [buildMarineRecord(START_T, { currentDirDeg })]);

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
