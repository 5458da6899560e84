export { findLastTackWind } from './estimateTwd';
export * from './types';
export * from './windAngles';
export * from './windResolver';
