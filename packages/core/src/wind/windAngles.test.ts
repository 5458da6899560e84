import {
  calculateTwaDeg,
  calculateVmgKn,
  classifyPointOfSail,
  classifyTackSide,
} from './windAngles';

test('wraps TWA across north', () => {
  expect(calculateTwaDeg(325, 10)).toBe(-45);
});

test.each([
  [45, 4.24],
  [-135, -4.24],
])('gives 6 kn at TWA %d° a VMG of %d kn', (twaDeg, expectedKn) => {
  expect(calculateVmgKn(6, twaDeg)).toBeCloseTo(expectedKn);
});

test.each([
  [69, 'upwind'],
  [-70, 'reach'],
  [110, 'reach'],
  [-111, 'downwind'],
])('classifies TWA %d° as %s', (twaDeg, expected) => {
  expect(classifyPointOfSail(twaDeg)).toBe(expected);
});

test.each([
  [45, 'port'],
  [-45, 'starboard'],
])('classifies TWA %d° as %s tack', (twaDeg, expected) => {
  expect(classifyTackSide(twaDeg)).toBe(expected);
});
