import { analyzeTrack } from '@test/support/buildRace';
import { buildTackTrack, START_T } from '@test/support/buildTrack';

import { createSpeedTrace } from './speedTrace';

function createTackTrace(trackPoints) {
  const { samples } = analyzeTrack(trackPoints, []);
  return createSpeedTrace(samples, START_T + 65_000);
}

test('runs from 10 s before the turn to 30 s after it', () => {
  const trace = createTackTrace(buildTackTrack());

  expect([trace[0].offsetS, trace.at(-1).offsetS]).toEqual([-10, 30]);
});

test('shows the minimum speed in the turn', () => {
  expect(createTackTrace(buildTackTrack({ minSpeedKn: 4 }))).toContainEqual({
    offsetS: 0,
    sogKn: 4,
  });
});

test('ends at a pause', () => {
  const trackPoints = buildTackTrack().map((point, index) => ({
    ...point,
    segmentIndex: index <= 80 ? 0 : 1,
  }));

  expect(createTackTrace(trackPoints).at(-1).offsetS).toBe(15);
});
