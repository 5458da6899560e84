import { createChartLayout } from './chartLayout';
import { createLinePathData } from './chartShapes';
import type { ChartData } from './types';

const DIMENSIONS = { width: 340, height: 180, fontSize: 11, characterWidth: 7 };

function layOutChart(coordinates: [number, number | null][], overrides: Partial<ChartData> = {}) {
  const points = coordinates.map(([x, y]) => ({ x, y }));
  const chartData = {
    series: [{ label: 'SOG', points }],
    xAxis: { label: 'x' },
    yAxis: { label: 'y' },
  };
  return { points, layout: createChartLayout({ ...chartData, ...overrides }, DIMENSIONS) };
}

function listTimeLabels(...dates: Date[]) {
  const { layout } = layOutChart(
    dates.map((date) => [date.getTime(), 5]),
    { xAxis: 'time' },
  );
  return layout.xTicks.map(({ label }) => label);
}

test('breaks the line at a null value', () => {
  const { points, layout } = layOutChart([4, 5, null, 5, 6].map((y, x) => [x, y]));

  expect(createLinePathData(points, layout).replace(/[^A-Z]/g, '')).toBe('MLML');
});

test('extends the y axis to include a reference line', () => {
  const { layout } = layOutChart([[0, 4]], { referenceLines: [{ axis: 'y', value: 8 }] });

  expect(layout.yScale.domain()).toEqual([4, 8]);
});

test('centres a constant series on the y axis', () => {
  const { layout } = layOutChart([6, 6.000000000000001].map((y, x) => [x, y]));

  expect(layout.yScale(6)).toBeCloseTo(84.5);
});

test('lays out a chart without points', () => {
  expect(layOutChart([]).layout.yScale.domain()).toEqual([0, 2]);
});

test('labels a session with clock times', () => {
  const labels = listTimeLabels(new Date(2026, 5, 13, 10, 50), new Date(2026, 5, 13, 12, 50));

  expect(labels).toEqual(['11:00', '11:30', '12:00', '12:30']);
});

test('labels a season with dates', () => {
  const labels = listTimeLabels(new Date(2026, 3, 20), new Date(2026, 7, 20));

  expect(labels).toEqual(['May 2026', 'Jun 2026', 'Jul 2026', 'Aug 2026']);
});

test('labels each day of a weekend once', () => {
  const labels = listTimeLabels(new Date(2026, 5, 12, 18), new Date(2026, 5, 14, 18));

  expect(labels).toEqual(['13 Jun 2026', '14 Jun 2026']);
});
