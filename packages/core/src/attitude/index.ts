export * from './attitude';
export * from './compass';
export * from './types';
export * from './mountMonitor';
