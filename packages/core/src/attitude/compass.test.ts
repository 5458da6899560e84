import { calculateDeclinationDeg, createCompassMonitor } from './compass';

function isRejectedAfter(periods) {
  const monitor = createCompassMonitor();
  periods
    .flatMap((period) => Array(period.readingCount).fill(period))
    .forEach(({ headingDeg, sogKn = 6 }, index) =>
      monitor.addReading({ t: index * 1000, headingDeg, sogKn, cogDeg: 0 }),
    );
  return monitor.isCompassRejected();
}

test('declination is about 13° east in San Francisco Bay', () => {
  const declinationDeg = calculateDeclinationDeg({ t: Date.UTC(2026, 0), lat: 37.8, lon: -122.4 });

  expect(declinationDeg).toBeCloseTo(13, 0);
});

test('rejects a compass that is over 20° off for a minute', () => {
  expect(isRejectedAfter([{ readingCount: 61, headingDeg: 21 }])).toBe(true);
});

test.each([
  ['for under a minute', [{ readingCount: 60, headingDeg: 90 }]],
  ['by 20° across north', [{ readingCount: 120, headingDeg: 340 }]],
  ['while drifting', [{ readingCount: 120, headingDeg: 90, sogKn: 1 }]],
  [
    'in two separate periods',
    [
      { readingCount: 50, headingDeg: 90 },
      { readingCount: 1, headingDeg: 0 },
      { readingCount: 50, headingDeg: 90 },
    ],
  ],
])('keeps a compass that is off %s', (_description, periods) => {
  expect(isRejectedAfter(periods)).toBe(false);
});
