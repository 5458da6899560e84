export * from './api';
export * from './coach';
export * from './fields';
export * from './units';
export * from './watch';
export * from './weather';
