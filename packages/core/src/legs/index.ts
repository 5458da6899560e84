export { findLeg } from './createLegs';
export * from './types';
