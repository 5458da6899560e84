export * from './markEditing';
export * from './raceEditing';
export * from './resolveMarks';
export { selectRacingSamples } from './resolveRaces';
export * from './types';
