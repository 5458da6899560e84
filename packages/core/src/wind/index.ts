export * from './findLastTackWind';
export { measureShiftGain } from './shiftGain';
export * from './types';
export * from './windAngles';
export * from './windResolver';
