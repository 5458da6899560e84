export * from './replay';
export * from './timeline';
