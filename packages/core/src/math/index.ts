export * from './arrays';
export * from './bytes';
export * from './durations';
export * from './means';
export * from './numbers';
