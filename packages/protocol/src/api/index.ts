export * from './auth';
export * from './billing';
export * from './errors';
export * from './primitives';
export * from './sync';
export * from './syncChunk';
export * from './syncEntities';
export * from './syncPayloads';
