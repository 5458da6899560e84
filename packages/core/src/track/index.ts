export * from './channels';
export { MAX_FIX_INTERVAL_MS } from './gaps';
export * from './sample';
export * from './simplifyTrack';
export * from './timeRanges';
export * from './timeSeries';
export * from './types';
export { isWaterSpeedPlausible } from './waterSpeed';
