import { formatDuration, formatNumber } from './format';

test.each([
  [4.243, '4.2'],
  [-0.04, '0.0'],
  [null, '—'],
])('formats the number %p to one decimal as %p', (value, expectedText) => {
  expect(formatNumber(value, 1)).toBe(expectedText);
});

test.each([
  [59.9, '0:59'],
  [172, '2:52'],
  [108_065, '30:01:05'],
])('formats %p seconds as %p', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});
