import { buildTrack, START_T } from '@test/support/buildTrack';
import { buildMarineRecord } from '@test/support/buildWeather';

import { calculateDistanceM } from '../geometry';
import { createDriftArrows } from './driftArrows';

const EASTWARD_LEG = buildTrack([{ durationS: 361, headingDeg: 90, speedKn: 6 }]);

test('draws the longest standard duration that fits a quarter of the track', () => {
  expect(createDriftArrows(EASTWARD_LEG, [buildMarineRecord(START_T)])?.durationMin).toBe(5);
});

test('draws an arrow as long as the drift of 1 kn in five minutes', () => {
  const { arrows } = createDriftArrows(EASTWARD_LEG, [buildMarineRecord(START_T)])!;

  expect(calculateDistanceM(arrows[0].from, arrows[0].to)).toBeCloseTo(154, 0);
});

test('adds no arrows where the boat retraces its track', () => {
  const track = buildTrack([90, 270, 90].map((headingDeg) => ({ durationS: 358, headingDeg })));

  expect(createDriftArrows(track, [buildMarineRecord(START_T)])?.arrows).toHaveLength(5);
});

test('returns null without a current', () => {
  expect(createDriftArrows(EASTWARD_LEG, [])).toBeNull();
});
