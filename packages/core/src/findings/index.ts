export * from './reviewSession';
export * from './types';
