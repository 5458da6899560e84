export * from './api';
export * from './coach';
export * from './watch';
export * from './weather';
