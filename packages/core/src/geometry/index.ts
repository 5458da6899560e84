export * from './angles';
export * from './positions';
export * from './types';
export * from './units';
