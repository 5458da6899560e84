export * from './clipTrack';
export * from './drift';
export * from './driftArrows';
export * from './summarizeMarine';
export * from './types';
