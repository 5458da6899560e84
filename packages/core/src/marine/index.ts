export * from './clipTrack';
export * from './drift';
export * from './summarizeMarine';
export * from './types';
