export { MAX_BOAT_SPEED_KN, MAX_FIX_INTERVAL_MS } from './cleanTrack';
export { calculateMean, WeightedMean } from './means';
export * from './simplifyTrack';
export * from './timeSeries';
export * from './types';
