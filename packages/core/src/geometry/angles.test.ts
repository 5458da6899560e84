import {
  calculateCircularMeanDeg,
  interpolateDeg,
  normalizeDeg,
  normalizeSignedDeg,
} from './angles';

test.each([
  [360, 0],
  [-10, 350],
  [725, 5],
  [-1e-15, 0],
])('normalizes %d° to %d°', (angleDeg, expectedDeg) => {
  expect(normalizeDeg(angleDeg)).toBe(expectedDeg);
});

test.each([
  [180, 180],
  [-180, 180],
  [190, -170],
])('normalizes %d° to the signed angle %d°', (angleDeg, expectedDeg) => {
  expect(normalizeSignedDeg(angleDeg)).toBe(expectedDeg);
});

test('interpolates along the shorter arc', () => {
  expect(interpolateDeg(350, 30, 0.5)).toBe(10);
});

test('averages angles either side of north as vectors', () => {
  expect(calculateCircularMeanDeg([350, 20])).toBeCloseTo(5);
});

test('has no circular mean of no angles', () => {
  expect(calculateCircularMeanDeg([])).toBeNull();
});
