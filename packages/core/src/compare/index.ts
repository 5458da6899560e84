export * from './leadSeries';
export * from './pairs';
export * from './speedByTwa';
export type { Pair } from './types';
