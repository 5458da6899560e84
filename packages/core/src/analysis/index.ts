export * from './analyzeSession';
export * from './countSessionSpeeds';
export * from './selectRace';
export * from './types';
