export * from './boatState';
export * from './replay';
