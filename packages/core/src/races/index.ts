export * from './resolveMarks';
export * from './types';
