export * from './arrays';
export * from './durations';
export * from './means';
export * from './numbers';
