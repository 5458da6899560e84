import { buildVertices } from '@test/support/buildTrack';

import { createMercatorProjection } from './mercator';
import { createCellPaths, createTrackPaths } from './trackPaths';

const PROJECTION = createMercatorProjection({ lat: 0, lon: 0 });

test('draws no line across a gap', () => {
  const vertices = buildVertices([{}, {}, { segmentIndex: 1 }, { segmentIndex: 1 }]);

  const paths = createTrackPaths(vertices, PROJECTION, () => 'blue');

  expect(paths.get('blue')).toBe('M0.0 0.0L10.0 0.0M20.0 0.0L30.0 0.0');
});

test('gives each line the colour of the vertex that it ends at', () => {
  const vertices = buildVertices([{}, { sogKn: 2 }, {}, {}]);

  const paths = createTrackPaths(vertices, PROJECTION, ({ sogKn }) => `color${sogKn}`);

  expect(Object.fromEntries(paths)).toEqual({
    color2: 'M0.0 0.0L10.0 0.0',
    color6: 'M10.0 0.0L20.0 0.0L30.0 0.0',
  });
});

test('centres a cell on its position', () => {
  const paths = createCellPaths([{ lat: 0, lon: 0, sizeM: 50, value: 1 }], PROJECTION, () => 'red');

  expect(paths.get('red')).toBe('M-25.0 -25.0h50.0v50.0h-50.0z');
});
