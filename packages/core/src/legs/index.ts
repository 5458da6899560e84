export { findLeg } from './createLegs';
export { isOverstood, OVERSTAND_TOLERANCE_M } from './laylines';
export type { Leg, LegName, MarkLaylines, PointOfSailStatistics, SailingStatistics } from './types';
