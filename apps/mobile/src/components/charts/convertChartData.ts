import type { UnitFormatter } from '@/i18n/unitFormatter';

import type { ChartData } from './types';

/** Converts the y values of `data` from their stored unit, so that the ticks are round numbers. */
export function convertChartData(chartData: ChartData, units: UnitFormatter): ChartData {
  const { series, yAxis, referenceLines, markers } = chartData;
  const { unit, domain } = yAxis;
  if (!unit || units.convertValue(1, unit) === 1) return chartData;

  // A series of bearings may continue past north, so the declination is subtracted unwrapped.
  const convertValue = (value: number): number =>
    unit === 'bearing'
      ? value - units.displayUnits.declinationDeg
      : units.convertValue(value, unit);
  const convertPoint = <Point extends { y?: number | null }>(point: Point): Point =>
    typeof point.y === 'number' ? { ...point, y: convertValue(point.y) } : point;

  return {
    ...chartData,
    series: series.map((entry) => ({ ...entry, points: entry.points.map(convertPoint) })),
    yAxis: { ...yAxis, domain: domain && [convertValue(domain[0]), convertValue(domain[1])] },
    referenceLines: referenceLines?.map((line) =>
      line.axis === 'y' ? { ...line, value: convertValue(line.value) } : line,
    ),
    markers: markers?.map(convertPoint),
  };
}
