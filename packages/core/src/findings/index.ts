export * from './checkNames';
export * from './reviewSession';
export * from './types';
