import { createPolarLookup } from '@luffline/core';
import { SIMULATOR_POLAR } from '@luffline/dev/simulator';

import { calculateWindValues } from './windValues';

const WIND = { twdDeg: 0, twsKn: 12, source: 'manual' };
const POLAR = createPolarLookup(SIMULATOR_POLAR);

test('6 kn at 45° is a VMG of 4.24 kn', () => {
  expect(calculateWindValues({ sogKn: 6, headingDeg: 45 }, WIND, null).vmgKn).toBeCloseTo(4.24);
});

test.each([
  ['upwind', { sogKn: 2.9, headingDeg: 320 }, 5.8, 40],
  ['downwind', { sogKn: 3.2, headingDeg: 150 }, 6.4, 150],
])('half the %s target speed is 50 per cent of the targets', (_name, boat, speedKn, twaDeg) => {
  expect(calculateWindValues(boat, WIND, POLAR)).toMatchObject({
    targetSpeedKn: expect.closeTo(speedKn),
    targetTwaDeg: twaDeg,
    pctPolar: expect.closeTo(50),
    pctTargetVmg: expect.closeTo(50),
  });
});

test('a reach has no VMG target', () => {
  expect(calculateWindValues({ sogKn: 6, headingDeg: 90 }, WIND, POLAR).pctTargetVmg).toBeNull();
});

test.each([
  ['wind', { twdDeg: null, twsKn: null }, POLAR],
  ['a wind speed', { ...WIND, twsKn: null }, POLAR],
  ['a polar', WIND, null],
])('there is no polar percentage without %s', (_name, wind, polar) => {
  expect(calculateWindValues({ sogKn: 6, headingDeg: 45 }, wind, polar).pctPolar).toBeNull();
});

test.each([
  ['a plausible water speed', 5.8, 100],
  ['SOG when the log is fouled', 1, 90],
])('the polar percentage uses %s', (_name, stwKn, expectedPct) => {
  const boat = { sogKn: 5.22, headingDeg: 40, stwKn };

  expect(calculateWindValues(boat, WIND, POLAR).pctPolar).toBeCloseTo(expectedPct);
});
