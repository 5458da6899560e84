export { MAX_FIX_INTERVAL_MS } from './cleanTrack';
export { calculateMean } from './means';
export * from './simplifyTrack';
export * from './timeSeries';
export * from './types';
