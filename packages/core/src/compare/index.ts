export * from './leadSeries';
export * from './pairs';
export * from './speedByTwa';
