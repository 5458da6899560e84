import { runSimulation } from '../../simulator';
import { measurePolarErrorsPct } from './measurePolarErrors';

describe('a polar learned from five sessions and their true wind', () => {
  const errorsPct = measurePolarErrorsPct(
    [8, 10, 12, 14, 16].map((twsKn) => {
      const { trackPoints, trueWind } = runSimulation({ twsKn, seed: twsKn, durationS: 3600 });
      return { trackPoints, windRecords: trueWind };
    }),
  );

  test('fills more than 15 bins', () => {
    expect(errorsPct.length).toBeGreaterThan(15);
  });

  test('is within 5% of SIMULATOR_POLAR in every filled bin', () => {
    expect(Math.max(...errorsPct)).toBeLessThan(5);
  });
});
