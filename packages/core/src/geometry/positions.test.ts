import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceAlongM,
  calculateDistanceM,
  createLocalProjection,
} from './positions';

const WEST_OF_ANTIMERIDIAN = { lat: 0, lon: 179.999 };
const EAST_OF_ANTIMERIDIAN = { lat: 0, lon: -179.999 };

test('measures a minute of latitude as a nautical mile', () => {
  expect(calculateDistanceM({ lat: 45, lon: 0 }, { lat: 45 + 1 / 60, lon: 0 })).toBeCloseTo(
    1852,
    0,
  );
});

test('measures distance across the antimeridian', () => {
  expect(calculateDistanceM(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN)).toBeCloseTo(222.6, 1);
});

test('measures bearing across the antimeridian', () => {
  expect(calculateBearingDeg(EAST_OF_ANTIMERIDIAN, WEST_OF_ANTIMERIDIAN)).toBe(270);
});

test('wraps the longitude of a destination across the antimeridian', () => {
  expect(calculateDestination(WEST_OF_ANTIMERIDIAN, 222.64, 90).lon).toBeCloseTo(-179.999, 6);
});

test('gives a negative distance along a bearing that points away', () => {
  expect(calculateDistanceAlongM(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN, 330)).toBeCloseTo(
    -111.3,
    1,
  );
});

test('projects continuously across the antimeridian', () => {
  const point = createLocalProjection(WEST_OF_ANTIMERIDIAN).project(EAST_OF_ANTIMERIDIAN);

  expect(point).toEqual({ x: expect.closeTo(222.6, 1), y: 0 });
});
