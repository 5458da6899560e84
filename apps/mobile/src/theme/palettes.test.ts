import { THEMES } from './palettes';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map((hexColor) => calculateLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.values(THEMES))('$name theme', ({ colors }) => {
  test.each([
    ['text', 'selectedSurface'],
    ['secondaryText', 'surface'],
    ['secondaryText', 'background'],
    ['primary', 'surface'],
    ['error', 'surface'],
    ['onPrimary', 'primary'],
    ['onError', 'error'],
  ])('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(Object.values(THEMES))(
  'boat names have a contrast of at least 4.5 in the $name theme',
  ({ colors, boatColors }) => {
    const contrasts = boatColors.map((color) => calculateContrast(colors.onPrimary, color));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);
