export * from './countdown';
export * from './cues';
export * from './line';
export * from './startReport';
export * from './types';
