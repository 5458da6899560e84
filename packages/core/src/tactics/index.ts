export * from './dampedMean';
export * from './laylineTimes';
export * from './lastRoundings';
export * from './tackTracker';
export * from './velocityEstimator';
