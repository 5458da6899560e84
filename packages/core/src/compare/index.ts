export * from './lead';
export * from './overlap';
export * from './pairs';
export * from './sharedLegs';
export * from './speedByTwa';
export type { Lead, Pair, SharedLeg } from './types';
