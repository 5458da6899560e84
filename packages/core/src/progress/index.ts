export * from './aggregateSession';
export * from './applyPolar';
export { createHeatmap } from './heatmap';
export type { EncodedPolarInputs } from './polarInputs';
export * from './types';
export * from './venues';
export { calculateBandProgress } from './windBands';
