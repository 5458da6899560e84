export * from './markEditing';
export { ROUNDING_WINDOW_S } from './measureRounding';
export * from './raceEditing';
export * from './resolveMarks';
export { selectRacingSamples } from './resolveRaces';
export * from './types';
