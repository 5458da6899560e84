import { buildVertices } from '@test/support/buildTrack';

import { createSpeedPoints } from './createSpeedPoints';

test('leaves a gap between segments', () => {
  const vertices = buildVertices([{ sogKn: 4 }, { sogKn: 5 }, { sogKn: 6, segmentIndex: 1 }]);

  expect(createSpeedPoints(vertices).map(({ y }) => y)).toEqual([4, 5, null, 6]);
});

test('averages a long track into at most 150 points', () => {
  const vertices = buildVertices(
    Array.from({ length: 1500 }, (_, index) => ({ sogKn: index % 2 })),
  );

  expect(createSpeedPoints(vertices).map(({ y }) => y)).toEqual(Array(150).fill(0.5));
});
