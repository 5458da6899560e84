import { parseNumberText } from './numberText';

test.each([
  ['8.5', 8.5],
  [' 8,5 ', 8.5],
  ['0', 0],
  ['', null],
  ['1e3', NaN],
  ['8 kn', NaN],
])('parses %j as %p', (text, expectedValue) => {
  expect(parseNumberText(text)).toBe(expectedValue);
});
