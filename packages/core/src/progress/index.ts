export * from './aggregateSession';
export { createHeatmap } from './heatmap';
export type { EncodedPolarInputs } from './polarInputs';
export * from './types';
export * from './venues';
export { calculateBandProgress } from './windBands';
