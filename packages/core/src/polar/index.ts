export * from './countPolarTargets';
export * from './createPolarLearner';
export * from './createPolarLookup';
export * from './formatPolarCsv';
export * from './limits';
export * from './parse/parsePolar';
export type { ParsedPolar, PolarFileLine } from './parse/types';
export * from './types';
