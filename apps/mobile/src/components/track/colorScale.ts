import { scaleLinear, scaleQuantize } from 'd3-scale';

import type { ColorMetric, DrawnTrack, TrackLayers } from './types';

export interface ColorScale {
  metric: ColorMetric;
  /** Values outside it take the colour of the nearer end. */
  domain: [number, number];
  getColor(value: number): string;
}

export const VERTEX_FIELDS = { pctPolar: 'pctPolar', sog: 'sogKn' } as const;

/** Fixed, so that a colour means the same in every session. */
const PCT_POLAR_DOMAIN: [number, number] = [60, 110];
/** The fraction of speeds at each end that the speed domain ignores. */
const OUTLIER_FRACTION = 0.05;
/** Each colour becomes one native path. */
const COLOR_COUNT = 16;

function listVertexValues(tracks: DrawnTrack[], metric: ColorMetric): number[] {
  return tracks
    .filter(({ color }) => color === undefined)
    .flatMap(({ vertices }) => vertices)
    .filter(({ isSailing }) => isSailing)
    .map((vertex) => vertex[VERTEX_FIELDS[metric]])
    .filter((value) => value !== null);
}

function calculateSpeedDomain(speedsKn: number[]): [number, number] {
  const sortedSpeedsKn = Float64Array.from(speedsKn).sort();
  const outlierCount = Math.floor(speedsKn.length * OUTLIER_FRACTION);
  const minKn = Math.floor(sortedSpeedsKn[outlierCount]);
  const maxKn = Math.ceil(sortedSpeedsKn[speedsKn.length - 1 - outlierCount]);
  return [minKn, Math.max(maxKn, minKn + 1)];
}

function sampleRamp(ramp: readonly string[]): string[] {
  const stops = ramp.map((_, index) => (index * (COLOR_COUNT - 1)) / (ramp.length - 1));
  const interpolateColor = scaleLinear(stops, ramp);
  return Array.from({ length: COLOR_COUNT }, (_, index) => interpolateColor(index));
}

/**
 * Returns null when nothing is coloured by value. Without `requestedMetric`, it uses % polar if
 * a track has any, and otherwise speed.
 */
export function createColorScale(
  { tracks = [], cells = [] }: Pick<TrackLayers, 'tracks' | 'cells'>,
  ramp: readonly string[],
  requestedMetric?: ColorMetric,
): ColorScale | null {
  const metric =
    requestedMetric ?? (listVertexValues(tracks, 'pctPolar').length > 0 ? 'pctPolar' : 'sog');
  const values = listVertexValues(tracks, metric).concat(cells.map(({ value }) => value));
  if (values.length === 0) return null;
  const domain = metric === 'pctPolar' ? PCT_POLAR_DOMAIN : calculateSpeedDomain(values);
  return { metric, domain, getColor: scaleQuantize(domain, sampleRamp(ramp)) };
}
