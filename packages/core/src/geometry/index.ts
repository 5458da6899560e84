export * from './angles';
export * from './positions';
export * from './units';
