export * from './bow';
export * from './countdown';
export * from './cues';
export * from './line';
export * from './sequences';
export * from './startReport';
export * from './types';
