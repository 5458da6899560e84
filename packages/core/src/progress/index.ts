export * from './aggregateSession';
export { createHeatmap } from './heatmap';
export * from './types';
export * from './venues';
export { calculateBandProgress } from './windBands';
