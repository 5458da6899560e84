export * from './createPolarLearner';
export * from './createPolarLookup';
export * from './parse/parsePolar';
export type { ParsedPolar, PolarFileLine } from './parse/types';
export * from './polarGrid';
export * from './types';
