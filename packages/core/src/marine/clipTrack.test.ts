import { buildTrack, START_T } from '@test/support/buildTrack';

import { calculateDistanceM } from '../geometry';
import { clipTrack } from './clipTrack';

const EASTWARD_LEG = buildTrack([{ durationS: 361, headingDeg: 90, speedKn: 6 }]);

test('interpolates a vertex at each end of a range inside one line', () => {
  const vertices = [EASTWARD_LEG[0], EASTWARD_LEG[360]];

  const [start, end] = clipTrack(vertices, { startT: START_T + 60_000, endT: START_T + 120_000 });

  expect(calculateDistanceM(start, EASTWARD_LEG[60])).toBeCloseTo(0, 1);
  expect(calculateDistanceM(end, EASTWARD_LEG[120])).toBeCloseTo(0, 1);
});
