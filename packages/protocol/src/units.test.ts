import { convertToStoredUnit, formatQuantity, STORED_UNITS } from './units';

const MAGNETIC_UNITS = { ...STORED_UNITS, bearing: 'degreesMagnetic', declinationDeg: 15 };

test.each([
  ['speed', 'knots', '10.0\u00A0kn'],
  ['speed', 'kilometresPerHour', '18.5\u00A0km/h'],
  ['speed', 'milesPerHour', '11.5\u00A0mph'],
  ['speed', 'metresPerSecond', '5.1\u00A0m/s'],
  ['distance', 'nauticalMiles', '10.0\u00A0nm'],
  ['distance', 'kilometres', '18.5\u00A0km'],
  ['distance', 'miles', '11.5\u00A0mi'],
  ['bearing', 'degreesTrue', '010°'],
])('formats a stored %s of 10 in %s as %s', (unit, displayUnit, expectedText) => {
  expect(formatQuantity(10, unit, { ...STORED_UNITS, [unit]: displayUnit })).toBe(expectedText);
});

test('subtracts an easterly declination from a true bearing', () => {
  expect(formatQuantity(10, 'bearing', MAGNETIC_UNITS)).toBe('355°M');
});

test('adds an easterly declination to a typed magnetic bearing', () => {
  expect(convertToStoredUnit(355, 'bearing', MAGNETIC_UNITS)).toBe(10);
});

test('applies no declination to an angle', () => {
  expect(formatQuantity(42, 'degrees', MAGNETIC_UNITS)).toBe('42°');
});

test('formats a bearing that rounds to 360 as 000', () => {
  expect(formatQuantity(359.6, 'bearing', STORED_UNITS)).toBe('000°');
});
