export { findLeg } from './createLegs';
export type { Leg, LegName, MarkLaylines, PointOfSailStatistics, SailingStatistics } from './types';
