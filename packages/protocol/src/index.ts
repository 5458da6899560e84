export * from './api';
export * from './coach';
export * from './debrief';
export * from './fields';
export * from './units';
export * from './watch';
