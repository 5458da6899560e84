import { buildProgressSession } from '@test/support/buildProgressSession';

import { calculateBandProgress } from './windBands';

/** Returns the lightest band after one session for each of `percentages`, at equal intervals. */
function calculateLightestBand(percentages: (number | null)[]) {
  const sessions = percentages.map((avgPctPolar, index) =>
    buildProgressSession({
      startedAt: index * 1000,
      bands: [{ bandIndex: 0, avgSogKn: 4, avgPctPolar }],
    }),
  );
  return calculateBandProgress(sessions)[0];
}

test('finds the best session', () => {
  expect(calculateLightestBand([80, 95, 90]).best?.value).toBe(95);
});

test('finds the best session before the latest', () => {
  expect(calculateLightestBand([85, 80, 95]).previousBest?.value).toBe(85);
});

test('fits a trend line through the sessions', () => {
  expect(calculateLightestBand([80, 91, 90]).trend).toEqual({ startValue: 82, endValue: 92 });
});

test('has no trend after two sessions', () => {
  expect(calculateLightestBand([80, 90]).trend).toBeNull();
});

test('uses speed when no session has a % polar', () => {
  expect(calculateLightestBand([null])).toMatchObject({ metric: 'sog', results: [{ value: 4 }] });
});

test('uses speed for every session when one is outside the polar', () => {
  expect(calculateLightestBand([null, 90]).results).toMatchObject([{ value: 4 }, { value: 4 }]);
});

test('follows each cause through the sessions that measured it', () => {
  const sessions = [{ tacks: 6 }, { tacks: 5, start: 9 }, { tacks: 4 }].map((lossRatesS, index) =>
    buildProgressSession({
      startedAt: index * 1000,
      bands: [{ bandIndex: 0, avgSogKn: 4, avgPctPolar: null, lossRatesS }],
    }),
  );

  expect(calculateBandProgress(sessions)[0].causes).toMatchObject([
    { cause: 'start', results: [{ value: 9 }], trend: null },
    { cause: 'tacks', trend: { startValue: 6, endValue: 4 } },
  ]);
});

test('accepts totals that were stored without loss rates', () => {
  expect(calculateLightestBand([80]).causes).toEqual([]);
});
