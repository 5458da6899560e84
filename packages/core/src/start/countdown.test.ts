import {
  calculateNextSecondDelayMs,
  calculateRemainingS,
  calculateSyncedGunT,
  canAdjustCountdown,
} from './countdown';

test.each([
  [180_000, 180],
  [179_001, 180],
  [1, 1],
  [0, 0],
  [-999, 0],
  [-1000, -1],
])('displays %i ms before the gun as %i s', (remainingMs, expectedS) => {
  expect(calculateRemainingS(remainingMs)).toBe(expectedS);
});

test.each([
  [180_000, 1000],
  [179_250, 250],
  [-300, 700],
])('at %i ms before the gun the display changes in %i ms', (remainingMs, expectedMs) => {
  expect(calculateNextSecondDelayMs(remainingMs)).toBe(expectedMs);
});

test.each([
  ['2:52', '3:00', 172_000, 180_000],
  ['2:30', '3:00', 149_400, 180_000],
  ['2:29', '2:00', 149_000, 120_000],
  ['0:20', 'the gun', 20_000, 0],
  ['+0:05', 'the gun', -5000, 0],
  ['+0:45', 'itself', -45_000, -45_000],
])('Sync rounds %s to %s', (_displayed, _expected, remainingMs, expectedMs) => {
  const t = 1_000_000;

  expect(calculateSyncedGunT(t + remainingMs, t)).toBe(t + expectedMs);
});

test.each([
  [61, -1, true],
  [60, -1, false],
  [1, 1, true],
  [0, 1, false],
])('at %i s, whether a change of %i min is allowed is %s', (remainingS, deltaMin, expected) => {
  expect(canAdjustCountdown(remainingS, deltaMin)).toBe(expected);
});
