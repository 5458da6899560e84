import { calculateDestination } from '@luffline/core';

import { ORIGIN } from '@test/support/buildTrack';

import { NO_ADJUSTMENT, zoomAdjustment } from './adjustment';
import { createMercatorProjection } from './mercator';
import { calculateScaleBarLength } from './scaleBarLength';
import {
  adjustViewport,
  calculateZoomLimits,
  fitViewport,
  panViewport,
  projectToScreen,
} from './viewport';

const FRAME = { projection: createMercatorProjection(ORIGIN), width: 348, height: 270 };
const EAST_END = calculateDestination(ORIGIN, 1000, 90);
const NORTH_END = calculateDestination(ORIGIN, 1000, 0);
const VIEWPORT = { ...FRAME, center: { x: 0, y: 0 }, scale: 1 };

test('fits a wide track between the side paddings', () => {
  const viewport = fitViewport([ORIGIN, EAST_END], FRAME);

  expect(projectToScreen(viewport, ORIGIN).x).toBeCloseTo(24);
  expect(projectToScreen(viewport, EAST_END).x).toBeCloseTo(324);
});

test('fits a tall track below the wind arrow, with north at the top', () => {
  const viewport = fitViewport([ORIGIN, NORTH_END], FRAME);

  expect(projectToScreen(viewport, NORTH_END).y).toBeCloseTo(46);
  expect(projectToScreen(viewport, ORIGIN).y).toBeCloseTo(246);
});

test('fits a single position at a finite scale', () => {
  expect(fitViewport([ORIGIN], FRAME).scale).toBe(2);
});

test('a pan moves the content by its screen distance', () => {
  const viewport = panViewport({ ...VIEWPORT, scale: 0.25 }, { x: 10, y: -20 });

  expect(projectToScreen(viewport, ORIGIN)).toEqual({ x: 184, y: 115 });
});

test('a zoom keeps the content under the focal point', () => {
  const position = FRAME.projection.unproject({ x: 100, y: 50 });

  const viewport = adjustViewport(
    VIEWPORT,
    zoomAdjustment(NO_ADJUSTMENT, 3, { x: 100, y: 50 }, calculateZoomLimits(VIEWPORT)),
  );

  expect(projectToScreen(viewport, position)).toEqual({
    x: expect.closeTo(274),
    y: expect.closeTo(185),
  });
});

test.each([
  [1, 50, 'metres', 50],
  [0.3, 200, 'metres', 60],
  [0.06, 1000, 'metres', 60],
  [0.02, 2, 'distance', 74.08],
])('at scale %d the scale bar shows %d %s', (scale, distance, unit, width) => {
  expect(
    calculateScaleBarLength({ ...VIEWPORT, scale }, { convertValue: (value) => value }),
  ).toEqual({
    distance,
    unit,
    width: expect.closeTo(width),
  });
});
