import { buildTrack, removeVelocities, START_T } from '@test/support/buildTrack';

import { calculateDestination, METRES_PER_SECOND_PER_KN } from '../geometry';
import { createSampleSegments } from './samples';

const TRACK = buildTrack([{ durationS: 100, headingDeg: 0 }]);

function deriveSpeedsKn(trackPoints) {
  return createSampleSegments(removeVelocities(trackPoints), 'course')
    .flat()
    .map(({ sogKn }) => sogKn);
}

test('keeps the speed through a tack of three seconds', () => {
  const trackPoints = buildTrack([
    { durationS: 30, headingDeg: 315 },
    ...[330, 0, 30].map((headingDeg) => ({ durationS: 1, headingDeg })),
    { durationS: 30, headingDeg: 45 },
  ]);

  expect(Math.min(...deriveSpeedsKn(trackPoints))).toBeCloseTo(5.9, 1);
});

test('derives no speed from an offset of 25 m that lasts for 8 s', () => {
  const trackPoints = TRACK.map((point, index) =>
    index >= 50 && index < 58 ? { ...point, ...calculateDestination(point, 25, 0) } : point,
  );

  expect(Math.max(...deriveSpeedsKn(trackPoints))).toBeCloseTo(6, 1);
});

test('stays within 5% when fixes 2.6 s apart have their times truncated to whole seconds', () => {
  const trackPoints = TRACK.map((point, index) => ({
    ...point,
    ...calculateDestination(TRACK[0], index * 2.6 * 6 * METRES_PER_SECOND_PER_KN, 0),
    t: START_T + Math.floor((index * 26) / 10) * 1000,
  }));

  expect(Math.max(...deriveSpeedsKn(trackPoints).slice(3, -3))).toBeLessThan(6.3);
});
