export * from './gains';
export * from './leaderboard';
export * from './speedTest';
export * from './types';
