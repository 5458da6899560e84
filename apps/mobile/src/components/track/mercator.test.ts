import { createMercatorProjection } from './mercator';

const ORIGIN = { lat: 60, lon: 10 };

test('unproject reverses project', () => {
  const { project, unproject } = createMercatorProjection(ORIGIN, 215);

  expect(unproject(project({ lat: 61.5, lon: 8 }))).toEqual({
    lat: expect.closeTo(61.5, 9),
    lon: expect.closeTo(8, 9),
  });
});

test('is continuous across the antimeridian', () => {
  const { project } = createMercatorProjection({ lat: 0, lon: 179.999 });

  expect(project({ lat: 0, lon: -179.999 }).x).toBeCloseTo(222.6, 1);
});

test('projects the top left corner of the world 128 points from its centre at zoom level 0', () => {
  const { project, getZoomLevel } = createMercatorProjection({ lat: 0, lon: 0 });
  const scale = 2 ** -getZoomLevel(1);

  const { x, y } = project({ lat: 85.051129, lon: -179.999999 });

  expect([x * scale, y * scale]).toEqual([expect.closeTo(-128), expect.closeTo(-128)]);
});

test('gives zoom level 15 at that level’s ground resolution for 60° north', () => {
  expect(createMercatorProjection(ORIGIN).getZoomLevel(1 / 2.388657)).toBeCloseTo(15, 5);
});

test('projects a pole to a finite point', () => {
  const { y } = createMercatorProjection(ORIGIN).project({ lat: 90, lon: 10 });

  expect(Math.abs(y)).toBeLessThan(1e8);
});

test('puts east at the top when the up bearing is 90°', () => {
  const { project } = createMercatorProjection({ lat: 0, lon: 0 }, 90);

  expect(project({ lat: 0, lon: 0.001 })).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(-111.32),
  });
});
