export { subtractRange } from './excludedPeriods';
export * from './resolveMarks';
export * from './types';
