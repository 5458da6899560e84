export { findLastTackWind } from './findLastTackWind';
export * from './types';
export * from './windAngles';
export * from './windResolver';
