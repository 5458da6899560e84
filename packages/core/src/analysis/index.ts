export * from './analyzeSession';
export * from './types';
