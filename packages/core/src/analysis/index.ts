export * from './analyzeSession';
export * from './selectRace';
export * from './types';
