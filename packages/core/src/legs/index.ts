export { calculateStatistics } from './statistics';
export * from './types';
