export * from './countdown';
export * from './cues';
export * from './line';
export * from './resolveRaces';
export * from './startReport';
export * from './types';
