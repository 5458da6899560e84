export * from './queries';
export * from './responses';
