export * from './attitude';
export * from './compass';
export * from './heelSign';
export * from './mountMonitor';
export * from './types';
