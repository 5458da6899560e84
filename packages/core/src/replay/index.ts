export * from './boatState';
export * from './replay';
export * from './timeline';
