import { analyzeTrack } from '@test/support/buildRace';
import { buildTrack } from '@test/support/buildTrack';

import { calculateDistanceM } from '../geometry';
import { runToCompletion } from '../steps/runToCompletion';
import { aggregateCells, createHeatmap } from './heatmap';
import type { CellAggregate } from './types';

test('weights the sessions in a cell by their time there', () => {
  const heatmap = createHeatmap([[[0, 0, 30, 5, 80]], [[0, 0, 10, 6, 100]]]);

  expect(heatmap).toMatchObject({ metric: 'pctPolar', cells: [{ value: 85 }] });
});

test('shows speed when no cell has a % polar', () => {
  expect(createHeatmap([[[0, 0, 30, 5, null]]])).toMatchObject({
    metric: 'sog',
    cells: [{ value: 5 }],
  });
});

test('has at most 3,000 cells', () => {
  const cells = Array.from({ length: 4000 }, (_, index): CellAggregate => [0, index, 10, 5, 90]);

  expect(createHeatmap([cells]).cells).toHaveLength(3000);
});

test.each([
  { lat: 50.6, lon: -2.4 },
  { lat: -36.8, lon: 174.8 },
  { lat: 69.7, lon: 19 },
])('puts a cell over the water that was sailed at $lat, $lon', (origin) => {
  const { samples } = analyzeTrack(buildTrack([{ durationS: 2, headingDeg: 90 }], { origin }));

  const [cell] = createHeatmap([runToCompletion(aggregateCells(samples)).cells]).cells;

  // Half the diagonal of a 50 m square.
  expect(calculateDistanceM(samples[1], cell)).toBeLessThan(36);
});
