export * from './angles';
export * from './types';
export * from './units';
