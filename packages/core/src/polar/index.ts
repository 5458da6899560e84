export * from './createPolarLookup';
export * from './types';
